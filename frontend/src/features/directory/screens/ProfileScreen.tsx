import { router, useLocalSearchParams } from 'expo-router';

import { isAdmin, useCurrentProfile } from '@/api/session';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';

import { ProfileDetails } from '../components/ProfileDetails';
import { useProfile } from '../queries';

export function ProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profileQuery = useProfile(id);
  const viewer = useCurrentProfile();

  return (
    <QueryScreen
      title="Profile"
      query={profileQuery}
      actions={
        isAdmin(viewer) && (
          <IconButton
            icon="sliders"
            accessibilityLabel="Manage user"
            onPress={() => router.push(`/admin/users/${id}`)}
          />
        )
      }
    >
      {(profile) => <ProfileDetails profile={profile} />}
    </QueryScreen>
  );
}
