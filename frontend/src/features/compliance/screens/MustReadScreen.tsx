import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { ExportButton } from '@/components/ExportButton';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { showReminderToast } from '@/components/reminderToast';
import { SegmentedControl } from '@/components/SegmentedControl';
import { showErrorToast } from '@/components/ToastHost';
import { formatDateTime } from '@/lib/dates';
import { formatPeopleCount } from '@/lib/text';

import { GroupBreakdown, MustReadOverview } from '../components/MustReadOverview';
import { describeGroups } from '../labels';
import { useMustReadReport, useReaders, useRemindReaders, type GroupFilter } from '../queries';
import { countReaders } from '../readerCounts';

function ReaderRow({ profile, confirmedAt, revision }: Schemas['MustReadReader']) {
  return (
    <ListItem
      title={profile.name}
      subtitle={
        confirmedAt
          ? `${formatDateTime(confirmedAt, profile.timeZone)} · revision ${revision}`
          : describeGroups(profile)
      }
      leading={<Avatar name={profile.name} photoUrl={profile.photoUrl} />}
      onPress={() => router.push(`/records/${profile.id}`)}
    />
  );
}

function RemindButton({ id, filter, count }: { id: string; filter: GroupFilter; count: number }) {
  const confirm = useConfirm();
  const remindReaders = useRemindReaders(id);
  const label = `Remind ${formatPeopleCount(count)}`;

  async function confirmReminders() {
    const message = 'They are notified to read and confirm it, at most once a day.';
    if (await confirm({ title: `${label}?`, message, confirmLabel: 'Remind' })) {
      remindReaders.mutate(filter, {
        onSuccess: ({ readerCount }) => showReminderToast(readerCount),
        onError: (error) => showErrorToast(error),
      });
    }
  }

  return (
    <Button
      label={label}
      icon="bell"
      isLoading={remindReaders.isPending}
      requiresConnection
      onPress={() => void confirmReminders()}
    />
  );
}

export function MustReadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [status, setStatus] = useState('outstanding');
  const [filter, setFilter] = useState<GroupFilter>({});
  const isConfirmed = status === 'confirmed';
  const { data: report, error: reportLoadError, refetch: refetchReport } = useMustReadReport(id);
  const readers = useReaders(id, { ...filter, isConfirmed });
  const outstandingCount = countReaders(report?.groups ?? [], filter, false);
  const confirmedCount = countReaders(report?.groups ?? [], filter, true);

  return (
    <ListScreen
      title="Must-read"
      actions={
        <ExportButton
          path={`/must-reads/${id}/export`}
          query={filter}
          fileName="Confirmations.csv"
        />
      }
      header={
        report && (
          <>
            <MustReadOverview report={report} />
            <SegmentedControl
              accessibilityLabel="Status"
              options={[
                { value: 'outstanding', label: `Outstanding ${outstandingCount}` },
                { value: 'confirmed', label: `Confirmed ${confirmedCount}` },
              ]}
              value={status}
              onChange={setStatus}
            />
            <GroupBreakdown
              report={report}
              isConfirmed={isConfirmed}
              filter={filter}
              onChange={setFilter}
            />
          </>
        )
      }
      footer={
        report?.isActive &&
        !isConfirmed &&
        outstandingCount > 0 && <RemindButton id={id} filter={filter} count={outstandingCount} />
      }
      list={{
        ...readers,
        error: readers.error ?? reportLoadError,
        refetch: () => Promise.all([readers.refetch(), refetchReport()]),
      }}
      keyExtractor={({ profile }) => profile.id}
      isGrouped
      renderItem={(reader) => <ReaderRow {...reader} />}
      empty={
        isConfirmed
          ? { icon: 'clock', title: 'Nobody has confirmed yet' }
          : { icon: 'check-circle', tone: 'success', title: 'Everyone has confirmed' }
      }
    />
  );
}
