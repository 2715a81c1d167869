import { nativeCalendar } from '@/services/native/calendar';
import { nativeFileSharer } from '@/services/native/fileSharer';
import { nativeFileUploader } from '@/services/native/fileUploader';
import { NativeDateTimePicker } from '@/services/native/NativeDateTimePicker';
import { NativeWebView } from '@/services/native/NativeWebView';
import { secureTokenStorage } from '@/services/native/tokenStorage';
import type { Services } from '@/services/types';
import Constants from 'expo-constants';

import { getDevApiUrl } from './devApi';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';
import { phoneNotifications } from './fakes/phoneNotifications';

export function createPhoneServices(): Services {
  const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return {
    apiUrl: getDevApiUrl(bundlerUrl.hostname),
    crashReporter: consoleCrashReporter,
    tokenStorage: secureTokenStorage,
    notifications: phoneNotifications,
    calendar: nativeCalendar,
    fileSharer: nativeFileSharer,
    fileUploader: nativeFileUploader,
    DateTimePicker: NativeDateTimePicker,
    WebView: NativeWebView,
  };
}
