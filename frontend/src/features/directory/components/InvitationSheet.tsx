import { ActionSheet } from '@/components/ActionSheet';
import { useConfirm } from '@/components/DialogProvider';
import { showErrorToast, showToast } from '@/components/ToastHost';
import { ROLE_LABELS } from '@/features/accounts/roles';

import { useResendInvitation, useRevokeInvitation, type Invitation } from '../adminQueries';
import { useOffices, useTeams } from '../groups';

function showFailure(error: Error) {
  showErrorToast(error, { not_found: 'This invitation was already accepted or revoked.' });
}

type InvitationSheetProps = { invitation: Invitation | null; onClose: () => void };

export function InvitationSheet({ invitation, onClose }: InvitationSheetProps) {
  const resendInvitation = useResendInvitation();
  const revokeInvitation = useRevokeInvitation();
  const confirm = useConfirm();
  const office = useOffices().data?.find(({ id }) => id === invitation?.officeId);
  const team = useTeams().data?.find(({ id }) => id === invitation?.teamId);
  if (!invitation) {
    return null;
  }
  const { id, email, role } = invitation;

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: 'Revoke this invitation?',
      message: `${email} will no longer be invited. You can invite them again later.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      revokeInvitation.mutate(id, {
        onSuccess: () => showToast({ type: 'success', message: 'Invitation revoked' }),
        onError: showFailure,
      });
    }
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title="Invitation"
      subtitle={`${email}\n${[ROLE_LABELS[role], team?.name, office?.name].filter(Boolean).join(' · ')}`}
      actions={[
        {
          label: 'Resend invitation',
          icon: 'send',
          requiresConnection: true,
          onPress: () =>
            resendInvitation.mutate(id, {
              onSuccess: () => showToast({ type: 'success', message: 'Invitation sent again' }),
              onError: showFailure,
            }),
        },
        {
          label: 'Revoke invitation',
          icon: 'x-circle',
          isDestructive: true,
          requiresConnection: true,
          onPress: () => void confirmRevocation(),
        },
      ]}
    />
  );
}
