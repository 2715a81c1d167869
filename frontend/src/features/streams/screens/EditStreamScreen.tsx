import { useLocalSearchParams } from 'expo-router';

import { finishForm } from '@/components/finishForm';
import { QueryFormLoader } from '@/components/QueryFormLoader';

import { useUpdateStream } from '../adminQueries';
import { StreamForm } from '../components/StreamForm';
import { useStream, type Stream } from '../queries';
import type { StreamValues } from '../streamForm';

export function EditStreamScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const streamQuery = useStream(id);
  const updateStream = useUpdateStream(id);

  function saveStream(stream: Stream, values: StreamValues) {
    const liveUrl = values.liveUrl === stream.liveUrl ? undefined : values.liveUrl;
    updateStream.mutate({ ...values, liveUrl }, { onSuccess: () => finishForm('Stream saved') });
  }

  return (
    <QueryFormLoader title="Edit stream" query={streamQuery}>
      {(stream) => (
        <StreamForm
          stream={stream}
          mutation={updateStream}
          onSubmit={(values) => saveStream(stream, values)}
        />
      )}
    </QueryFormLoader>
  );
}
