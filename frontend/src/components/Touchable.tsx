import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { motion, opacities } from '@/theme/tokens';

import { playHaptic, type HapticEffect } from './haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 180, dampingRatio: 1 };

export type TouchableProps = Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> & {
  accessibilityLabel: string;
  children: ReactNode;
  onPress?: () => void;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: dims and springs on press, and only dims under Reduce Motion. */
export function Touchable({
  role = 'button',
  onPress,
  haptic,
  disabled,
  style,
  ...pressableProps
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressedScale;
  const restingOpacity = disabled ? opacities.disabled : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - opacities.pressed)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  function handlePress() {
    if (haptic) {
      playHaptic(haptic);
    }
    onPress?.();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, animatedStyle]}
    />
  );
}
