import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import { useSessionEndError } from '@/api/session';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { FormTextField } from '@/components/FormTextField';
import { playHaptic } from '@/components/haptics';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';

import { SIGN_IN_ERROR_MESSAGES, signInSchema, useSignIn } from '../signIn';

export function SignInScreen() {
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signInMutation = useSignIn();
  const sessionEndError = useSessionEndError();
  const error = signInMutation.isIdle ? sessionEndError : signInMutation.error;

  const submitForm = form.handleSubmit((values) =>
    signInMutation.mutate(values, { onError: () => playHaptic('error') }),
  );

  return (
    <ScrollScreen isCentered gap="xxl">
      <Column align="center" gap="xl">
        <BrandMark />
        <Column gap="sm">
          <Text variant="title" role="heading" align="center">
            Welcome to Keyhall
          </Text>
          <Text variant="bodySmall" tone="muted" align="center">
            {'News, answers, rooms and training\nfor your brokerage.'}
          </Text>
        </Column>
      </Column>
      <Column gap="xl">
        <Column gap="lg">
          {error && (
            <Notice tone="error" message={getErrorMessage(error, SIGN_IN_ERROR_MESSAGES)} />
          )}
          <FormTextField
            control={form.control}
            name="email"
            label="Work email"
            placeholder="you@brokerage.com"
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormTextField
            control={form.control}
            name="password"
            label="Password"
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={() => void submitForm()}
          />
        </Column>
        <Button
          label="Sign in"
          isLoading={signInMutation.isPending}
          onPress={() => void submitForm()}
        />
      </Column>
    </ScrollScreen>
  );
}
