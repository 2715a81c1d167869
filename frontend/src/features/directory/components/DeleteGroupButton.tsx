import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { finishForm } from '@/components/finishForm';
import { Notice } from '@/components/Notice';

import { useDeleteGroup } from '../adminQueries';
import type { Team } from '../groups';

const IN_USE_MESSAGES = {
  office: 'People (deactivated ones too), invitations or spaces still belong to this office.',
  team: 'People (deactivated ones too), invitations or courses still refer to this team.',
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

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${group.name}?`,
      message: `Only an empty ${kind} can be deleted.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirm();
      deleteGroup.mutate(group.id, { onSuccess: () => finishForm(`${group.name} deleted`) });
    }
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
