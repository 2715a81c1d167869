import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

// On Android the effects above run the vibrator even with touch feedback off. These obey that
// setting, and exist in every supported version.
const ANDROID_EFFECTS: Record<HapticEffect, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  light: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Context_Click,
  error: Haptics.AndroidHaptics.Long_Press,
};

export function playHaptic(effect: HapticEffect): void {
  void (Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
    : HAPTIC_EFFECTS[effect]());
}
