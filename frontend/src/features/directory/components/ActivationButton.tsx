import type { Profile } from '@/api/session';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { showErrorToast, showToast } from '@/components/ToastHost';

import { PROFILE_ERROR_MESSAGES, useUpdateProfile } from '../queries';

export function ActivationButton({ profile: { id, name, active } }: { profile: Profile }) {
  const updateProfile = useUpdateProfile(id);
  const confirm = useConfirm();

  function setActive(isActive: boolean) {
    const message = `${name} ${isActive ? 'can sign in again' : 'was deactivated'}`;
    updateProfile.mutate(
      { active: isActive },
      {
        onSuccess: () => showToast({ type: 'success', message }),
        onError: (error) => showErrorToast(error, PROFILE_ERROR_MESSAGES),
      },
    );
  }

  async function confirmDeactivation() {
    const isConfirmed = await confirm({
      title: `Deactivate ${name}?`,
      message:
        'They are signed out everywhere at once and leave the directory. Their posts and records stay.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed) {
      setActive(false);
    }
  }

  return (
    <Button
      label={active ? 'Deactivate account' : 'Reactivate account'}
      icon={active ? 'user-x' : 'user-check'}
      variant={active ? 'destructive' : 'tonal'}
      size="compact"
      isLoading={updateProfile.isPending}
      requiresConnection
      onPress={() => (active ? void confirmDeactivation() : setActive(true))}
    />
  );
}
