import { StyleSheet, View } from 'react-native';

import { accents, colors, radii, sizes, spacing } from '@/theme/tokens';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Tab = {
  routeName: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
  hasRing?: boolean;
};

type TabBarItemProps = { tab: Tab; isActive: boolean; onPress: () => void };

export function TabBarItem({ tab, isActive, onPress }: TabBarItemProps) {
  const { label, icon, badgeCount = 0, hasRing = false } = tab;
  const tone = isActive ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      accessibilityLabel={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      aria-selected={isActive}
      haptic="selection"
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.icon, hasRing && styles.ring, hasRing && isActive && styles.activeRing]}>
        <Icon name={icon} tone={hasRing ? 'primary' : tone} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="micro"
        weight={isActive ? 'semibold' : 'medium'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Each item is at least as wide as its label, which lets six tabs fit a 360-point screen.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingBottom: spacing.xxs,
  },
  icon: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  ring: {
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: accents.primary.outline,
    backgroundColor: accents.primary.container,
  },
  activeRing: { borderColor: colors.primary },
  badge: { position: 'absolute', top: 0, left: 20 },
});
