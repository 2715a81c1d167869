import { signOut } from '@/api/session';
import { useConfirm } from '@/components/DialogProvider';

export function useConfirmSignOut(): () => Promise<void> {
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      title: 'Sign out of Keyhall?',
      message: 'Anything saved on this phone for offline use will be removed.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
