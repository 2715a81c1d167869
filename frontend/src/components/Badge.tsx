import { StyleSheet, View } from 'react-native';

import { accents, radii, spacing, type Accent } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Accent; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { container, onContainer } = accents[tone];
  return (
    <View style={[styles.badge, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size="xs" tone={tone} />}
      <Text variant="caption" weight="medium" style={[styles.label, { color: onContainer }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
