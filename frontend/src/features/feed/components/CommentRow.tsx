import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentProfile } from '@/api/session';
import { ActionSheet } from '@/components/ActionSheet';
import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/Column';
import { useConfirm } from '@/components/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { LinkedText } from '@/components/LinkedText';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/lib/dates';
import { sizes, spacing } from '@/theme/tokens';

import { useDeleteComment, type Comment } from '../comments';
import { canManage } from '../permissions';
import { CommentEditor } from './CommentEditor';

export function CommentRow({ comment, canModerate }: { comment: Comment; canModerate: boolean }) {
  const canEdit = canManage(useCurrentProfile(), comment);
  const confirm = useConfirm();
  const deleteComment = useDeleteComment();
  const [openSheet, setOpenSheet] = useState<'actions' | 'editor' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: 'Remove this comment?',
      message: 'It disappears for everyone.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteComment.mutate(comment);
    }
  }

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Avatar name={comment.author.name} photoUrl={comment.author.photoUrl} size="sm" />
      <Column flex gap="xxs">
        <Text variant="label">
          {comment.author.name}
          <Text variant="caption" tone="muted">
            {` · ${formatRelativeTime(comment.createdAt)}${comment.editedAt ? ' · Edited' : ''}`}
          </Text>
        </Text>
        <LinkedText text={comment.body} variant="bodySmall" tone="neutral" selectable />
      </Column>
      {(canEdit || canModerate) && (
        <Column style={styles.menu}>
          <IconButton
            icon="more-horizontal"
            variant="plain"
            tone="muted"
            accessibilityLabel={`Actions for ${comment.author.name}’s comment`}
            isLoading={deleteComment.isPending}
            onPress={() => setOpenSheet('actions')}
          />
          <ActionSheet
            title="Comment"
            isOpen={openSheet === 'actions'}
            onClose={closeSheet}
            actions={[
              canEdit && {
                label: 'Edit comment',
                icon: 'edit-2',
                requiresConnection: true,
                onPress: () => setOpenSheet('editor'),
              },
              {
                label: 'Remove comment',
                icon: 'trash-2',
                isDestructive: true,
                requiresConnection: true,
                onPress: () => void confirmRemoval(),
              },
            ]}
          />
          <Sheet title="Edit comment" isOpen={openSheet === 'editor'} onClose={closeSheet}>
            <CommentEditor comment={comment} onSaved={closeSheet} />
          </Sheet>
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md },
  menu: { margin: -spacing.md, marginTop: -spacing.sm },
});
