import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { nativeCalendar } from '@/services/native/calendar';
import { createCrashlyticsReporter } from '@/services/native/crashReporter';
import { nativeFileSharer } from '@/services/native/fileSharer';
import { nativeFileUploader } from '@/services/native/fileUploader';
import { NativeDateTimePicker } from '@/services/native/NativeDateTimePicker';
import { NativeWebView } from '@/services/native/NativeWebView';
import { createNotificationService } from '@/services/native/notifications';
import { secureTokenStorage } from '@/services/native/tokenStorage';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error('API_URL was not set when the app was built');
}

registerApp({
  apiUrl,
  crashReporter: createCrashlyticsReporter(),
  tokenStorage: secureTokenStorage,
  notifications: createNotificationService(),
  calendar: nativeCalendar,
  fileSharer: nativeFileSharer,
  fileUploader: nativeFileUploader,
  DateTimePicker: NativeDateTimePicker,
  WebView: NativeWebView,
});
