import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { MessagesByCode } from '@/api/errors';
import { setFormErrors } from '@/api/formErrors';

import { Button } from './Button';
import { playHaptic } from './haptics';
import { Notice } from './Notice';
import type { ScreenFrameProps } from './Screen';
import { ScrollScreen } from './ScrollScreen';
import { useDiscardGuard, type SaveStatus } from './useDiscardGuard';

type FormScreenProps<Values extends FieldValues, Output> = Omit<
  ScreenFrameProps,
  'footer' | 'input' | 'floatingAction'
> & {
  form: UseFormReturn<Values, unknown, Output>;
  /** The TanStack mutation that `onSubmit` starts. */
  mutation: { isPending: boolean; error: Error | null; submittedAt?: number };
  onSubmit: (values: Output) => void;
  submitLabel: string;
  /** The feature's text for its own error codes. */
  errorMessages?: MessagesByCode;
  isSubmitDisabled?: boolean;
  /** Turn off where the input is stored as a draft. */
  hasDiscardGuard?: boolean;
  children: ReactNode;
};

/** Fields above a submit button that stays over the keyboard, with the server's errors shown. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  mutation,
  onSubmit,
  submitLabel,
  errorMessages,
  isSubmitDisabled,
  hasDiscardGuard = true,
  children,
  ...frameProps
}: FormScreenProps<Values, Output>) {
  const queryClient = useQueryClient();
  const { isDirty, errors, isSubmitted } = useFormState({ control: form.control });
  const hasErrors = isSubmitted && Object.keys(errors).length > 0;
  // True from a valid submit until its failure or the user's next edit.
  const isInputSubmittedRef = useRef(false);

  function getSaveStatus(): SaveStatus {
    if (!mutation.isPending) {
      return isInputSubmittedRef.current ? 'saved' : 'unsaved';
    }
    // `mutation` is from the last render, so it is still pending when its `onSuccess` navigates.
    const pendingCount = queryClient.isMutating({
      predicate: ({ state }) => state.submittedAt === mutation.submittedAt,
    });
    return pendingCount > 0 ? 'saving' : 'saved';
  }
  useDiscardGuard(hasDiscardGuard && isDirty, getSaveStatus);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') {
            isInputSubmittedRef.current = false;
          }
        },
      }),
    [form],
  );

  const showServerError = useEffectEvent((error: Error) => {
    isInputSubmittedRef.current = false;
    playHaptic('error');
    setFormErrors(form, error, errorMessages);
  });
  useEffect(() => {
    if (mutation.error) {
      showServerError(mutation.error);
    }
  }, [mutation.error]);

  function submitValues(values: Output) {
    isInputSubmittedRef.current = true;
    onSubmit(values);
  }

  return (
    <ScrollScreen
      {...frameProps}
      gap="lg"
      footer={
        <>
          {hasErrors && (
            <Notice
              tone="error"
              message={errors.root?.message ?? 'Check the highlighted fields.'}
            />
          )}
          <Button
            label={submitLabel}
            onPress={() => void form.handleSubmit(submitValues, () => playHaptic('error'))()}
            isLoading={mutation.isPending}
            disabled={isSubmitDisabled}
            requiresConnection
          />
        </>
      }
    >
      {children}
    </ScrollScreen>
  );
}
