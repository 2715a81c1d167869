import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { useIsOffline } from '@/api/useIsOffline';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry?: () => unknown };

/** True when the server says that the resource is gone or off limits, so a retry cannot help. */
export function isUnavailableError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden');
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const isOffline = useIsOffline();
  const [isRetrying, setIsRetrying] = useState(false);

  function retryLoad() {
    setIsRetrying(true);
    void Promise.resolve(onRetry?.()).finally(() => setIsRetrying(false));
  }

  if (isUnavailableError(error)) {
    return (
      <EmptyState
        icon="slash"
        tone="neutral"
        title="Not available"
        message={getErrorMessage(error)}
      />
    );
  }
  const action =
    onRetry &&
    ({ label: 'Retry', icon: 'refresh-cw', isLoading: isRetrying, onPress: retryLoad } as const);
  if (isOffline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title="Not available offline"
        message="This will load as soon as you’re connected again."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title="Couldn’t load this"
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
