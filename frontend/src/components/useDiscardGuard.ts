import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';

import { useConfirm } from './DialogProvider';

/**
 * Asks before the back button, the back gesture or a link removes a screen with unsaved input.
 * `canSkipQuestion` is read at that moment, for a save that navigates before the next render.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, canSkipQuestion?: () => boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  function confirmDiscard() {
    return confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function leaveIfConfirmed(action: NavigationAction) {
    if (canSkipQuestion?.() || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void leaveIfConfirmed(data.action));
}
