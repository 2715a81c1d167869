import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { monitorConnectivity } from './connectivity';
import { revokeAbandonedToken } from './revocation';
import { restoreSession, useSessionStore } from './sessionStore';
import { useIsOffline } from './useIsOffline';

function monitorAppState() {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}

/** Renders `children` once the stored session and its cached queries are loaded. */
export function ApiProvider({ children }: PropsWithChildren) {
  const isRestoring = useSessionStore((state) => state.isRestoring);
  const queryClient = useSessionStore((state) => state.queryClient);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isRestoring) {
      void restoreSession();
    }
  }, [isRestoring]);
  useEffect(() => {
    if (!isOffline) {
      void revokeAbandonedToken();
    }
  }, [isOffline]);
  useEffect(() => monitorConnectivity(), []);
  useEffect(() => monitorAppState(), []);

  if (isRestoring) {
    return null;
  }
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
