import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { accents, radii, sizes, spacing, type Accent } from '@/theme/tokens';

type SourceRowProps = {
  label: string;
  icon: IconName;
  tone: Accent;
  accessibilityLabel?: string;
  onPress: () => void;
};

/** A link inside an answer: a cited article, a related one, or the escalation. */
export function SourceRow({
  label,
  icon,
  tone,
  accessibilityLabel = label,
  onPress,
}: SourceRowProps) {
  return (
    <Touchable
      role="link"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.row, { backgroundColor: accents[tone].container }]}
    >
      <Icon name={icon} size="sm" tone={tone} />
      <Text variant="bodySmall" weight="medium" flex>
        {label}
      </Text>
      <Icon name="chevron-right" size="sm" tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
});
