import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders } from '@/AppProviders';
import { ErrorFallback } from '@/components/ErrorFallback';
import { useServices } from '@/services/ServicesContext';

import { STACK_OPTIONS } from './stackOptions';

function RootStack() {
  useEffect(() => hideSplashScreen(), []);
  return <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'fade' }} />;
}

export function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}

export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.recordError(error);
    hideSplashScreen();
  }, [crashReporter, error]);

  return <ErrorFallback onRetry={retry} />;
}
