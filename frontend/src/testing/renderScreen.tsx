import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { Slot, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { configureApi } from '@/api/config';
import { createQueryClient } from '@/api/queryClient';
import { useSessionStore, type Profile } from '@/api/sessionStore';
import { createSocket, SocketContext } from '@/api/socket';
import { AppProviders } from '@/AppProviders';
import { ServicesContext } from '@/services/ServicesContext';

import { createProfile } from './createProfile';
import { createFakeServices } from './fakeServices';
import { failWithNetworkError, stubApi } from './stubApi';

export const TEST_TOKEN = 'test-token';

interface RenderOptions {
  /** Overrides of the signed-in agent's profile, or null for a signed-out screen. */
  profile?: Partial<Profile> | null;
  /** What `useLocalSearchParams` returns. */
  params?: Record<string, string>;
  services?: ReturnType<typeof createFakeServices>;
  /** Keeps the screen mounted below one that it opens, as the app does. */
  isStacked?: boolean;
}

/** Shows "Offline" and keeps it: the connectivity probe fails too. */
export function goOffline(): void {
  stubApi({ 'GET /health': failWithNetworkError });
  act(() => onlineManager.setOnline(false));
}

/** Renders `element` at `/screen` in the app's providers and a router. It turns on fake timers. */
export function renderScreen(
  element: ReactElement,
  {
    profile = {},
    params = {},
    services = createFakeServices(),
    isStacked = false,
  }: RenderOptions = {},
) {
  const queryClient = createQueryClient();
  configureApi(services);
  useSessionStore.setState({
    token: profile && TEST_TOKEN,
    profile: profile && createProfile(profile),
    isRestoring: false,
    endError: null,
    queryClient,
  });
  const socket = createSocket(TEST_TOKEN);

  function Layout() {
    return (
      <ServicesContext value={services}>
        <AppProviders>
          <SocketContext value={socket}>
            {isStacked ? <Stack screenOptions={{ headerShown: false }} /> : <Slot />}
          </SocketContext>
        </AppProviders>
      </ServicesContext>
    );
  }
  const router = renderRouter(
    { _layout: Layout, index: () => null, screen: () => element, '[...path]': () => null },
    { initialUrl: `/screen?${new URLSearchParams(params)}` },
  );

  return {
    services,
    queryClient,
    /** The current route with its query, such as `/posts/1`. */
    getPath: () => router.getPathnameWithParams(),
    emitSocketEvent: (name: string, payload: unknown) =>
      act(() => socket.listeners(name).forEach((listener) => listener(payload))),
  };
}
