import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { ApiError } from '@/api/errors';
import { createUploadFetch } from '@/api/files';
import type { Schemas } from '@/api/types';
import type { PickedFile } from '@/features/media/pickers';
import { useServices } from '@/services/ServicesContext';

import { getStreamQueryKey, STREAMS_QUERY_KEY, type Stream } from './queries';

const MAX_TRANSCRIPT_FILE_BYTES = 5 * 1024 * 1024;

/** Refetches after a failure too: a conflict means that another admin acted first. */
function useStreamMutation<Variables = void>(mutationFn: (input: Variables) => Promise<Stream>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (stream) => queryClient.setQueryData(getStreamQueryKey(stream.id), stream),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: STREAMS_QUERY_KEY }),
  });
}

function getPathOptions(id: string) {
  return { params: { path: { id } } };
}

export function useCreateStream() {
  return useStreamMutation((body: Schemas['CreateStreamRequest']) =>
    unwrapResponse(api.POST('/streams', { body })),
  );
}

export function useUpdateStream(id: string) {
  return useStreamMutation((body: Schemas['UpdateStreamRequest']) =>
    unwrapResponse(api.PATCH('/streams/{id}', { ...getPathOptions(id), body })),
  );
}

export function useStartStream(id: string) {
  return useStreamMutation(() =>
    unwrapResponse(api.POST('/streams/{id}/start', getPathOptions(id))),
  );
}

export function useEndStream(id: string) {
  return useStreamMutation(() => unwrapResponse(api.POST('/streams/{id}/end', getPathOptions(id))));
}

export function usePublishRecording(id: string) {
  return useStreamMutation((body: Schemas['PublishRecordingRequest']) =>
    unwrapResponse(api.PUT('/streams/{id}/recording', { ...getPathOptions(id), body })),
  );
}

export function useRemoveRecording(id: string) {
  return useStreamMutation(() =>
    unwrapResponse(api.DELETE('/streams/{id}/recording', getPathOptions(id))),
  );
}

export function useSaveTranscript(id: string) {
  const { fileUploader } = useServices();
  return useStreamMutation(async (source: string | PickedFile) => {
    if (typeof source === 'string') {
      const body = { text: source };
      return unwrapResponse(api.PUT('/streams/{id}/transcript', { ...getPathOptions(id), body }));
    }
    if ((source.byteCount ?? 0) > MAX_TRANSCRIPT_FILE_BYTES) {
      throw new ApiError('payload_too_large');
    }
    const fetch = createUploadFetch(fileUploader, { file: source });
    return unwrapResponse(api.POST('/streams/{id}/transcript', { ...getPathOptions(id), fetch }));
  });
}

export function useRemoveTranscript(id: string) {
  return useStreamMutation(() =>
    unwrapResponse(api.DELETE('/streams/{id}/transcript', getPathOptions(id))),
  );
}

export function useDeleteStream(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/streams/{id}', getPathOptions(id))),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: STREAMS_QUERY_KEY }),
  });
}
