import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceToken, NotificationPermission, NotificationService } from '../types';

// app.config.ts and the server's push relay adapter name the same channel.
const ANDROID_CHANNEL_ID = 'default';
const HAS_PROMPTED_STORAGE_KEY = 'notifications:has-prompted';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Messages and updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function toPermission({
  canAskAgain,
  status,
}: Notifications.NotificationPermissionsStatus): Promise<NotificationPermission> {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  // Android 13 reports "denied" before the first prompt too, so the app records its own prompt.
  const hasPrompted = (await AsyncStorage.getItem(HAS_PROMPTED_STORAGE_KEY)) !== null;
  const isUndetermined =
    status === Notifications.PermissionStatus.UNDETERMINED || (canAskAgain && !hasPrompted);
  return isUndetermined ? 'undetermined' : 'denied';
}

function toDeviceToken({ data }: Notifications.DevicePushToken): DeviceToken {
  return { value: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

export function createNotificationService(): NotificationService {
  const mutedPaths: unknown[] = [];
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = !mutedPaths.includes(request.content.data?.path);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await createAndroidChannel();
      const status = await Notifications.requestPermissionsAsync();
      await AsyncStorage.setItem(HAS_PROMPTED_STORAGE_KEY, 'true');
      return toPermission(status);
    },

    async getDeviceToken() {
      await createAndroidChannel();
      return toDeviceToken(await Notifications.getDevicePushTokenAsync());
    },

    subscribeToDeviceToken(listener) {
      const subscription = Notifications.addPushTokenListener((token) =>
        listener(toDeviceToken(token)),
      );
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    mutePath(path) {
      mutedPaths.push(path);
      return () => void mutedPaths.splice(mutedPaths.indexOf(path), 1);
    },

    async unregisterDevice() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    openSystemSettings: openSettings,
  };
}
