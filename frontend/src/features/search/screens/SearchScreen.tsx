import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import type { EmptyStateProps } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';

import { RecentSearches } from '../components/RecentSearches';
import { ResultGroup } from '../components/ResultGroup';
import { ResultRow } from '../components/ResultRow';
import { SearchToolbar, type SearchToolbarHandle } from '../components/SearchToolbar';
import { formatGroupTitle, KIND_STYLES } from '../kinds';
import { useSearch, type SearchItem, type SearchKind } from '../queries';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<SearchKind | null>(null);
  const toolbarRef = useRef<SearchToolbarHandle>(null);
  const listRef = useRef<FlashListRef<SearchItem>>(null);
  const list = useSearch(query, kind);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query, kind]);

  function getEmptyState(): EmptyStateProps {
    if (query === '') {
      return {
        icon: 'search',
        title: 'Find anything',
        message: 'Policies, people, forms, courses, posts and what was said in a recording.',
      };
    }
    if (kind) {
      return {
        icon: KIND_STYLES[kind].icon,
        title: `Nothing in ${KIND_STYLES[kind].label} for “${query}”`,
        action: { label: 'Search everything', onPress: () => setKind(null) },
      };
    }
    return {
      icon: 'search',
      title: `No results for “${query}”`,
      message: 'Try fewer or different words.',
      action: {
        label: 'Ask the assistant',
        onPress: () => router.dismissTo({ pathname: '/assistant', params: { text: query } }),
      },
    };
  }

  return (
    <ListScreen<SearchItem>
      title="Search"
      toolbar={
        <SearchToolbar ref={toolbarRef} kind={kind} onChangeKind={setKind} onSearch={setQuery} />
      }
      header={
        query === '' && <RecentSearches onSelect={(text) => toolbarRef.current?.setText(text)} />
      }
      list={list}
      listRef={listRef}
      isGrouped={kind !== null}
      keyExtractor={(item) => ('id' in item ? item.id : item.kind)}
      getItemType={(item) => ('id' in item ? 'result' : 'group')}
      getSectionTitle={(item) =>
        'id' in item ? formatGroupTitle(item.kind, item.isApproximate) : ''
      }
      renderItem={(item) =>
        'id' in item ? (
          <ResultRow result={item} query={query} />
        ) : (
          <ResultGroup group={item} query={query} onSeeAll={() => setKind(item.kind)} />
        )
      }
      empty={getEmptyState()}
    />
  );
}
