import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';

import { colors, radii, spacing } from '@/theme/tokens';
import { fontFamilies, typography } from '@/theme/typography';

const MAX_DISPLAYED_COUNT = 99;
const BADGE_SIZE = 18;

/** Renders nothing when `count` is 0. The enclosing control's label must state the count. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<TextStyle> }) {
  if (count <= 0) {
    return null;
  }
  return (
    <PaperBadge size={BADGE_SIZE} maxFontSizeMultiplier={1.2} style={[styles.badge, style]}>
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </PaperBadge>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...typography.micro,
    fontFamily: fontFamilies.semibold,
    fontVariant: ['tabular-nums'],
    lineHeight: BADGE_SIZE,
    height: 'auto',
    borderRadius: radii.pill,
    alignSelf: 'auto',
    paddingHorizontal: spacing.xs,
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
});
