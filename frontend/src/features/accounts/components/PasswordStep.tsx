import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';

import {
  nameSchema,
  NEW_PASSWORD_INPUT_PROPS,
  newPasswordSchema,
  optionalNameSchema,
} from '../fields';
import { useSetPassword } from '../queries';
import { SIGN_IN_ERROR_MESSAGES } from '../signIn';
import type { VerifiedCode } from './CodeStep';
import { StepIntro } from './StepIntro';

const ERROR_MESSAGES = { ...SIGN_IN_ERROR_MESSAGES, invalid_code: 'Your code has expired.' };

type PasswordStepProps = VerifiedCode & { title: string; email: string; onRestart: () => void };

export function PasswordStep({
  title,
  email,
  code,
  isNewAccount,
  name,
  onRestart,
}: PasswordStepProps) {
  const form = useForm({
    resolver: zodResolver(
      z.object({
        name: isNewAccount ? nameSchema : optionalNameSchema,
        password: newPasswordSchema,
      }),
    ),
    defaultValues: { name, password: '' },
  });
  const setPassword = useSetPassword();

  return (
    <FormScreen
      title={title}
      subtitle="Step 3 of 3"
      form={form}
      mutation={setPassword}
      submitLabel={isNewAccount ? 'Create my account' : 'Save and sign in'}
      hasDiscardGuard={false}
      errorMessages={ERROR_MESSAGES}
      onSubmit={(values) => setPassword.mutate({ ...values, email, code })}
    >
      <StepIntro
        icon="lock"
        heading={isNewAccount ? 'Almost there' : 'Choose a new password'}
        message={
          isNewAccount
            ? 'Your colleagues will see this name in the directory.'
            : 'Your other devices will be signed out.'
        }
      />
      {isNewAccount && (
        <FormTextField
          control={form.control}
          name="name"
          label="Full name"
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <FormTextField
        control={form.control}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      {hasErrorCode(setPassword.error, 'invalid_code') && (
        <Button label="Get a new code" variant="secondary" onPress={onRestart} />
      )}
    </FormScreen>
  );
}
