import { router } from 'expo-router';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { finishForm } from '@/components/finishForm';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { StatTile } from '@/components/StatTile';
import { TextLink } from '@/components/TextLink';
import { formatPeopleCount } from '@/lib/text';
import type { LocalFile } from '@/services/types';

import { useImportRoster, type RosterReport } from '../adminQueries';
import { listRosterRows } from '../rosterRows';

// A wrong column can name thousands of offices. The next ones show as these are added.
const MAX_LISTED_OFFICE_COUNT = 5;

function MissingOffices({ names }: { names: readonly string[] }) {
  return (
    <ListGroup title="Offices to add first">
      {names.slice(0, MAX_LISTED_OFFICE_COUNT).map((name) => (
        <ListItem
          key={name}
          icon="plus"
          title={`Add ${name}`}
          subtitle="Choose its time zone"
          onPress={() => router.push({ pathname: '/admin/offices/new', params: { name } })}
        />
      ))}
    </ListGroup>
  );
}

function RosterSummary({ report }: { report: RosterReport }) {
  const { invitees, invalidRows, newTeams, missingOffices, ignoredColumns } = report;
  const adminCount = invitees.filter(({ role }) => role === 'admin').length;
  const notes = [
    newTeams.length > 0 && `New teams: ${newTeams.join(', ')}`,
    ignoredColumns.length > 0 && `Columns not imported: ${ignoredColumns.join(', ')}`,
  ].filter(Boolean);

  return (
    <>
      <Row gap="md" align="stretch">
        <StatTile label="Ready" value={invitees.length.toLocaleString()} />
        <StatTile label="Need fixing" value={invalidRows.length.toLocaleString()} />
      </Row>
      {adminCount > 0 && (
        <Notice
          tone="warning"
          icon="key"
          message={`${formatPeopleCount(adminCount)} will get admin access.`}
        />
      )}
      {notes.length > 0 && <Notice message={notes.join('\n')} />}
      <MissingOffices names={missingOffices} />
    </>
  );
}

type RosterPreviewProps = { file: LocalFile; report: RosterReport; onChooseFile: () => void };

export function RosterPreview({ file, report, onChooseFile }: RosterPreviewProps) {
  const importRoster = useImportRoster();
  const confirm = useConfirm();
  const inviteeCount = report.invitees.length;

  async function confirmImport() {
    const isConfirmed = await confirm({
      title: `Invite ${formatPeopleCount(inviteeCount)}?`,
      message:
        report.invalidRows.length > 0
          ? 'Rows that need fixing are left out. Import the corrected file later: no one is invited twice.'
          : 'Each one gets an email with the steps to join.',
      confirmLabel: 'Send invitations',
    });
    if (isConfirmed) {
      importRoster.mutate(file, {
        onSuccess: ({ invitees }) =>
          finishForm(
            invitees.length > 0
              ? `Invited ${formatPeopleCount(invitees.length)}`
              : 'Everyone was already invited',
          ),
      });
    }
  }

  return (
    <ListScreen
      title="Check the roster"
      subtitle={file.fileName}
      actions={<TextLink label="Change file" onPress={onChooseFile} />}
      header={<RosterSummary report={report} />}
      list={{ items: listRosterRows(report) }}
      isGrouped
      getSectionTitle={(row) => row.section}
      empty={{ icon: 'file-text', title: 'No people in this file' }}
      renderItem={({ icon, tone, title, subtitle }) => (
        <ListItem icon={icon} tone={tone} title={title} subtitle={subtitle} subtitleLineCount={0} />
      )}
      footer={
        <>
          {importRoster.error && (
            <Notice tone="error" message={getErrorMessage(importRoster.error)} />
          )}
          <Button
            label={
              inviteeCount > 0 ? `Invite ${formatPeopleCount(inviteeCount)}` : 'No one to invite'
            }
            disabled={inviteeCount === 0}
            isLoading={importRoster.isPending}
            requiresConnection
            onPress={() => void confirmImport()}
          />
        </>
      }
    />
  );
}
