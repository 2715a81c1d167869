import type { NotificationPermission, NotificationService } from '@/services/types';

import { BROWSER_KEYS, NOTIFICATION_TAP_EVENT } from '../browserKeys';
import { phoneNotifications } from './phoneNotifications';

function readPermission(key: string): NotificationPermission | undefined {
  const value = localStorage.getItem(key);
  return value === 'granted' || value === 'denied' ? value : undefined;
}

export const browserNotifications: NotificationService = {
  ...phoneNotifications,

  getPermission: async () => readPermission(BROWSER_KEYS.notificationPermission) ?? 'undetermined',

  async requestPermission() {
    const permission =
      readPermission(BROWSER_KEYS.notificationPermission) ??
      readPermission(BROWSER_KEYS.notificationPromptAnswer) ??
      'granted';
    localStorage.setItem(BROWSER_KEYS.notificationPermission, permission);
    return permission;
  },

  subscribeToTaps(listener) {
    const launchData = localStorage.getItem(BROWSER_KEYS.launchNotification);
    if (launchData) {
      localStorage.removeItem(BROWSER_KEYS.launchNotification);
      listener(JSON.parse(launchData));
    }
    const handleTap = (event: Event) => event instanceof CustomEvent && listener(event.detail);
    window.addEventListener(NOTIFICATION_TAP_EVENT, handleTap);
    return () => window.removeEventListener(NOTIFICATION_TAP_EVENT, handleTap);
  },

  openSystemSettings: async () => localStorage.setItem(BROWSER_KEYS.systemSettingsOpened, 'true'),
};
