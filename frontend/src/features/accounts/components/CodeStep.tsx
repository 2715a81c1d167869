import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { showErrorToast, showToast } from '@/components/ToastHost';

import { CODE_ERROR_MESSAGES, useSendCode, useVerifyCode } from '../queries';
import { StepIntro } from './StepIntro';

const CODE_LENGTH = 8;

const codeFormSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/\D/g, ''))
    .pipe(z.string().length(CODE_LENGTH, `Enter the ${CODE_LENGTH} digits from the email.`)),
});

export type VerifiedCode = Schemas['VerifiedAddress'] & { code: string };

type CodeStepProps = {
  title: string;
  email: string;
  onVerified: (verifiedCode: VerifiedCode) => void;
  onChangeEmail: () => void;
};

export function CodeStep({ title, email, onVerified, onChangeEmail }: CodeStepProps) {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const verifyCode = useVerifyCode();
  const sendCode = useSendCode();

  function resendCode() {
    sendCode.mutate(
      { email },
      {
        onSuccess: () => {
          form.reset();
          showToast({ type: 'success', message: 'Use the code in the newest email.' });
        },
        onError: (error) => showErrorToast(error, CODE_ERROR_MESSAGES),
      },
    );
  }

  return (
    <FormScreen
      title={title}
      subtitle="Step 2 of 3"
      form={form}
      mutation={verifyCode}
      submitLabel="Continue"
      hasDiscardGuard={false}
      onSubmit={({ code }) =>
        verifyCode.mutate(
          { email, code },
          { onSuccess: (address) => onVerified({ ...address, code }) },
        )
      }
    >
      <StepIntro
        icon="inbox"
        heading="Check your email"
        message={`If ${email} has access to Keyhall, a code is on its way. It works for 15 minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        placeholder={`${CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Row gap="md" justify="space-between" wrap>
        <TextLink label="Send a new code" disabled={sendCode.isPending} onPress={resendCode} />
        <TextLink label="Change email" onPress={onChangeEmail} />
      </Row>
      <Text variant="caption" tone="muted">
        Nothing after a few minutes? Check your spam folder, or ask your admin which address was
        invited.
      </Text>
    </FormScreen>
  );
}
