import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '@/api/client';
import { reportError } from '@/api/config';
import { subscribeToSessionEnd } from '@/api/session';
import { useServices } from '@/services/ServicesContext';
import type { DeviceToken } from '@/services/types';

import { useNotificationPermission, useRequestNotificationPermission } from './permission';

const DEVICE_TOKEN_QUERY_KEY = ['device', 'push-token'];

/** Refetches a failed query on reconnect and in the foreground, and a successful one never. */
function getStaleTimeUntilSuccess({ state }: { state: { status: string } }) {
  return state.status === 'success' ? 'static' : 0;
}

async function registerDeviceToken(token: DeviceToken): Promise<DeviceToken> {
  await api.PUT('/me/push-token', { body: { token: token.value, platform: token.platform } });
  return token;
}

/** Asks for permission if the user was never asked, and ties the device's token to the session. */
export function usePushRegistration(): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const permission = useNotificationPermission();
  const { mutate: requestPermission, isIdle: isFirstRequest } = useRequestNotificationPermission();

  useEffect(() => {
    if (permission === 'undetermined' && isFirstRequest) {
      requestPermission();
    }
  }, [permission, isFirstRequest, requestPermission]);

  const { data: token } = useQuery({
    queryKey: DEVICE_TOKEN_QUERY_KEY,
    queryFn: () => notifications.getDeviceToken(),
    enabled: permission === 'granted',
    staleTime: getStaleTimeUntilSuccess,
  });
  useQuery({
    queryKey: ['device', 'push-registration', token],
    queryFn: token ? () => registerDeviceToken(token) : skipToken,
    staleTime: getStaleTimeUntilSuccess,
  });

  useEffect(
    () =>
      notifications.subscribeToDeviceToken((newToken) =>
        queryClient.setQueryData(DEVICE_TOKEN_QUERY_KEY, newToken),
      ),
    [notifications, queryClient],
  );
  useEffect(
    () => subscribeToSessionEnd(() => void notifications.unregisterDevice().catch(reportError)),
    [notifications],
  );
}
