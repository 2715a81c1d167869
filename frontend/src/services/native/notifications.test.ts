import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const library = jest.mocked(ExpoNotifications);
const service = createNotificationService();
const [{ handleNotification }] = library.setNotificationHandler.mock.calls[0];
const TAP = { notification: { request: { content: { data: { path: '/posts/1' } } } } };

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('reads %j before the first prompt as %s', async (status, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(status);

  expect(await service.getPermission()).toBe(expectedPermission);
});

test('reads a refusal as denied even if the system would prompt again', async () => {
  const refusal = { granted: false, status: 'denied', canAskAgain: true };
  library.requestPermissionsAsync.mockResolvedValueOnce(refusal);
  library.getPermissionsAsync.mockResolvedValue(refusal);

  await service.requestPermission();

  expect(await service.getPermission()).toBe('denied');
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

test('passes on a rotated device token', () => {
  const listener = jest.fn();
  service.subscribeToDeviceToken(listener);

  library.addPushTokenListener.mock.calls[0][0]({ data: 'new-token' });

  expect(listener).toHaveBeenCalledWith({ value: 'new-token', platform: Platform.OS });
});

test('removes the delivered notifications and the token when unregistering', async () => {
  await service.unregisterDevice();

  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(library.unregisterForNotificationsAsync).toHaveBeenCalled();
});

test.each([
  ['/posts/1', false],
  ['/posts/2', true],
])('with %s muted, a push for /posts/1 has shouldShowBanner=%s', async (mutedPath, isShown) => {
  const unmutePath = service.mutePath(mutedPath);

  const behavior = await handleNotification(TAP.notification);
  unmutePath();

  expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldPlaySound: isShown });
});

test('shows a push again once its path is unmuted', async () => {
  service.mutePath('/posts/1')();

  expect(await handleNotification(TAP.notification)).toMatchObject({ shouldShowBanner: true });
});
