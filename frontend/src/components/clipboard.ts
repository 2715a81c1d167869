import * as Clipboard from 'expo-clipboard';

import { showErrorToast, showToast } from './ToastHost';

export function copyText(text: string): void {
  Clipboard.setStringAsync(text).then(
    () => showToast({ type: 'success', message: 'Copied' }),
    showErrorToast,
  );
}
