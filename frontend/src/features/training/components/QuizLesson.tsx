import { useState } from 'react';

import { QueryFormLoader } from '@/components/QueryFormLoader';
import { SkeletonList } from '@/components/SkeletonList';

import type { LessonProps } from '../lesson';
import { useQuiz, useSubmitQuiz } from '../queries';
import { QuizQuestions } from './QuizQuestions';
import { QuizResult } from './QuizResult';

export function QuizLesson(lesson: LessonProps) {
  const { assignment, module } = lesson;
  const quizQuery = useQuiz(assignment.id, module.id);
  const submitQuiz = useSubmitQuiz();
  const [restartCount, setRestartCount] = useState(0);
  const attempt = submitQuiz.data?.attempt;

  async function restartQuiz() {
    await quizQuery.refetch();
    submitQuiz.reset();
    setRestartCount(restartCount + 1);
  }

  if (attempt) {
    return (
      <QuizResult
        {...lesson}
        attempt={attempt}
        isRestarting={quizQuery.isFetching}
        onRestart={() => void restartQuiz()}
      />
    );
  }
  return (
    <QueryFormLoader title={module.title} query={quizQuery} skeleton={<SkeletonList count={2} />}>
      {(quiz) => (
        <QuizQuestions
          key={restartCount}
          {...lesson}
          quiz={quiz}
          submission={submitQuiz}
          onRestart={() => void restartQuiz()}
          onSubmit={(answers, attemptId) =>
            submitQuiz.mutate({
              assignmentId: assignment.id,
              moduleId: module.id,
              revision: quiz.revision,
              attemptId,
              answers,
            })
          }
        />
      )}
    </QueryFormLoader>
  );
}
