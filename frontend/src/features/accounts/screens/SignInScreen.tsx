import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import { useSessionEndError } from '@/api/session';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { FormTextField } from '@/components/FormTextField';
import { playHaptic } from '@/components/haptics';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';

import { EMAIL_INPUT_PROPS } from '../fields';
import { SIGN_IN_ERROR_MESSAGES, signInSchema, useSignIn } from '../signIn';
import { useHasSso, useSsoSignIn } from '../sso';

export function SignInScreen() {
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const signInMutation = useSignIn();
  const ssoMutation = useSsoSignIn();
  const hasSso = useHasSso();
  const sessionEndError = useSessionEndError();
  const lastAttempt =
    ssoMutation.submittedAt > signInMutation.submittedAt ? ssoMutation : signInMutation;
  const error = lastAttempt.isIdle ? sessionEndError : lastAttempt.error;

  function openCodeScreen(pathname: '/forgot-password' | '/set-up-account') {
    router.push({ pathname, params: { email: form.getValues('email') } });
  }

  const submitForm = form.handleSubmit((values) =>
    signInMutation.mutate(values, { onError: () => playHaptic('error') }),
  );

  return (
    <ScrollScreen isCentered gap="lg">
      <Column align="center" gap="md">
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
      <Column gap="sm">
        <Column gap="lg">
          {error && (
            <Notice tone="error" message={getErrorMessage(error, SIGN_IN_ERROR_MESSAGES)} />
          )}
          <FormTextField
            control={form.control}
            name="email"
            label="Work email"
            placeholder="you@brokerage.com"
            {...EMAIL_INPUT_PROPS}
            autoComplete="email"
            textContentType="username"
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
        <Row justify="flex-end">
          <TextLink label="Forgot password?" onPress={() => openCodeScreen('/forgot-password')} />
        </Row>
        <Column gap="md">
          <Button
            label="Sign in"
            isLoading={signInMutation.isPending}
            onPress={() => void submitForm()}
          />
          {hasSso && (
            <Button
              label="Continue with company sign-in"
              variant="secondary"
              icon="shield"
              isLoading={ssoMutation.isPending}
              onPress={() => ssoMutation.mutate()}
            />
          )}
          <Row gap="xs" justify="center" wrap>
            <Text variant="bodySmall" tone="muted">
              New here?
            </Text>
            <TextLink
              label="Set up your account"
              onPress={() => openCodeScreen('/set-up-account')}
            />
          </Row>
        </Column>
      </Column>
    </ScrollScreen>
  );
}
