import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { sizes, spacing, type Spacing } from '@/theme/tokens';

import { FadeIn } from './FadeIn';
import { Screen, useContentPadding, type ScreenFrameProps } from './Screen';
import { useRefreshControl } from './useRefreshControl';

// The distance from the caret to the keyboard leaves room for the field's error and a submit button.
const KEYBOARD_CLEARANCE = spacing.xxxl + sizes.control + spacing.xxl;

export type ScrollScreenProps = ScreenFrameProps & {
  children: ReactNode;
  gap?: Spacing;
  /** Centers content that is shorter than the screen. */
  isCentered?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
};

export function ScrollScreen({
  children,
  gap = 'md',
  isCentered = false,
  onRefresh,
  scrollRef,
  ...frameProps
}: ScrollScreenProps) {
  const contentPadding = useContentPadding(frameProps);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <Screen {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[contentPadding, isCentered && styles.centered]}
      >
        <FadeIn style={{ gap: spacing[gap] }}>{children}</FadeIn>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
