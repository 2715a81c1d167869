import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getAccountStorageKey } from './accountStorage';
import { reportError } from './config';
import { useCurrentProfile } from './session';
import { useSessionStore } from './sessionStore';

interface AccountStoreOptions<State> {
  /** Selects what is stored. */
  partialize?: (state: State) => Partial<State>;
  /** Set once the stored state has been read. */
  restoredState?: Partial<State>;
}

/** Returns a hook for the signed-in account's own zustand store, which is kept until sign-out. */
export function createAccountStoreHook<State>(
  name: string,
  initialState: State,
  { partialize = (state) => state, restoredState }: AccountStoreOptions<State> = {},
) {
  // Each session has its own query client, so no account sees the store of another.
  const storesBySession = new WeakMap<QueryClient, StoreApi<State>>();

  function getStore(queryClient: QueryClient, profileId: string): StoreApi<State> {
    const isSessionActive = () => useSessionStore.getState().queryClient === queryClient;
    const store: StoreApi<State> =
      storesBySession.get(queryClient) ??
      createStore<State>()(
        persist(() => initialState, {
          name: getAccountStorageKey(profileId, name),
          partialize,
          onRehydrateStorage: () => (_state, error) => {
            if (error) {
              reportError(error);
            }
            if (restoredState) {
              store.setState(restoredState);
            }
          },
          storage: createJSONStorage(() => ({
            ...AsyncStorage,
            // A request can settle after sign-out has wiped the account's storage.
            setItem: (key, value) =>
              isSessionActive() && AsyncStorage.setItem(key, value).catch(reportError),
          })),
        }),
      );
    storesBySession.set(queryClient, store);
    return store;
  }

  return function useAccountStore(): StoreApi<State> {
    return getStore(useQueryClient(), useCurrentProfile().id);
  };
}
