import { useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { useRefetchOnFocus } from '@/api/useRefetchOnFocus';
import { COMPLIANCE_QUERY_KEY } from '@/features/confirmations/queries';

import { listTodayItems } from './today';

const TODAY_QUERY_KEY = [...COMPLIANCE_QUERY_KEY, 'today'];

/** Reloads on each return to the screen, since most other screens can finish one of its items. */
export function useToday() {
  const query = useQuery({
    queryKey: TODAY_QUERY_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/today', { signal })),
    select: listTodayItems,
    ...PERSISTED_QUERY,
  });
  useRefetchOnFocus(TODAY_QUERY_KEY);
  useSocketEvent('notifications:changed', () => void query.refetch({ cancelRefetch: false }));
  return query;
}
