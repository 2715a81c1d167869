import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { useBottomInset } from './bottomInset';

export function ScreenFooter({ children }: PropsWithChildren) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset - spacing.sm }}>
      <View style={[styles.panel, { paddingBottom: bottomInset + spacing.sm }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    // The side borders fall outside the screen, which leaves the outline on the rounded top edge.
    marginHorizontal: -sizes.border,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
