import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { z } from 'zod';

import type { Unsubscribe } from '@/services/types';

import { getAccountStorageKey } from './accountStorage';
import { reportError } from './config';
import { PERSISTED_QUERY } from './queryClient';

type DehydratedQuery = DehydratedState['queries'][number];

// Android's AsyncStorage cannot read an entry above about 2 MB.
export const MAX_CACHE_BYTES = 1_500_000;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** Keeps the first page only, and drops the error of a failed refetch. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const pagedData = pagedDataSchema.safeParse(query.state.data).data;
  const data = pagedData
    ? { pages: pagedData.pages.slice(0, 1), pageParams: pagedData.pageParams.slice(0, 1) }
    : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serializes the most recently updated queries that fit in MAX_CACHE_BYTES. */
function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: DehydratedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of candidates) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the account's persisted queries into `queryClient`, then saves each change. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  profileId: string,
): Promise<Unsubscribe> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: getAccountStorageKey(profileId, 'queries'),
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can still be queued when sign-out wipes the storage.
      setItem: async (key, value) => (isStopped ? undefined : AsyncStorage.setItem(key, value)),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_CACHE_AGE_MS,
    buster: Constants.expoConfig?.version,
    hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_QUERY.gcTime } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  });
  // The persister deletes an unreadable cache, and the app starts without one.
  await restoration.catch(reportError);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
