import type { Services } from '@/services/types';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { BROWSER_KEYS } from './browserKeys';
import { getDevApiUrl } from './devApi';
import { BrowserDateTimePicker } from './fakes/BrowserDateTimePicker';
import { browserFileSharer, browserFileUploader } from './fakes/browserFiles';
import { browserNotifications } from './fakes/browserNotifications';
import { BrowserWebView } from './fakes/BrowserWebView';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';

/** A phone's multiline input starts at one line and grows with its text; a textarea does neither. */
function enableTextareaGrowth(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}

export function createBrowserServices(): Services {
  enableTextareaGrowth();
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
    calendar: { addEvent: async () => false },
    fileSharer: browserFileSharer,
    fileUploader: browserFileUploader,
    DateTimePicker: BrowserDateTimePicker,
    WebView: BrowserWebView,
  };
}
