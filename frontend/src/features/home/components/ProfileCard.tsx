import { router } from 'expo-router';

import type { Profile } from '@/api/session';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { ROLE_LABELS } from '@/features/accounts/roles';

export function ProfileCard({ profile }: { profile: Profile }) {
  return (
    <Card
      variant="hero"
      accessibilityLabel={`${profile.name}, edit profile`}
      onPress={() => router.push('/settings/profile')}
    >
      <Row gap="lg">
        <Avatar name={profile.name} photoUrl={profile.photoUrl} size="lg" />
        <Column flex gap="xxs">
          <Text variant="heading" numberOfLines={2}>
            {profile.name}
          </Text>
          <Text variant="caption" tone="neutral" numberOfLines={2}>
            {profile.title || profile.email}
          </Text>
        </Column>
        <Icon name="edit-2" tone="primary" />
      </Row>
      <Row gap="sm" wrap>
        <Badge label={ROLE_LABELS[profile.role]} tone="primary" icon="key" />
        {profile.office ? <Badge label={profile.office} icon="map-pin" /> : null}
        {profile.team ? <Badge label={profile.team} icon="users" /> : null}
      </Row>
    </Card>
  );
}
