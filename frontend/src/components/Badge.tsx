import { StyleSheet, View } from 'react-native';

import { accents, radii, spacing, type Accent } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Accent; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: accents[tone].container }]}>
      {icon && <Icon name={icon} size="xs" tone={tone} />}
      <Text variant="caption" weight="medium" tone={tone} style={styles.label}>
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
