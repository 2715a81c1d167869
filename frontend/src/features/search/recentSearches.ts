import { useStore } from 'zustand';

import { createAccountStoreHook } from '@/api/accountStore';
import { normalizeText } from '@/lib/text';

const MAX_RECENT_SEARCH_COUNT = 6;

const useRecentSearchStore = createAccountStoreHook<{ queries: string[] }>('recent-searches', {
  queries: [],
});

/** The searches that led to an opened result, newest first. They stay on this device. */
export function useRecentSearches() {
  const store = useRecentSearchStore();
  const queries = useStore(store, (state) => state.queries);

  function addQuery(query: string) {
    const otherQueries = queries.filter((other) => normalizeText(other) !== normalizeText(query));
    store.setState({ queries: [query, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT) });
  }

  return { queries, addQuery, clearQueries: () => store.setState({ queries: [] }) };
}
