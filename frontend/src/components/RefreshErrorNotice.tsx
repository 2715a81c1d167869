import { useIsOffline } from '@/api/useIsOffline';

import { Notice } from './Notice';

/** Marks data on display as stale after a failed refetch. While offline, the banner says so. */
export function RefreshErrorNotice({ onRetry }: { onRetry?: () => unknown }) {
  if (useIsOffline()) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message="Couldn’t refresh. This may be out of date."
      action={onRetry && { label: 'Retry', onPress: () => void onRetry() }}
    />
  );
}
