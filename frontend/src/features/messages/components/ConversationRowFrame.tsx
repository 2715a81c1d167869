import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/Column';
import { CountBadge } from '@/components/CountBadge';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme/tokens';

type ConversationRowFrameProps = {
  name: string;
  photoUrl: string | null;
  time: string;
  /** What a screen reader says for `children`. */
  previewLabel: string;
  children: ReactNode;
  unreadCount?: number;
  onPress: () => void;
};

export function ConversationRowFrame({
  name,
  photoUrl,
  time,
  previewLabel,
  children,
  unreadCount = 0,
  onPress,
}: ConversationRowFrameProps) {
  const labelParts = [name, unreadCount > 0 && `${unreadCount} unread`, previewLabel, time];
  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar name={name} photoUrl={photoUrl} />
      <Column flex gap="xxs">
        <Row gap="sm">
          <Text variant="label" flex numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone={unreadCount > 0 ? 'primary' : 'muted'} isTabular>
            {time}
          </Text>
        </Row>
        <Row gap="sm">
          {children}
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.lg,
  },
});
