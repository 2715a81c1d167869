import { View } from 'react-native';

import type { DateTimePickerProps, Services, WebViewProps } from '@/services/types';

export const TEST_API_URL = 'http://api.test';

/** Pick a value with `fireEvent(screen.getByLabelText('<label> picker'), 'change', date)`. */
function FakeDateTimePicker({ label }: DateTimePickerProps) {
  return <View accessibilityLabel={`${label} picker`} />;
}

/** Post a message with `fireEvent(screen.getByLabelText('<title>'), 'message', data)`. */
function FakeWebView({ title }: WebViewProps) {
  return <View accessibilityLabel={title} />;
}

/** Services whose every function is a `jest.fn`. */
export function createFakeServices() {
  let storedToken: string | null = null;
  return {
    apiUrl: TEST_API_URL,
    crashReporter: { recordError: jest.fn() },
    tokenStorage: {
      readToken: jest.fn(async () => storedToken),
      writeToken: jest.fn(async (token: string) => {
        storedToken = token;
      }),
      deleteToken: jest.fn(async () => {
        storedToken = null;
      }),
    },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getDeviceToken: jest.fn().mockResolvedValue({ value: 'device-token', platform: 'ios' }),
      subscribeToDeviceToken: jest.fn().mockReturnValue(jest.fn()),
      subscribeToTaps: jest.fn().mockReturnValue(jest.fn()),
      mutePath: jest.fn().mockReturnValue(jest.fn()),
      unregisterDevice: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    calendar: { addEvent: jest.fn().mockResolvedValue(false) },
    fileSharer: {
      shareRemoteFile: jest.fn().mockResolvedValue(undefined),
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      deleteSharedFiles: jest.fn().mockResolvedValue(undefined),
    },
    fileUploader: {
      uploadFile: jest.fn().mockResolvedValue({ status: 201, body: '{"url":"/media/uploaded"}' }),
    },
    DateTimePicker: FakeDateTimePicker,
    WebView: FakeWebView,
  } satisfies Services;
}
