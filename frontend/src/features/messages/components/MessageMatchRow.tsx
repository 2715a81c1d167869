import { router } from 'expo-router';
import { memo } from 'react';

import type { Schemas } from '@/api/types';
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
  const segments = buildExcerpt(match.text, query);
  return (
    <ConversationRowFrame
      name={peer.name}
      photoUrl={peer.photoUrl}
      time={formatListTime(match.createdAt)}
      previewLabel={prefix + segments.map(({ text }) => text).join('')}
      onPress={() => router.push(`/conversations/${conversationId}?sequence=${sequence}`)}
    >
      <Text variant="bodySmall" tone="muted" flex numberOfLines={2}>
        {prefix}
        {segments.map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} variant="bodySmall" weight="semibold" tone="primary">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </ConversationRowFrame>
  );
});
