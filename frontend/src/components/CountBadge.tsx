import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing when `count` is 0. The enclosing control's label must state the count. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="micro"
        weight="semibold"
        tone="onPrimary"
        maxFontSizeMultiplier={1.2}
        isTabular
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
