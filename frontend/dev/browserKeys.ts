/** The localStorage keys through which a flow test steers the browser fakes. */
export const BROWSER_KEYS = {
  apiUrl: 'dev:api-url',
  token: 'dev:token',
  notificationPermission: 'dev:notification-permission',
  /** What the user answers to the permission prompt; `granted` when unset. */
  notificationPromptAnswer: 'dev:notification-prompt-answer',
  /** JSON data of the notification whose tap launches the app. */
  launchNotification: 'dev:launch-notification',
  systemSettingsOpened: 'dev:system-settings-opened',
};

/** A window event whose `detail` is the data of a tapped notification. */
export const NOTIFICATION_TAP_EVENT = 'dev:notification-tap';
