import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import { PERSISTED_QUERY } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { useRefetchOnFocus } from '@/api/useRefetchOnFocus';
import { COMPLIANCE_QUERY_KEY } from '@/features/confirmations/queries';

export type Assignment = Schemas['Assignment'];
export type LearnerModule = Schemas['LearnerModule'];
export type ProgressReport = Schemas['ProgressRequest'];

export const TRAINING_QUERY_KEY = ['training'] as const;
const OVERVIEW_QUERY_KEY = [...TRAINING_QUERY_KEY, 'overview'] as const;

function getAssignmentQueryKey(id: string) {
  return [...TRAINING_QUERY_KEY, 'assignment', id] as const;
}

export function useAssignments() {
  useRefetchOnFocus(OVERVIEW_QUERY_KEY);
  return usePagedList({
    queryKey: [...OVERVIEW_QUERY_KEY, 'list'],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/assignments', { params: { query: { cursor } }, signal })),
    isPersisted: true,
  });
}

export function useTrainingSummary() {
  return useQuery({
    queryKey: [...OVERVIEW_QUERY_KEY, 'summary'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/training-summary', { signal })),
    ...PERSISTED_QUERY,
  });
}

/** The user's open assignment of the course, or else the latest completed one, or null. */
export function useCourseAssignment(courseId: string) {
  return useQuery({
    queryKey: [...TRAINING_QUERY_KEY, 'course-assignment', courseId],
    queryFn: async ({ signal }) => {
      const params = { query: { courseId, limit: 1 } };
      const page = await unwrapResponse(api.GET('/assignments', { params, signal }));
      return page.items[0] ?? null;
    },
    gcTime: 0,
  });
}

export function useAssignment(id: string) {
  return useQuery({
    queryKey: getAssignmentQueryKey(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/assignments/{id}', { params: { path: { id } }, signal })),
    ...PERSISTED_QUERY,
  });
}

export function useAttempts(id: string) {
  return usePagedList({
    queryKey: [...TRAINING_QUERY_KEY, 'attempts', id],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/assignments/{id}/attempts', {
          params: { path: { id }, query: { cursor } },
          signal,
        }),
      ),
  });
}

export function useQuiz(id: string, moduleId: string) {
  return useQuery({
    queryKey: [...TRAINING_QUERY_KEY, 'quiz', id, moduleId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/assignments/{id}/quizzes/{module_id}', {
          params: { path: { id, module_id: moduleId } },
          signal,
        }),
      ),
    // A background refetch must not swap the questions of an attempt in progress.
    staleTime: 'static',
    gcTime: 0,
  });
}

export async function sendProgress(queryClient: QueryClient, body: ProgressReport) {
  const result = await unwrapResponse(api.PUT('/progress', { body }));
  const { assignment } = result;
  const queryKey = getAssignmentQueryKey(assignment.id);
  const previous = queryClient.getQueryData<Assignment>(queryKey);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, assignment);
  if (
    previous?.doneModuleCount !== assignment.doneModuleCount ||
    previous.status !== assignment.status
  ) {
    void queryClient.invalidateQueries({ queryKey: OVERVIEW_QUERY_KEY });
    // A report stored offline can arrive while Today or a record is already on screen.
    void queryClient.invalidateQueries({ queryKey: COMPLIANCE_QUERY_KEY });
  }
  return result;
}

export function useSubmitQuiz() {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: (report: ProgressReport) => sendProgress(queryClient, report) });
}
