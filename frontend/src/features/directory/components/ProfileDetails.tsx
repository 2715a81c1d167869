import { router } from 'expo-router';

import { isStaffOrAdmin, useCurrentProfile, type Profile } from '@/api/session';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { openExternalUrl } from '@/components/externalLinks';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { ROLE_LABELS } from '@/features/accounts/roles';
import { formatClockTime } from '@/lib/dates';

import { getEmailUrl, getPhoneUrl } from '../people';
import { RecordLink } from './RecordLink';

function ContactButtons({ profile: { id, phone, email } }: { profile: Profile }) {
  return (
    <Column gap="sm">
      <Button
        label="Message"
        icon="message-circle"
        onPress={() => router.push(`/conversations/with/${id}`)}
      />
      <Row gap="sm">
        {phone ? (
          <Button
            label="Call"
            icon="phone"
            variant="secondary"
            size="compact"
            flex
            onPress={() => openExternalUrl(getPhoneUrl(phone))}
          />
        ) : null}
        <Button
          label="Email"
          icon="mail"
          variant="secondary"
          size="compact"
          flex
          onPress={() => openExternalUrl(getEmailUrl(email))}
        />
      </Row>
    </Column>
  );
}

export function ProfileDetails({ profile }: { profile: Profile }) {
  const viewer = useCurrentProfile();
  const isOwn = viewer.id === profile.id;

  return (
    <>
      <Card variant="hero" gap="xl">
        <Column gap="md">
          <Row justify="center">
            <Avatar name={profile.name} photoUrl={profile.photoUrl} size="xl" />
          </Row>
          <Column gap="xxs">
            <Text variant="headline" role="heading" align="center">
              {profile.name}
            </Text>
            {profile.title ? (
              <Text variant="bodySmall" tone="neutral" align="center">
                {profile.title}
              </Text>
            ) : null}
          </Column>
          <Row gap="sm" justify="center" wrap>
            <Badge label={ROLE_LABELS[profile.role]} tone="primary" icon="key" />
            {!profile.active && <Badge label="Deactivated" tone="error" icon="slash" />}
          </Row>
        </Column>
        {isOwn && (
          <Button
            label="Edit profile"
            icon="edit-2"
            variant="secondary"
            onPress={() => router.push('/settings/profile')}
          />
        )}
        {!isOwn && profile.active && <ContactButtons profile={profile} />}
      </Card>
      <ListGroup>
        {profile.team ? <KeyValueRow label="Team" value={profile.team} /> : null}
        {profile.office ? <KeyValueRow label="Office" value={profile.office} /> : null}
        {profile.timeZone !== viewer.timeZone && (
          <KeyValueRow label="Local time" value={formatClockTime(new Date(), profile.timeZone)} />
        )}
        {profile.phone ? <KeyValueRow label="Phone" value={profile.phone} /> : null}
        <KeyValueRow label="Email" value={profile.email} />
      </ListGroup>
      {(isOwn || isStaffOrAdmin(viewer)) && <RecordLink profileId={profile.id} />}
    </>
  );
}
