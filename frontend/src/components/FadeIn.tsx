import { useEffect, type PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion, spacing } from '@/theme/tokens';

/** Fades its children up once, on mount. Reanimated skips the timing under Reduce Motion. */
export function FadeIn({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.sm }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.fadeDuration }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
