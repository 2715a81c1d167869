import { navigateBack } from '@/components/PageHeader';
import { showToast } from '@/components/ToastHost';

export function finishForm(message: string): void {
  showToast({ type: 'success', message });
  navigateBack();
}
