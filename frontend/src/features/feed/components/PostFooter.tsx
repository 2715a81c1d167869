import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '@/api/useIsOffline';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/lib/text';
import { accents, colors, radii, sizes, spacing } from '@/theme/tokens';

import type { Post } from '../postCache';
import { useReaction } from '../responses';

interface CounterProps {
  icon: IconName;
  count: number;
  isSelected?: boolean;
}

function Counter({ icon, count, isSelected = false }: CounterProps) {
  const tone = isSelected ? 'primary' : 'muted';
  return (
    <View style={[styles.counter, isSelected && styles.selectedCounter]}>
      <Icon name={icon} size="sm" tone={tone} />
      {count > 0 && (
        <Text variant="caption" weight="medium" tone={tone} isTabular>
          {count.toLocaleString()}
        </Text>
      )}
    </View>
  );
}

export function PostFooter({ post, onOpen }: { post: Post; onOpen?: () => void }) {
  const setReaction = useReaction(post);
  const isOffline = useIsOffline();

  return (
    <Row gap="sm" style={styles.footer}>
      <Touchable
        role="checkbox"
        aria-checked={post.hasReacted}
        accessibilityLabel={`Like, ${formatCount(post.reactionCount, 'like')}`}
        disabled={isOffline}
        haptic="selection"
        onPress={() => setReaction(!post.hasReacted)}
        style={styles.target}
      >
        <Counter icon="heart" count={post.reactionCount} isSelected={post.hasReacted} />
      </Touchable>
      {onOpen && (
        <Touchable
          accessibilityLabel={`Open post, ${formatCount(post.commentCount, 'comment')}`}
          onPress={onOpen}
          style={[styles.target, styles.openTarget]}
        >
          <Counter icon="message-circle" count={post.commentCount} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  openTarget: { flex: 1 },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 30,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  selectedCounter: { backgroundColor: accents.primary.fill },
});
