import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceToken, NotificationPermission, NotificationService } from '../types';

// app.config.ts names the same channel as the default for pushes.
const ANDROID_CHANNEL_ID = 'default';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Messages and updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function toPermission({
  granted,
  canAskAgain,
  status,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return status === Notifications.PermissionStatus.UNDETERMINED && canAskAgain
    ? 'undetermined'
    : 'denied';
}

function toDeviceToken({ data }: Notifications.DevicePushToken): DeviceToken {
  return { value: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

export function createNotificationService(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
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

    async unregisterDevice() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    openSystemSettings: openSettings,
  };
}
