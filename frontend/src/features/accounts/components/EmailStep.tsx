import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';

import { createEmailSchema, EMAIL_INPUT_PROPS } from '../fields';
import { CODE_ERROR_MESSAGES, useSendCode } from '../queries';
import { StepIntro } from './StepIntro';

const emailFormSchema = z.object({ email: createEmailSchema('Enter your work email.') });

type EmailStepProps = {
  title: string;
  message: string;
  initialEmail: string;
  onSent: (email: string) => void;
};

export function EmailStep({ title, message, initialEmail, onSent }: EmailStepProps) {
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const sendCode = useSendCode();

  function submitEmail({ email }: { email: string }) {
    sendCode.mutate({ email }, { onSuccess: () => onSent(email) });
  }

  return (
    <FormScreen
      title={title}
      subtitle="Step 1 of 3"
      form={form}
      mutation={sendCode}
      submitLabel="Email me a code"
      hasDiscardGuard={false}
      errorMessages={CODE_ERROR_MESSAGES}
      onSubmit={submitEmail}
    >
      <StepIntro icon="mail" heading="What’s your email?" message={message} />
      <FormTextField
        control={form.control}
        name="email"
        label="Your work email"
        placeholder="you@brokerage.com"
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => void form.handleSubmit(submitEmail)()}
      />
    </FormScreen>
  );
}
