import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { finishForm } from '@/components/finishForm';
import { Notice } from '@/components/Notice';
import { formatPeopleCount } from '@/lib/text';

import { useDeleteGroup, usePeopleCounts } from '../adminQueries';
import type { Team } from '../groups';

const IN_USE_MESSAGES = {
  office: 'Deactivated people, invitations or spaces still belong to this office.',
  team: 'Deactivated people or invitations still belong to this team.',
};

type DeleteGroupButtonProps = {
  kind: 'office' | 'team';
  group: Team;
  /** Discards the form's edits, which would otherwise hold the screen open. */
  onConfirm: () => void;
};

export function DeleteGroupButton({ kind, group, onConfirm }: DeleteGroupButtonProps) {
  const deleteGroup = useDeleteGroup(kind);
  const confirm = useConfirm();
  const counts = usePeopleCounts().data;
  const countsById = kind === 'office' ? counts?.countsByOfficeId : counts?.countsByTeamId;
  const memberCount = countsById?.[group.id] ?? 0;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${group.name}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm();
      deleteGroup.mutate(group.id, { onSuccess: () => finishForm(`${group.name} deleted`) });
    }
  }

  if (memberCount > 0) {
    return (
      <Notice
        icon="users"
        message={`This ${kind} has ${formatPeopleCount(memberCount)}. It can be deleted once it is empty.`}
      />
    );
  }
  return (
    <>
      <Button
        label={`Delete ${kind}`}
        icon="trash-2"
        variant="destructive"
        size="compact"
        isLoading={deleteGroup.isPending}
        requiresConnection
        onPress={() => void confirmDeletion()}
      />
      {deleteGroup.error && (
        <Notice
          tone="error"
          message={getErrorMessage(deleteGroup.error, { group_in_use: IN_USE_MESSAGES[kind] })}
        />
      )}
    </>
  );
}
