import { navigateBack } from './PageHeader';
import { showToast } from './ToastHost';

/** Confirms a save with `message`, and leaves the screen. */
export function finishForm(message: string): void {
  showToast({ type: 'success', message });
  navigateBack();
}
