import Constants from 'expo-constants';
import { router } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Text } from '@/components/Text';
import { NotificationStatusRow } from '@/features/notifications/components/NotificationStatusRow';

import { useConfirmSignOut } from '../useConfirmSignOut';

export function SettingsScreen() {
  const profile = useCurrentProfile();
  const confirmSignOut = useConfirmSignOut();

  return (
    <ScrollScreen title="Settings" gap="lg">
      <ListGroup>
        <ListItem
          title={profile.name}
          subtitle="Edit your profile"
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
