import { useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList, type PagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';
import { COMPLIANCE_QUERY_KEY } from '@/features/confirmations/queries';

type RecordEntry = Schemas['RecordedCourse'] | Schemas['RecordedConfirmation'];

export function isCourse(entry: RecordEntry): entry is Schemas['RecordedCourse'] {
  return 'courseTitle' in entry;
}

/** `entries` pages through the courses and then through the confirmations. */
export function useRecord(id: string) {
  const queryKey = [...COMPLIANCE_QUERY_KEY, 'record', id];
  const path = { id };
  const holder = useQuery({
    queryKey,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/records/{id}', { params: { path }, signal })),
  });
  const courses = usePagedList({
    queryKey: [...queryKey, 'courses'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/records/{id}/courses', { params: { path, query: { cursor } }, signal }),
      ),
  });
  const confirmations = usePagedList({
    queryKey: [...queryKey, 'confirmations'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/records/{id}/confirmations', { params: { path, query: { cursor } }, signal }),
      ),
  });
  const hasAllCourses = !courses.isPending && !courses.hasNextPage;
  const entries: PagedList<RecordEntry> = {
    ...(hasAllCourses ? confirmations : courses),
    items: hasAllCourses ? [...courses.items, ...confirmations.items] : courses.items,
    error: holder.error ?? courses.error ?? confirmations.error,
    refetch: () => Promise.all([holder.refetch(), courses.refetch(), confirmations.refetch()]),
  };
  return { holder: holder.data, entries };
}
