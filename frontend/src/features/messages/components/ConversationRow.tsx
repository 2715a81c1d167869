import { router } from 'expo-router';
import { memo } from 'react';

import { Text } from '@/components/Text';

import type { Conversation } from '../cache';
import { formatListTime, formatPreview } from '../previews';
import { ConversationRowFrame } from './ConversationRowFrame';

type RowContentProps = {
  id: string;
  name: string;
  photoUrl: string | null;
  time: string;
  preview: string;
  unreadCount: number;
};

// Takes primitives: a reload that reorders the list replaces every conversation object.
const RowContent = memo(function RowContent({ id, preview, ...frameProps }: RowContentProps) {
  return (
    <ConversationRowFrame
      {...frameProps}
      previewLabel={preview}
      onPress={() => router.push(`/conversations/${id}`)}
    >
      <Text
        variant="bodySmall"
        tone={frameProps.unreadCount > 0 ? 'default' : 'muted'}
        flex
        numberOfLines={1}
      >
        {preview}
      </Text>
    </ConversationRowFrame>
  );
});

export function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { id, peer, lastMessage, unreadCount } = conversation;
  return (
    <RowContent
      id={id}
      name={peer.active ? peer.name : `${peer.name} (deactivated)`}
      photoUrl={peer.photoUrl}
      time={lastMessage ? formatListTime(lastMessage.createdAt) : ''}
      preview={lastMessage ? formatPreview(lastMessage, peer.id) : ''}
      unreadCount={unreadCount}
    />
  );
}
