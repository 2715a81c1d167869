import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { updatePagedItems, usePagedList } from '@/api/paging';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import type { Schemas } from '@/api/types';

declare module '@/api/socket' {
  interface SocketEvents {
    'notifications:changed': Schemas['NotificationsChangedEvent'];
  }
}

export type AppNotification = Schemas['Notification'];

const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotifications() {
  return usePagedList({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'list'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/notifications', { params: { query: { cursor } }, signal })),
    isPersisted: true,
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'unread-count'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/notifications/unread-count', { signal })),
    ...PERSISTED_QUERY,
  });
  return data?.count ?? 0;
}

/** Marks those with the given `ids` or `path` as read, or every notification without either. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['MarkNotificationsReadRequest']) =>
      unwrapResponse(api.POST('/notifications/read', { body })),
    onSuccess: (_data, { ids, path }) => {
      const isMarked = (item: AppNotification) =>
        (!ids || ids.includes(item.id)) && (!path || item.path === path);
      const readAt = new Date().toISOString();
      updatePagedItems<AppNotification>(queryClient, NOTIFICATIONS_QUERY_KEY, (items) =>
        items.map((item) => (!item.readAt && isMarked(item) ? { ...item, readAt } : item)),
      );
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
    },
  });
}

export function useLiveNotifications(): void {
  const queryClient = useQueryClient();
  useSocketEvent('notifications:changed', () => {
    void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
  });
}
