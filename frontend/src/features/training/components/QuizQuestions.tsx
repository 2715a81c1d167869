import { useState } from 'react';

import { createId } from '@/api/createId';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Column } from '@/components/Column';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useSaveStatus, type SaveMutation } from '@/components/useSaveStatus';
import { getPercent } from '@/lib/percent';

import { TRAINING_ERROR_MESSAGES } from '../errorMessages';
import { getLessonHeader, type LessonProps } from '../lesson';

type QuizQuestionsProps = LessonProps & {
  quiz: Schemas['Quiz'];
  submission: SaveMutation & { error: Error | null };
  onSubmit: (answers: number[], attemptId: string) => void;
  onRestart: () => void;
};

export function QuizQuestions({
  quiz: { questions },
  submission,
  onSubmit,
  onRestart,
  ...lesson
}: QuizQuestionsProps) {
  // A retry repeats `id`; changed answers are another attempt.
  const [{ id, answers }, setAttempt] = useState<{ id: string; answers: number[] }>(() => ({
    id: createId(),
    answers: [],
  }));
  const [questionIndex, setQuestionIndex] = useState(0);
  useDiscardGuard(answers.length > 0, useSaveStatus(submission));

  const question = questions[questionIndex];
  const isLastQuestion = questionIndex === questions.length - 1;
  const isOutdated = hasErrorCode(submission.error, 'module_changed');

  function selectOption(optionIndex: number) {
    const newAnswers = [...answers];
    newAnswers[questionIndex] = optionIndex;
    setAttempt({ id: createId(), answers: newAnswers });
  }

  const footer = (
    <>
      {submission.error && (
        <Notice
          tone="error"
          message={getErrorMessage(submission.error, TRAINING_ERROR_MESSAGES)}
          action={isOutdated ? { label: 'Restart', onPress: onRestart } : undefined}
        />
      )}
      <Row gap="md" align="flex-start">
        {questionIndex > 0 && (
          <Button
            label="Previous"
            variant="secondary"
            disabled={submission.isPending}
            onPress={() => setQuestionIndex(questionIndex - 1)}
          />
        )}
        <Button
          flex
          label={isLastQuestion ? 'Submit answers' : 'Next question'}
          disabled={answers[questionIndex] === undefined || isOutdated}
          isLoading={submission.isPending}
          requiresConnection={isLastQuestion}
          onPress={() =>
            isLastQuestion ? onSubmit(answers, id) : setQuestionIndex(questionIndex + 1)
          }
        />
      </Row>
    </>
  );

  return (
    <ScrollScreen key={questionIndex} {...getLessonHeader(lesson)} gap="xl" footer={footer}>
      <Column gap="sm">
        <Row justify="space-between">
          <Text variant="overline" tone="muted">
            {`Question ${questionIndex + 1} of ${questions.length}`}
          </Text>
          <Text variant="caption" tone="muted">
            {`${lesson.assignment.passMark}% to pass`}
          </Text>
        </Row>
        <ProgressBar
          percent={getPercent(questionIndex + 1, questions.length)}
          accessibilityLabel="Quiz progress"
        />
      </Column>
      <Text variant="headline" role="heading">
        {question?.prompt}
      </Text>
      <Column gap="md" role="radiogroup">
        {question?.options.map((option, optionIndex) => {
          const isChecked = answers[questionIndex] === optionIndex;
          return (
            <Card
              key={optionIndex}
              isPadded={false}
              variant={isChecked ? 'tinted' : 'surface'}
              tone={isChecked ? 'primary' : 'neutral'}
            >
              <ChoiceRow
                role="radio"
                title={option}
                isChecked={isChecked}
                disabled={submission.isPending}
                onPress={() => selectOption(optionIndex)}
              />
            </Card>
          );
        })}
      </Column>
    </ScrollScreen>
  );
}
