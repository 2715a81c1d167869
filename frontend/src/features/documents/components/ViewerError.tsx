import { EmptyState } from '@/components/EmptyState';

import type { ViewerErrorReason } from '../viewerMessages';

const TEXTS_BY_REASON: Record<ViewerErrorReason, { title: string; message: string }> = {
  invalid: {
    title: 'This document can’t be opened',
    message: 'The file is damaged or isn’t a PDF. It needs to be uploaded again.',
  },
  password: {
    title: 'This document is locked',
    message: 'It has a password. A copy without one needs to be uploaded.',
  },
  unsupported: {
    title: 'Your phone needs an update',
    message: 'Update Android System WebView in the Play Store, or iOS in Settings, then try again.',
  },
  network: {
    title: 'Couldn’t load this document',
    message: 'Check your connection and try again.',
  },
};

type ViewerErrorProps = { reason: ViewerErrorReason; onRetry: () => void };

export function ViewerError({ reason, onRetry }: ViewerErrorProps) {
  const canRetry = reason === 'network' || reason === 'unsupported';
  return (
    <EmptyState
      {...TEXTS_BY_REASON[reason]}
      icon="alert-circle"
      tone="error"
      action={canRetry ? { label: 'Retry', icon: 'refresh-cw', onPress: onRetry } : undefined}
    />
  );
}
