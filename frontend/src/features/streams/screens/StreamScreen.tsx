import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';

import { isAdmin, useCurrentProfile } from '@/api/session';
import { useAddToCalendar } from '@/api/useAddToCalendar';
import { Button } from '@/components/Button';
import { isUnavailableError } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { showErrorToast } from '@/components/ToastHost';

import { RecordingView } from '../components/RecordingView';
import { StreamDetails } from '../components/StreamDetails';
import { StreamStage } from '../components/StreamStage';
import { useStream, type Stream } from '../queries';
import { parseStartSecond } from '../transcript';

// A stream has no end time. The server's .ics file assumes the same length.
const CALENDAR_EVENT_HOURS = 1;

function CalendarButton({ stream }: { stream: Stream }) {
  const addEvent = useAddToCalendar();
  const request = {
    path: `/streams/${stream.id}/calendar`,
    fileName: 'stream.ics',
    event: {
      title: stream.title,
      start: stream.scheduledAt,
      end: dayjs(stream.scheduledAt).add(CALENDAR_EVENT_HOURS, 'hour').toISOString(),
      location: 'Keyhall',
      notes: stream.description,
    },
  };
  return (
    <Button
      label="Add to calendar"
      icon="calendar"
      variant="secondary"
      isLoading={addEvent.isPending}
      requiresConnection
      onPress={() => addEvent.mutate(request, { onError: (error) => showErrorToast(error) })}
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
          {stream.status === 'scheduled' && <CalendarButton stream={stream} />}
        </>
      )}
    </QueryScreen>
  );
}
