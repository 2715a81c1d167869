import { router } from 'expo-router';

import { useIsOffline } from '@/api/useIsOffline';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';

import { useDeleteStream, useRemoveRecording, useRemoveTranscript } from '../adminQueries';
import type { Stream } from '../queries';
import { useConfirmedAction } from '../useConfirmedAction';

export function RemovalActions({ stream }: { stream: Stream }) {
  const removeRecording = useRemoveRecording(stream.id);
  const removeTranscript = useRemoveTranscript(stream.id);
  const deleteStream = useDeleteStream(stream.id);
  const runAction = useConfirmedAction();
  const isOffline = useIsOffline();

  const actions = [
    {
      isAvailable: stream.transcriptLineCount > 0,
      label: 'Remove transcript',
      icon: 'file-minus',
      mutation: removeTranscript,
      message: 'Search will no longer find what was said.',
      confirmLabel: 'Remove',
      successMessage: 'Transcript removed',
    },
    {
      isAvailable: stream.recordingUrl !== null,
      label: 'Remove recording',
      icon: 'video-off',
      mutation: removeRecording,
      message: 'The stream leaves the archive until you publish a recording again.',
      confirmLabel: 'Remove',
      successMessage: 'Recording removed',
    },
    {
      isAvailable: stream.status !== 'live',
      label: 'Delete stream',
      icon: 'trash-2',
      mutation: deleteStream,
      message: 'Its recording and transcript go with it. This can’t be undone.',
      confirmLabel: 'Delete',
      successMessage: 'Stream deleted',
      onSuccess: () => router.dismissTo('/admin/streams'),
    },
  ] as const;

  return (
    <ListGroup>
      {actions.map(
        ({ isAvailable, label, icon, mutation, ...options }) =>
          isAvailable && (
            <ListItem
              key={label}
              title={label}
              icon={icon}
              tone="error"
              hasChevron={false}
              disabled={isOffline || mutation.isPending}
              onPress={() =>
                void runAction(mutation, { title: `${label}?`, isDestructive: true, ...options })
              }
            />
          ),
      )}
    </ListGroup>
  );
}
