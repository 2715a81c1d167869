import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Socket } from 'socket.io-client';

import type { Unsubscribe } from '@/services/types';

import { probeApi } from './connectivity';

export const CURRENT_PROFILE_QUERY_KEY = ['me'];

const REFUSED_RETRY_DELAY_MS = 5_000;

/** Keeps `socket` connected, and refetches the active queries to cover each gap. */
export function maintainConnection(socket: Socket, queryClient: QueryClient): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchQueries() {
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }

  function refetchProfile() {
    void queryClient.invalidateQueries({ queryKey: CURRENT_PROFILE_QUERY_KEY });
  }

  function handleInterruption() {
    if (socket.active) {
      // The transport failed, and socket.io-client reconnects with backoff.
      void probeApi();
      return;
    }
    // The server closed or refused the socket. GET /me ends a revoked session or loads a new role.
    refetchProfile();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
  }

  function skipBackoff() {
    if (!socket.connected) {
      socket.disconnect().connect();
    }
  }

  socket.on('connect', refetchQueries);
  socket.on('profile:changed', refetchProfile);
  socket.on('disconnect', handleInterruption);
  socket.on('connect_error', handleInterruption);
  socket.connect();
  const unsubscribeFromOnline = onlineManager.subscribe((isOnline) => isOnline && skipBackoff());
  const appStateSubscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && skipBackoff(),
  );

  return () => {
    clearTimeout(retryTimer);
    unsubscribeFromOnline();
    appStateSubscription.remove();
    socket.off('connect', refetchQueries);
    socket.off('profile:changed', refetchProfile);
    socket.off('disconnect', handleInterruption);
    socket.off('connect_error', handleInterruption);
    socket.disconnect();
  };
}
