import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';

import type { ConfirmOptions } from './ConfirmDialog';
import { useConfirm } from './DialogProvider';

export const DISCARD_QUESTION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the back button, the back gesture or a link removes a screen with unsaved input.
 * `canSkipQuestion` is read at that moment, for a save that navigates before the next render.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, canSkipQuestion?: () => boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function leaveIfConfirmed(action: NavigationAction) {
    if (canSkipQuestion?.() || (await confirm(DISCARD_QUESTION))) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void leaveIfConfirmed(data.action));
}
