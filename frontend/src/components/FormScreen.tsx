import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { MessagesByCode } from '@/api/errors';
import { setFormErrors } from '@/api/formErrors';

import { Button } from './Button';
import { playHaptic } from './haptics';
import { Notice } from './Notice';
import type { ScreenFrameProps } from './Screen';
import { ScrollScreen } from './ScrollScreen';
import { useDiscardGuard } from './useDiscardGuard';
import { useSaveStatus, type SaveMutation } from './useSaveStatus';

type FormScreenProps<Values extends FieldValues, Output> = Omit<
  ScreenFrameProps,
  'footer' | 'input' | 'floatingAction'
> & {
  form: UseFormReturn<Values, unknown, Output>;
  /** The TanStack mutation that `onSubmit` starts. */
  mutation: SaveMutation & { error: Error | null };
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
  const { isDirty, errors, isSubmitted } = useFormState({ control: form.control });
  const hasErrors = isSubmitted && Object.keys(errors).length > 0;
  // True from a valid submit until its failure or the user's next edit.
  const isInputSubmittedRef = useRef(false);

  const getSaveStatus = useSaveStatus(mutation);
  useDiscardGuard(hasDiscardGuard && isDirty, () =>
    isInputSubmittedRef.current && !mutation.isPending ? 'saved' : getSaveStatus(),
  );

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
