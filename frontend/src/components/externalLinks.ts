import * as Linking from 'expo-linking';

import { showToast } from './ToastHost';

export function isAllowedUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)/i.test(url);
}

/** Opens an http, https, mailto or tel `url`, and shows a toast for any that cannot be opened. */
export function openExternalUrl(url: string): void {
  const showFailure = () => showToast({ type: 'error', message: 'That link can’t be opened.' });
  if (isAllowedUrl(url)) {
    Linking.openURL(url).catch(showFailure);
  } else {
    showFailure();
  }
}
