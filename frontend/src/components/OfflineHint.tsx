import { useIsOffline } from '@/api/useIsOffline';

import { Text } from './Text';

/** Explains a write that is disabled while offline. Renders nothing while online. */
export function OfflineHint({ message = 'Reconnect to do this.' }: { message?: string }) {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <Text variant="caption" tone="warning" align="center">
      {message}
    </Text>
  );
}
