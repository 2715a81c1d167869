import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import { showErrorToast, showToast } from '@/components/ToastHost';

export function copyDraftText(text: string): void {
  Clipboard.setStringAsync(text).then(
    () => showToast({ type: 'success', message: 'Copied' }),
    showErrorToast,
  );
}

export function shareDraftText(text: string): void {
  Share.share({ message: text }).catch(showErrorToast);
}
