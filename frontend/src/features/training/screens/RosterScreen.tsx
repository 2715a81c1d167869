import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import type { EmptyStateProps } from '@/components/EmptyState';
import { ExportButton } from '@/components/ExportButton';
import { FilterChips } from '@/components/FilterChips';
import { ListScreen } from '@/components/ListScreen';
import { showReminderToast } from '@/components/reminderToast';
import { formatPeopleCount } from '@/lib/text';

import {
  useCourse,
  useRemindLearners,
  useRoster,
  useWithdrawAssignment,
  type Course,
} from '../adminQueries';
import { RosterRow } from '../components/RosterRow';
import { countRemindable, listFilterOptions, parseStatus } from '../rosterFilters';

type RosterEntry = Schemas['RosterEntry'];

const NO_MATCHES: EmptyStateProps = {
  icon: 'filter',
  tone: 'neutral',
  title: 'Nobody has this status',
  message: 'Choose All to see everyone who has the course.',
};

function getEmptyState(course: Course | undefined): EmptyStateProps {
  const emptyState = { icon: 'users', title: 'Not assigned to anyone yet' } as const;
  if (!course?.published) {
    return { ...emptyState, message: 'Publish the course, then assign it to people or teams.' };
  }
  return {
    ...emptyState,
    message: 'Assign it to people, teams or everyone.',
    action: { label: 'Assign', onPress: () => router.push(`/admin/courses/${course.id}/assign`) },
  };
}

export function RosterScreen() {
  const params = useLocalSearchParams<{ id: string; status?: string }>();
  const { id } = params;
  const [status, setStatus] = useState(parseStatus(params.status));
  const [selectedEntry, setSelectedEntry] = useState<RosterEntry>();
  const { data: course, refetch: refetchCourse } = useCourse(id);
  const roster = useRoster(id, status);
  const remindLearners = useRemindLearners(id);
  const withdrawAssignment = useWithdrawAssignment();
  const confirm = useConfirm();
  const remindableCount = course?.published ? countRemindable(course.counts, status) : 0;
  const remindLabel = `Remind ${formatPeopleCount(remindableCount)}`;

  function sendReminders(request: Schemas['RemindLearnersRequest']) {
    remindLearners.mutate(request, {
      onSuccess: ({ learnerCount }) => showReminderToast(learnerCount),
    });
  }

  async function confirmReminders() {
    const message = 'They get a notification. Anyone already reminded today is skipped.';
    if (await confirm({ title: `${remindLabel}?`, message, confirmLabel: 'Remind' })) {
      sendReminders({ status });
    }
  }

  async function confirmWithdrawal(entry: RosterEntry) {
    const isConfirmed = await confirm({
      title: `Withdraw from ${entry.user.name}?`,
      message: 'They won’t need to finish it. If it’s assigned again, they start over.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawAssignment.mutate(entry.id);
    }
  }

  function openEntry(entry: RosterEntry) {
    if (entry.status === 'completed') {
      router.push(`/assignments/${entry.id}`);
    } else {
      setSelectedEntry(entry);
    }
  }

  return (
    <>
      <ListScreen
        title="Roster"
        subtitle={course?.title}
        actions={
          <ExportButton
            path={`/courses/${id}/assignments/export`}
            query={{ status }}
            fileName="Course roster.csv"
          />
        }
        toolbar={
          <FilterChips
            options={listFilterOptions(course?.counts)}
            value={status ?? 'all'}
            onChange={(value) => setStatus(parseStatus(value))}
          />
        }
        footer={
          remindableCount > 0 && (
            <Button
              label={remindLabel}
              icon="bell"
              isLoading={remindLearners.isPending}
              requiresConnection
              onPress={() => void confirmReminders()}
            />
          )
        }
        list={roster}
        onRefresh={() => Promise.all([roster.refetch(), refetchCourse()])}
        isGrouped
        renderItem={(entry) => {
          const canOpen = entry.status === 'completed' || course?.published;
          return <RosterRow entry={entry} onPress={canOpen ? () => openEntry(entry) : undefined} />;
        }}
        empty={status ? NO_MATCHES : getEmptyState(course)}
      />
      {selectedEntry && (
        <ActionSheet
          isOpen
          title={selectedEntry.user.name}
          subtitle={selectedEntry.courseTitle}
          onClose={() => setSelectedEntry(undefined)}
          actions={[
            {
              label: 'View progress',
              icon: 'bar-chart-2',
              onPress: () => router.push(`/assignments/${selectedEntry.id}`),
            },
            {
              label: 'Remind',
              icon: 'bell',
              requiresConnection: true,
              onPress: () => sendReminders({ assignmentId: selectedEntry.id }),
            },
            {
              label: 'Extend due date',
              icon: 'calendar',
              onPress: () => router.push(`/admin/assignments/${selectedEntry.id}`),
            },
            {
              label: 'Withdraw course',
              icon: 'user-minus',
              isDestructive: true,
              requiresConnection: true,
              onPress: () => void confirmWithdrawal(selectedEntry),
            },
          ]}
        />
      )}
    </>
  );
}
