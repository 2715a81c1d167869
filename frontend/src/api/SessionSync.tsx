import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren } from 'react';

import { api, unwrapResponse } from './client';
import { updateCurrentProfile, useSessionStore, type Profile } from './sessionStore';
import { createSocket, SocketContext } from './socket';
import { CURRENT_PROFILE_QUERY_KEY, maintainConnection } from './socketConnection';

async function refreshCurrentProfile(): Promise<Profile> {
  const profile = await unwrapResponse(api.GET('/me'));
  await updateCurrentProfile(profile);
  return profile;
}

/** Keeps the signed-in user's profile current and their socket connected. */
export function SessionSync({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const socket = useMemo(() => createSocket(token), [token]);

  useQuery({ queryKey: CURRENT_PROFILE_QUERY_KEY, queryFn: refreshCurrentProfile });
  useEffect(() => maintainConnection(socket, queryClient), [socket, queryClient]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
