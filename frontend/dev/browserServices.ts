import type { Services } from '@/services/types';
import { maybeCompleteAuthSession } from 'expo-web-browser';


import { BROWSER_KEYS } from './browserKeys';
import { getDevApiUrl } from './devApi';
import { BrowserDateTimePicker } from './fakes/BrowserDateTimePicker';
import { browserFileSharer, browserFileUploader } from './fakes/browserFiles';
import { browserNotifications } from './fakes/browserNotifications';
import { BrowserWebView } from './fakes/BrowserWebView';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';

export function createBrowserServices(): Services {
  // In a browser, company sign-in ends in a popup, which hands its result to the opener.
  maybeCompleteAuthSession();
  return {
    apiUrl: localStorage.getItem(BROWSER_KEYS.apiUrl) ?? getDevApiUrl(location.hostname),
    crashReporter: consoleCrashReporter,
    tokenStorage: {
      readToken: async () => localStorage.getItem(BROWSER_KEYS.token),
      writeToken: async (token) => localStorage.setItem(BROWSER_KEYS.token, token),
      deleteToken: async () => localStorage.removeItem(BROWSER_KEYS.token),
    },
    notifications: browserNotifications,
    fileSharer: browserFileSharer,
    fileUploader: browserFileUploader,
    DateTimePicker: BrowserDateTimePicker,
    WebView: BrowserWebView,
  };
}
