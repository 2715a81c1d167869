import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);
const getIsOffline = () => !onlineManager.isOnline();

/** True while the device has no network or the API is unreachable. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribe, getIsOffline);
}
