import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { api, unwrapResponse } from '@/api/client';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { COMPLIANCE_QUERY_KEY } from '@/features/confirmations/queries';

const TODAY_QUERY_KEY = [...COMPLIANCE_QUERY_KEY, 'today'];

/** Reloads on each return to the screen, since most other screens can finish one of its items. */
export function useToday() {
  const queryClient = useQueryClient();
  const refreshToday = useCallback(
    () => void queryClient.refetchQueries({ queryKey: TODAY_QUERY_KEY }, { cancelRefetch: false }),
    [queryClient],
  );
  const query = useQuery({
    queryKey: TODAY_QUERY_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/today', { signal })),
    ...PERSISTED_QUERY,
  });
  useFocusEffect(refreshToday);
  useSocketEvent('notifications:changed', refreshToday);
  return query;
}
