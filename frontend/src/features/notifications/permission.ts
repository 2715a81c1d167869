import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { reportError } from '@/api/config';
import { useServices } from '@/services/ServicesContext';
import type { NotificationPermission } from '@/services/types';

const PERMISSION_QUERY_KEY = ['device', 'notification-permission'];

/** Undefined until first read. Like every query, it is read again on return to the foreground. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => notifications.getPermission() })
    .data;
}

export function useRequestNotificationPermission() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
    onError: reportError,
  });
}
