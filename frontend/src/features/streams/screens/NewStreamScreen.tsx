import { router } from 'expo-router';
import { useState } from 'react';

import { createId } from '@/api/createId';
import { showToast } from '@/components/ToastHost';

import { useCreateStream } from '../adminQueries';
import { StreamForm } from '../components/StreamForm';

export function NewStreamScreen() {
  const [id] = useState(createId);
  const createStream = useCreateStream();

  function openStream() {
    showToast({ type: 'success', message: 'Stream scheduled' });
    router.replace(`/admin/streams/${id}`);
  }

  return (
    <StreamForm
      mutation={createStream}
      onSubmit={(values) => createStream.mutate({ id, ...values }, { onSuccess: openStream })}
    />
  );
}
