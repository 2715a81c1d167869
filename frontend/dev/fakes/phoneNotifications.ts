import type { NotificationService } from '@/services/types';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** The dev API records pushes at /dev/pushes instead of sending them, so nothing ever arrives. */
export const phoneNotifications: NotificationService = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  getDeviceToken: async () => ({
    value: `dev-${randomUUID()}`,
    platform: Platform.OS === 'android' ? 'android' : 'ios',
  }),
  subscribeToDeviceToken: () => () => undefined,
  subscribeToTaps: () => () => undefined,
  mutePath: () => () => undefined,
  unregisterDevice: async () => undefined,
  openSystemSettings: openSettings,
};
