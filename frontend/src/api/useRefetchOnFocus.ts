import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/**
 * Reloads the queries under `queryKey`, a constant, on each return to the screen. A tab or a
 * covered screen stays mounted, so it would otherwise miss what another feature changed.
 */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(
      () => void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
      [queryClient, queryKey],
    ),
  );
}
