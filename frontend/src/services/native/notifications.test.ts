import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const library = jest.mocked(ExpoNotifications);
const service = createNotificationService();
const TAP = { notification: { request: { content: { data: { path: '/posts/1' } } } } };

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
])('reads %j as %s', async (status, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(status);

  expect(await service.getPermission()).toBe(expectedPermission);
});

test('creates a channel for the prompt on Android only', async () => {
  await service.requestPermission();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('returns the device token with its platform', async () => {
  expect(await service.getDeviceToken()).toEqual({ value: 'device-token', platform: Platform.OS });
});

test('delivers and clears the tap that launched the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValueOnce(TAP);

  service.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ path: '/posts/1' });
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('delivers a tap while the app runs', () => {
  const listener = jest.fn();
  service.subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.calls[0][0](TAP);

  expect(listener.mock.calls).toEqual([[{ path: '/posts/1' }]]);
});
