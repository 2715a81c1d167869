import { createContext, use, useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';

import { getApiConfig } from './config';

/**
 * Payloads by event name. A feature adds its own:
 *
 *     declare module '@/api/socket' {
 *       interface SocketEvents { 'poll:update': Schemas['PollUpdate'] }
 *     }
 */
export interface SocketEvents {
  connect: undefined;
  'profile:changed': unknown;
}

export const SocketContext = createContext<Socket | null>(null);

export function createSocket(token: string | null): Socket {
  return io(getApiConfig().apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 1_000,
    reconnectionDelayMax: 30_000,
  });
}

/** Calls `handler` for each `name` event while the component is mounted. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  handler: (payload: SocketEvents[Name]) => void,
): void {
  const socket = use(SocketContext);
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload: SocketEvents[Name]) => handleEvent(payload);
    socket?.on<string>(name, listener);
    return () => {
      socket?.off<string>(name, listener);
    };
  }, [socket, name]);
}
