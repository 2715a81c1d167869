import { useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import { useSocketEvent } from '@/api/socket';
import type { Schemas } from '@/api/types';

export type Stream = Schemas['Stream'];
export type StreamListItem = Schemas['StreamListItem'];
export type TranscriptLine = Schemas['TranscriptLine'];

declare module '@/api/socket' {
  interface SocketEvents {
    'stream:live': Schemas['StreamEvent'];
    'stream:ended': Schemas['StreamEvent'];
  }
}

export const STREAMS_QUERY_KEY = ['streams'] as const;

export function getStreamQueryKey(id: string) {
  return [...STREAMS_QUERY_KEY, 'detail', id] as const;
}

function useStreamEvents() {
  const queryClient = useQueryClient();
  const refetchStreams = () => void queryClient.invalidateQueries({ queryKey: STREAMS_QUERY_KEY });
  useSocketEvent('stream:live', refetchStreams);
  useSocketEvent('stream:ended', refetchStreams);
}

export function useStreams(section: Schemas['StreamSection'], query = '') {
  return usePagedList({
    queryKey: [...STREAMS_QUERY_KEY, 'list', section, query],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/streams', { params: { query: { section, query, cursor } }, signal }),
      ),
    isPersisted: query === '',
    keepsPreviousItems: query !== '',
  });
}

/** The live stream, or null. It is not persisted: a stored one would be announced after its end. */
export function useCurrentStream() {
  useStreamEvents();
  return useQuery({
    queryKey: [...STREAMS_QUERY_KEY, 'current'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/streams/current', { signal })),
    select: ({ stream }) => stream,
  });
}

export function useStream(id: string) {
  useStreamEvents();
  return useQuery({
    queryKey: getStreamQueryKey(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/streams/{id}', { params: { path: { id } }, signal })),
  });
}

export function useTranscript(id: string) {
  return useQuery({
    queryKey: [...STREAMS_QUERY_KEY, 'transcript', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/streams/{id}/transcript', { params: { path: { id } }, signal })),
    select: ({ lines }) => lines,
  });
}
