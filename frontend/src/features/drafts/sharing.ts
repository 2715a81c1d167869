import { Share } from 'react-native';

import { showErrorToast } from '@/components/ToastHost';

export function shareDraftText(text: string): void {
  Share.share({ message: text }).catch(showErrorToast);
}
