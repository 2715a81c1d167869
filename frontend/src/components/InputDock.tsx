import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { sizes, spacing } from '@/theme/tokens';

import { useBottomInset } from './bottomInset';

/** Keeps a chat input above the keyboard, the tab bar or the home bar, and shrinks the list to fit. */
export function InputDock({ children }: PropsWithChildren) {
  const bottomInset = useBottomInset();
  // The library reports the keyboard as a negative translation.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const insetStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.value) + spacing.md,
  }));
  return <Animated.View style={[styles.dock, insetStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  dock: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm },
});
