import { router } from 'expo-router';
import { useState } from 'react';

import { useIsOffline } from '@/api/useIsOffline';
import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import type { EmptyStateProps } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { OfflineHint } from '@/components/OfflineHint';

import { ConversationRow } from '../components/ConversationRow';
import { MessageMatchRow } from '../components/MessageMatchRow';
import { UnsentNotice } from '../components/UnsentNotice';
import { useConversations, useUnreadMessageCount } from '../queries';
import { isConversation, useConversationSearch, type SearchResult } from '../search';

function openPersonPicker() {
  router.push('/conversations/new');
}

function getSectionTitle(result: SearchResult): string {
  return isConversation(result) ? 'Conversations' : 'Messages';
}

const NO_CONVERSATIONS: EmptyStateProps = {
  icon: 'message-circle',
  title: 'No conversations – start one from the directory',
  action: { label: 'Choose a person', icon: 'users', onPress: openPersonPicker },
};

const NO_MATCHES: EmptyStateProps = {
  icon: 'search',
  tone: 'neutral',
  title: 'No matches',
  message: 'Try a colleague’s name or a word from a message.',
};

export function ConversationsScreen() {
  const [query, setQuery] = useState('');
  const conversations = useConversations();
  const results = useConversationSearch(query, conversations.items);
  const unreadCount = useUnreadMessageCount();
  const isOffline = useIsOffline();
  const isSearching = query !== '';

  return (
    <ListScreen<SearchResult>
      title="Messages"
      overline={unreadCount > 0 ? `${unreadCount} unread` : 'Direct and private'}
      actions={<IconButton icon="edit" accessibilityLabel="New" onPress={openPersonPicker} />}
      toolbar={<DebouncedSearchField placeholder="Search conversations" onSearch={setQuery} />}
      header={
        isSearching && isOffline ? (
          <OfflineHint message="Reconnect to search inside messages." />
        ) : (
          <UnsentNotice />
        )
      }
      list={isSearching ? results : conversations}
      isGrouped
      getSectionTitle={isSearching ? getSectionTitle : undefined}
      getItemType={getSectionTitle}
      empty={isSearching ? NO_MATCHES : NO_CONVERSATIONS}
      renderItem={(result) =>
        isConversation(result) ? (
          <ConversationRow conversation={result} />
        ) : (
          <MessageMatchRow match={result} query={query} />
        )
      }
    />
  );
}
