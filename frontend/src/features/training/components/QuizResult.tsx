import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { playHaptic } from '@/components/haptics';
import { Notice } from '@/components/Notice';
import { ProgressRing } from '@/components/ProgressRing';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';

import { getLessonHeader, type LessonProps } from '../lesson';
import { NextModuleButton } from './NextModuleButton';

type QuizResultProps = LessonProps & {
  attempt: Schemas['QuizAttempt'];
  isRestarting: boolean;
  onRestart: () => void;
};

export function QuizResult({ attempt, isRestarting, onRestart, ...lesson }: QuizResultProps) {
  const { passed, score, correctCount, questionCount, passMark } = attempt;
  const { assignment, module } = lesson;
  useEffect(() => playHaptic(passed ? 'success' : 'error'), [passed]);

  const footer = (
    <>
      {module.done && <NextModuleButton {...lesson} />}
      {!passed && (
        <Button
          label="Try again"
          icon="refresh-cw"
          variant={module.done ? 'secondary' : 'primary'}
          isLoading={isRestarting}
          onPress={onRestart}
        />
      )}
      {!module.done && (
        <Button
          label="Review the course"
          variant="secondary"
          onPress={() => router.dismissTo(`/assignments/${assignment.id}`)}
        />
      )}
    </>
  );

  return (
    <ScrollScreen {...getLessonHeader(lesson)} gap="xl" isCentered footer={footer}>
      <Column gap="xl" align="center">
        <ProgressRing size="lg" percent={score} accessibilityLabel="Score" />
        <Column gap="sm">
          <Text variant="title" tone={passed ? 'success' : 'error'} align="center" role="heading">
            {passed ? 'Passed' : 'Not passed'}
          </Text>
          <Text tone="neutral" align="center">
            {`${correctCount} of ${questionCount} correct. The pass mark is ${passMark}%.`}
          </Text>
        </Column>
      </Column>
      {assignment.status === 'completed' && (
        <Notice
          tone="success"
          icon="award"
          title="Course completed"
          message="It’s now on your record."
        />
      )}
      {!passed && (
        <Notice
          message={
            module.done
              ? 'Your earlier pass still counts.'
              : 'You can retake the quiz as often as you need.'
          }
        />
      )}
    </ScrollScreen>
  );
}
