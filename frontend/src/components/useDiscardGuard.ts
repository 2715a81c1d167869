import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';

import type { ConfirmOptions } from './ConfirmDialog';
import { useConfirm } from './DialogProvider';
import { showToast } from './ToastHost';

export const DISCARD_QUESTION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export type SaveStatus = 'unsaved' | 'saving' | 'saved';

/**
 * Asks before the back button, the back gesture or a link removes a screen with unsaved input, and
 * keeps the screen during a save, whose failure would otherwise go unseen. `getSaveStatus` is read
 * at that moment, for a save that navigates before the next render.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  getSaveStatus: () => SaveStatus = () => 'unsaved',
): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function requestLeave(action: NavigationAction) {
    const saveStatus = getSaveStatus();
    if (saveStatus === 'saving') {
      showToast({ type: 'info', message: 'Still saving. One moment.' });
    } else if (saveStatus === 'saved' || (await confirm(DISCARD_QUESTION))) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void requestLeave(data.action));
}
