import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';

import { Avatar } from '@/components/Avatar';
import { ChatScreen } from '@/components/ChatScreen';
import { isUnavailableError } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { RefreshErrorNotice } from '@/components/RefreshErrorNotice';
import { useMutedPath } from '@/features/notifications/useMutedPath';
import { formatDayLabel } from '@/lib/dates';

import { DaySeparator } from '../components/DaySeparator';
import { MessageComposer } from '../components/MessageComposer';
import { MessageRow } from '../components/MessageRow';
import type { ThreadRow } from '../threadRows';
import { useThread } from '../useThread';

export function ThreadScreen() {
  const { id, sequence } = useLocalSearchParams<{ id: string; sequence?: string }>();
  // The state of one conversation must not carry over to another.
  return <Thread key={id} conversationId={id} targetSequence={Number(sequence) || undefined} />;
}

type ThreadProps = { conversationId: string; targetSequence: number | undefined };

function Thread({ conversationId, targetSequence }: ThreadProps) {
  const { conversation, list } = useThread(conversationId, targetSequence);
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  useMutedPath(`/conversations/${conversationId}`);
  const peer = conversation?.peer;
  const hasRefreshError =
    Boolean(list.error) && list.items.length > 0 && !list.isFetchNextPageError;

  const isTarget = (row: ThreadRow) =>
    targetSequence !== undefined && row.type === 'message' && row.sequence === targetSequence;
  const targetIndex = list.items.findIndex(isTarget);

  return (
    <ChatScreen
      title={peer?.name ?? 'Conversation'}
      subtitle={peer?.active === false ? 'Deactivated' : peer?.title}
      leading={peer && <Avatar name={peer.name} photoUrl={peer.photoUrl} />}
      actions={
        peer?.active && (
          <IconButton
            icon="user"
            accessibilityLabel="View profile"
            onPress={() => router.push(`/directory/${peer.id}`)}
          />
        )
      }
      toolbar={hasRefreshError && <RefreshErrorNotice onRetry={list.refetch} />}
      list={list}
      listRef={listRef}
      initialIndex={targetIndex < 0 ? undefined : targetIndex}
      getItemType={(row) => row.type}
      renderItem={(row) =>
        row.type === 'day' ? (
          <DaySeparator label={formatDayLabel(row.createdAt)} />
        ) : (
          <MessageRow {...row} isSearchResult={isTarget(row)} />
        )
      }
      empty={{
        icon: 'message-circle',
        title: 'No messages yet',
        message: 'Only the two of you can read this conversation.',
      }}
      input={
        !isUnavailableError(list.error) && (
          <MessageComposer
            conversationId={conversationId}
            peer={peer}
            onSend={() => listRef.current?.scrollToEnd()}
          />
        )
      }
    />
  );
}
