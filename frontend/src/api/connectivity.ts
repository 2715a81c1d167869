import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import type { Unsubscribe } from '@/services/types';

import { resolveApiUrl } from './config';
import { fetchText } from './fetchText';

const PROBE_TIMEOUT_MS = 5_000;
const PROBE_INTERVAL_MS = 3_000;

let pendingProbe: Promise<void> | undefined;

/** Asks `/health` whether the API is reachable, so that one slow route does not mean "Offline". */
export function probeApi(): Promise<void> {
  pendingProbe ??= fetchText(new Request(resolveApiUrl('/health')), PROBE_TIMEOUT_MS)
    .then(
      ({ status }) => status === 200,
      () => false,
    )
    .then((isReachable) => {
      pendingProbe = undefined;
      onlineManager.setOnline(isReachable);
    });
  return pendingProbe;
}

/** Keeps TanStack Query's `onlineManager` current, and probes the API while it is offline. */
export function monitorConnectivity(): Unsubscribe {
  // NetInfo's own reachability test would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      onlineManager.setOnline(false);
    } else {
      probeWhenOffline();
    }
  });
  const timer = setInterval(probeWhenOffline, PROBE_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

function probeWhenOffline(): void {
  if (!onlineManager.isOnline()) {
    void probeApi();
  }
}
