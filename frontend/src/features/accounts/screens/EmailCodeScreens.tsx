import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CodeStep, type VerifiedCode } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { PasswordStep } from '../components/PasswordStep';

type Step = { name: 'email' } | { name: 'code' } | { name: 'password'; verifiedCode: VerifiedCode };

/** Proves an address with a mailed code, then sets its password. The code stays out of the URL. */
function EmailCodeSteps({ title, message }: { title: string; message: string }) {
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [step, setStep] = useState<Step>({ name: 'email' });
  const restartSteps = () => setStep({ name: 'email' });

  switch (step.name) {
    case 'email':
      return (
        <EmailStep
          title={title}
          message={message}
          initialEmail={email}
          onSent={(recipient) => {
            setEmail(recipient);
            setStep({ name: 'code' });
          }}
        />
      );
    case 'code':
      return (
        <CodeStep
          title={title}
          email={email}
          onVerified={(verifiedCode) => setStep({ name: 'password', verifiedCode })}
          onChangeEmail={restartSteps}
        />
      );
    case 'password':
      return (
        <PasswordStep {...step.verifiedCode} title={title} email={email} onRestart={restartSteps} />
      );
  }
}

export function SetUpAccountScreen() {
  return (
    <EmailCodeSteps
      title="Set up your account"
      message="Use the address your invitation came to. We’ll send a code to make sure it’s you."
    />
  );
}

export function ForgotPasswordScreen() {
  return (
    <EmailCodeSteps
      title="Reset your password"
      message="We’ll send a code to make sure it’s you. Then you can choose a new password."
    />
  );
}
