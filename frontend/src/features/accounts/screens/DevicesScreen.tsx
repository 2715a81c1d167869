import { useIsOffline } from '@/api/useIsOffline';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { showErrorToast, showToast } from '@/components/ToastHost';
import { formatRelativeTime, formatShortDate } from '@/lib/dates';

import { useDeviceSessions, useSignOutDevices, type DeviceSession } from '../queries';

function describeSession({ isCurrent, createdAt, lastSeenAt }: DeviceSession): string {
  const signInText = `Signed in ${formatShortDate(createdAt)}`;
  return isCurrent ? signInText : `${signInText}\nLast used: ${formatRelativeTime(lastSeenAt)}`;
}

export function DevicesScreen() {
  const sessions = useDeviceSessions();
  const signOutDevices = useSignOutDevices();
  const confirm = useConfirm();
  const isOffline = useIsOffline();

  async function confirmSignOut(session: DeviceSession | null) {
    const isConfirmed = await confirm({
      title: `Sign out ${session?.deviceName ?? 'all other devices'}?`,
      message: 'Notifications there stop right away, and using Keyhall needs a new sign-in.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      signOutDevices.mutate(session?.id ?? null, {
        onSuccess: () => showToast({ type: 'success', message: 'Signed out' }),
        onError: (error) => showErrorToast(error),
      });
    }
  }

  return (
    <ListScreen
      title="Signed-in devices"
      subtitle="Sign out any you don’t recognize"
      list={sessions}
      isGrouped
      empty={{ icon: 'smartphone', title: 'No devices' }}
      renderItem={(session) => (
        <ListItem
          icon="smartphone"
          tone={session.isCurrent ? 'success' : 'neutral'}
          title={session.deviceName}
          subtitle={describeSession(session)}
          trailing={
            session.isCurrent ? (
              <Badge label="This device" tone="success" />
            ) : (
              <IconButton
                icon="log-out"
                tone="primary"
                accessibilityLabel={`Sign out ${session.deviceName}`}
                disabled={isOffline}
                onPress={() => void confirmSignOut(session)}
              />
            )
          }
        />
      )}
      footer={
        sessions.items.length > 1 && (
          <Button
            label="Sign out all other devices"
            variant="destructive"
            isLoading={signOutDevices.isPending}
            requiresConnection
            onPress={() => void confirmSignOut(null)}
          />
        )
      }
    />
  );
}
