import { router } from 'expo-router';
import { memo } from 'react';

import type { Schemas } from '@/api/types';
import { HighlightedText } from '@/components/HighlightedText';
import { Text } from '@/components/Text';

import { buildExcerpt, formatListTime } from '../previews';
import { ConversationRowFrame } from './ConversationRowFrame';

type MessageMatchRowProps = { match: Schemas['MessageMatch']; query: string };

export const MessageMatchRow = memo(function MessageMatchRow({
  match,
  query,
}: MessageMatchRowProps) {
  const { peer, conversationId, sequence } = match;
  const prefix = match.senderId === peer.id ? '' : 'You: ';
  const excerpt = buildExcerpt(match.text, query);
  return (
    <ConversationRowFrame
      name={peer.name}
      photoUrl={peer.photoUrl}
      time={formatListTime(match.createdAt)}
      previewLabel={prefix + excerpt}
      onPress={() => router.push(`/conversations/${conversationId}?sequence=${sequence}`)}
    >
      <Text variant="bodySmall" tone="muted" flex numberOfLines={2}>
        {prefix}
        <HighlightedText text={excerpt} query={query} variant="bodySmall" tone="muted" />
      </Text>
    </ConversationRowFrame>
  );
});
