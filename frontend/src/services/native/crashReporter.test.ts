import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const USER_CONTENT = 'Offer for 12 Elm Street\n    at noon:12:30';

test('reports the type and stack frames without the message', () => {
  createCrashlyticsReporter().recordError(new TypeError(USER_CONTENT));

  const [, report] = jest.mocked(recordError).mock.calls[0];
  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('crashReporter.test.ts');
  expect(report.stack).not.toMatch(/Elm|noon/);
});

test('reports only the type of a thrown string', () => {
  createCrashlyticsReporter().recordError(USER_CONTENT);

  expect(jest.mocked(recordError).mock.calls[0][1].message).toBe(
    'A value of type string was thrown',
  );
});

test("redacts an uncaught error before Crashlytics' handler sees it", () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashlyticsReporter();

  ErrorUtils.getGlobalHandler()(new RangeError(USER_CONTENT), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'RangeError' }),
    true,
  );
});
