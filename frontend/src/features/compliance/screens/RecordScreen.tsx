import { router, useLocalSearchParams } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { LicenseRow, MissingLicenseRow } from '@/features/licenses/components/LicenseRow';

import { RecordExportMenu } from '../components/RecordExportMenu';
import { ConfirmationRow, CourseRow } from '../components/RecordRows';
import { describeGroups } from '../labels';
import { isCourse, useRecord } from '../useRecord';

function RecordHeader({ holder, isOwn }: { holder: Schemas['LicenseHolder']; isOwn: boolean }) {
  const { profile, licenses, missingKinds } = holder;
  return (
    <>
      <Card variant="hero" isPadded={false}>
        <ListItem
          title={profile.name}
          subtitle={[profile.title, describeGroups(profile)].filter(Boolean).join('\n')}
          subtitleLineCount={0}
          leading={<Avatar name={profile.name} photoUrl={profile.photoUrl} size="lg" />}
          trailing={!profile.active && <Badge label="Deactivated" />}
        />
      </Card>
      <ListGroup title="Licenses and insurance">
        {licenses.map((license) => (
          <LicenseRow key={license.id} license={license} />
        ))}
        {missingKinds.map((kind) => (
          <MissingLicenseRow key={kind} kind={kind} canAdd={isOwn} />
        ))}
        {!isOwn && profile.active && (
          <ListItem
            title={`Message ${profile.name}`}
            subtitle="Only they can add or renew an entry"
            icon="message-circle"
            onPress={() => router.push(`/conversations/with/${profile.id}`)}
          />
        )}
      </ListGroup>
    </>
  );
}

/** The `profileId` "me" stands for the signed-in person. */
export function RecordScreen() {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const reader = useCurrentProfile();
  const id = profileId === 'me' ? reader.id : profileId;
  const isOwn = id === reader.id;
  const { holder, entries } = useRecord(id);
  const { timeZone } = holder?.profile ?? reader;

  return (
    <ListScreen
      title={isOwn ? 'My record' : 'Record'}
      actions={holder && <RecordExportMenu id={id} name={holder.profile.name} />}
      header={holder && <RecordHeader holder={holder} isOwn={isOwn} />}
      list={entries}
      isGrouped
      getSectionTitle={(entry) => (isCourse(entry) ? 'Courses' : 'Confirmations')}
      renderItem={(entry) =>
        isCourse(entry) ? (
          <CourseRow course={entry} timeZone={timeZone} />
        ) : (
          <ConfirmationRow confirmation={entry} timeZone={timeZone} />
        )
      }
      empty={{
        icon: 'clipboard',
        title: 'No courses or confirmations yet',
        message: 'Assigned courses and confirmed must-reads are recorded here.',
      }}
    />
  );
}
