import { useCallback, useMemo, useState } from 'react';

import { createId } from '@/api/createId';

import { useAskQuestion, useTurns, type Question, type Turn } from './queries';

/** A question that has no answer yet. It is on its way while `error` is null. */
export type UnansweredQuestion = Question & { role: 'unanswered'; error: Error | null };
export type ChatItem = Turn | UnansweredQuestion;

/** The open chat, oldest first. A question that fails stays in it until it is answered. */
export function useChat() {
  const turns = useTurns();
  const { mutate, isPending } = useAskQuestion();
  const [questions, setQuestions] = useState<UnansweredQuestion[]>([]);

  const sendQuestion = useCallback(
    ({ id, text }: Question) => {
      const showQuestion = (error: Error | null) =>
        setQuestions((others) => [
          ...others.filter((other) => other.id !== id),
          { id, text, role: 'unanswered', error },
        ]);
      showQuestion(null);
      mutate(
        { id, text },
        {
          onError: showQuestion,
          onSuccess: () => setQuestions((others) => others.filter((other) => other.id !== id)),
        },
      );
    },
    [mutate],
  );
  const sendText = useCallback(
    (text: string) => sendQuestion({ id: createId(), text }),
    [sendQuestion],
  );

  const items = useMemo<ChatItem[]>(() => {
    const turnIds = new Set(turns.items.map((turn) => turn.id));
    return [...[...turns.items].reverse(), ...questions.filter(({ id }) => !turnIds.has(id))];
  }, [turns.items, questions]);

  return { list: { ...turns, items }, isAnswering: isPending, sendQuestion, sendText };
}
