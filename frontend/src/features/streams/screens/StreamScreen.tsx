import { router, useLocalSearchParams } from 'expo-router';

import { useShareFile } from '@/api/files';
import { isAdmin, useCurrentProfile } from '@/api/session';
import { Button } from '@/components/Button';
import { isUnavailableError } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { showErrorToast } from '@/components/ToastHost';

import { RecordingView } from '../components/RecordingView';
import { StreamDetails } from '../components/StreamDetails';
import { StreamStage } from '../components/StreamStage';
import { useStream } from '../queries';
import { parseStartSecond } from '../transcript';

function CalendarButton({ streamId }: { streamId: string }) {
  const shareFile = useShareFile();
  const file = {
    path: `/streams/${streamId}/calendar`,
    fileName: 'stream.ics',
    mimeType: 'text/calendar',
  };
  return (
    <Button
      label="Add to calendar"
      icon="calendar"
      variant="secondary"
      isLoading={shareFile.isPending}
      requiresConnection
      onPress={() => shareFile.mutate(file, { onError: (error) => showErrorToast(error) })}
    />
  );
}

export function StreamScreen() {
  const {
    id,
    at,
    query = '',
  } = useLocalSearchParams<{ id: string; at?: string; query?: string }>();
  const streamQuery = useStream(id);
  const actions = isAdmin(useCurrentProfile()) && (
    <IconButton
      icon="settings"
      accessibilityLabel="Manage stream"
      onPress={() => router.push(`/admin/streams/${id}`)}
    />
  );

  if (streamQuery.data?.recordingUrl && !isUnavailableError(streamQuery.error)) {
    return (
      <RecordingView
        stream={streamQuery.data}
        startSecond={parseStartSecond(at)}
        initialSearchText={query}
        actions={actions}
      />
    );
  }
  return (
    <QueryScreen title="Stream" actions={actions} query={streamQuery} gap="lg">
      {(stream) => (
        <>
          <StreamStage stream={stream} onReload={streamQuery.refetch} />
          <StreamDetails stream={stream} />
          {stream.status === 'scheduled' && <CalendarButton streamId={id} />}
        </>
      )}
    </QueryScreen>
  );
}
