import Constants from 'expo-constants';
import { router } from 'expo-router';

import { signOut, useCurrentProfile } from '@/api/session';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { NotificationStatusRow } from '@/features/notifications/components/NotificationStatusRow';

export function SettingsScreen() {
  const profile = useCurrentProfile();
  const confirm = useConfirm();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out of Keyhall?',
      message: 'Anything saved on this phone, including unsent drafts, is removed.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ScrollScreen title="Settings" gap="lg">
      <ListGroup>
        <ListItem
          title={profile.name}
          subtitle="Edit your photo, name, title and phone"
          accessibilityLabel="Edit profile"
          leading={<Avatar name={profile.name} photoUrl={profile.photoUrl} size="lg" />}
          onPress={() => router.push('/settings/profile')}
        />
      </ListGroup>
      <ListGroup title="Notifications">
        <NotificationStatusRow />
      </ListGroup>
      <ListGroup title="Security">
        <ListItem
          icon="lock"
          title="Change password"
          onPress={() => router.push('/settings/password')}
        />
        <ListItem
          icon="smartphone"
          title="Signed-in devices"
          onPress={() => router.push('/settings/devices')}
        />
      </ListGroup>
      <Button
        label="Sign out"
        icon="log-out"
        variant="destructive"
        onPress={() => void confirmSignOut()}
      />
      <Text variant="caption" tone="muted" align="center">
        {`Signed in as ${profile.email}\nKeyhall ${Constants.expoConfig?.version ?? ''}`}
      </Text>
    </ScrollScreen>
  );
}
