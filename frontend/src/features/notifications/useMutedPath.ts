import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Hides the pushes that lead to `path` while the calling screen, which updates live, is in front. */
export function useMutedPath(path: string): void {
  const { notifications } = useServices();
  useFocusEffect(useCallback(() => notifications.mutePath(path), [notifications, path]));
}
