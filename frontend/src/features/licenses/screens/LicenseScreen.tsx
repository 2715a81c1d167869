import { router, useLocalSearchParams } from 'expo-router';

import { isAdmin, isStaffOrAdmin, useCurrentProfile } from '@/api/session';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { finishForm } from '@/components/finishForm';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { showErrorToast, showToast } from '@/components/ToastHost';

import { LicenseDetails } from '../components/LicenseDetails';
import { LICENSE_ERROR_MESSAGES } from '../labels';
import { useLicense, useRemoveLicense, useToggleVerification, type License } from '../queries';

function RemoveButton({ license }: { license: License }) {
  const confirm = useConfirm();
  const removeLicense = useRemoveLicense();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove your ${license.title}?`,
      message: 'Its reminders stop. If you renewed it, edit it instead.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeLicense.mutate(license.id, {
        onSuccess: () => finishForm('Removed'),
        onError: (error) => showErrorToast(error),
      });
    }
  }

  return (
    <IconButton
      icon="trash-2"
      accessibilityLabel="Remove"
      isLoading={removeLicense.isPending}
      onPress={() => void confirmRemoval()}
    />
  );
}

function VerificationButton({ license }: { license: License }) {
  const toggleVerification = useToggleVerification();
  return (
    <Button
      label={license.verifiedAt ? 'Clear verification' : 'Mark as verified'}
      icon={license.verifiedAt ? 'x' : 'check'}
      variant={license.verifiedAt ? 'secondary' : 'primary'}
      isLoading={toggleVerification.isPending}
      requiresConnection
      onPress={() =>
        toggleVerification.mutate(license, {
          onSuccess: ({ verifiedAt }) =>
            showToast({
              type: 'success',
              message: verifiedAt ? 'Marked as verified' : 'Verification cleared',
            }),
          onError: (error) => showErrorToast(error, LICENSE_ERROR_MESSAGES),
        })
      }
    />
  );
}

export function LicenseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useCurrentProfile();
  const query = useLicense(id);
  const license = query.data;
  const isOwn = license?.profile.id === profile.id;
  const canVerify = isOwn ? isAdmin(profile) : isStaffOrAdmin(profile);

  return (
    <QueryScreen
      title={license?.title ?? 'License'}
      subtitle={license?.profile.name}
      query={query}
      actions={isOwn && <RemoveButton license={license} />}
      footer={
        license && (
          <>
            {canVerify && <VerificationButton license={license} />}
            {isOwn && (
              <Button
                label="Edit or renew"
                icon="edit-2"
                variant={canVerify ? 'secondary' : 'primary'}
                onPress={() => router.push(`/licenses/${id}/edit`)}
              />
            )}
          </>
        )
      }
    >
      {(loadedLicense) => <LicenseDetails license={loadedLicense} />}
    </QueryScreen>
  );
}
