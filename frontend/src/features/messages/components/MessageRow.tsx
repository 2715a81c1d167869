import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { copyText } from '@/components/clipboard';
import { Column } from '@/components/Column';
import { MessageBubble } from '@/components/MessageBubble';
import { Row } from '@/components/Row';
import { MediaImage } from '@/features/media/components/MediaImage';

import type { MessageRowData } from '../threadRows';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageStatus } from './MessageStatus';

type MessageRowProps = MessageRowData & { isSearchResult: boolean };

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { id, conversationId, text, imageUrl, createdAt } = props;
  const { isOwn, status, hasTimestamp, isSearchResult } = props;
  const justify = isOwn ? 'flex-end' : 'flex-start';
  return (
    <Column gap="xs">
      {isSearchResult && (
        <Row justify={justify}>
          <Badge label="Search result" icon="search" tone="info" />
        </Row>
      )}
      {imageUrl !== null && (
        <Row justify={justify}>
          <MediaImage
            url={imageUrl}
            accessibilityLabel="Open photo"
            aspectRatio={4 / 3}
            style={styles.photo}
          />
        </Row>
      )}
      {text !== '' && (
        <MessageBubble
          isOwn={isOwn}
          text={text}
          status={status === 'read' ? 'sent' : status}
          onLongPress={() => copyText(text)}
        />
      )}
      {status === 'failed' && (
        <FailedMessageActions
          key={id}
          message={{ id, conversationId, text, imageUrl, createdAt }}
        />
      )}
      {status !== 'failed' && hasTimestamp && (
        <Row justify={justify}>
          <MessageStatus createdAt={createdAt} status={status} />
        </Row>
      )}
    </Column>
  );
});

// A fixed frame keeps the thread still while photos load.
const styles = StyleSheet.create({ photo: { width: 240 } });
