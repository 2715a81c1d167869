import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { usePagedList } from '@/api/paging';
import type { Schemas } from '@/api/types';
import { showErrorToast } from '@/components/ToastHost';

import { TRAINING_ERROR_MESSAGES } from './errorMessages';
import { TRAINING_QUERY_KEY } from './queries';

export type Course = Schemas['Course'];
export type AssignmentStatus = Schemas['RosterEntry']['status'];

export function showTrainingError(error: Error): void {
  showErrorToast(error, TRAINING_ERROR_MESSAGES);
}

/** Any admin write can change any training screen, the admin's own assignments included. */
function useTrainingMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
  onError?: (error: Error) => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TRAINING_QUERY_KEY }),
  });
}

export function useCourses(archived: boolean) {
  return usePagedList({
    queryKey: [...TRAINING_QUERY_KEY, 'courses', { archived }],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET('/courses', { params: { query: { cursor, archived } }, signal })),
    isPersisted: !archived,
  });
}

export function useCourse(id: string) {
  return useQuery({
    queryKey: [...TRAINING_QUERY_KEY, 'course', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/courses/{id}', { params: { path: { id } }, signal })),
  });
}

export function useCourseModule(id: string, moduleId: string) {
  const params = { path: { id, module_id: moduleId } };
  return useQuery({
    queryKey: [...TRAINING_QUERY_KEY, 'module', id, moduleId],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/courses/{id}/modules/{module_id}', { params, signal })),
    // A form must never start from cached questions.
    gcTime: 0,
  });
}

export function useRoster(id: string, status: AssignmentStatus | undefined) {
  return usePagedList({
    queryKey: [...TRAINING_QUERY_KEY, 'roster', id, status],
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET('/courses/{id}/assignments', {
          params: { path: { id }, query: { cursor, status } },
          signal,
        }),
      ),
  });
}

export function useCreateCourse() {
  return useTrainingMutation((body: Schemas['CreateCourseRequest']) =>
    unwrapResponse(api.POST('/courses', { body })),
  );
}

export function useUpdateCourse(id: string) {
  return useTrainingMutation((body: Schemas['UpdateCourseRequest']) =>
    unwrapResponse(api.PATCH('/courses/{id}', { params: { path: { id } }, body })),
  );
}

export function useMoveCourse() {
  return useTrainingMutation(
    ({ id, index }: { id: string; index: number }) =>
      unwrapResponse(
        api.PUT('/courses/{id}/position', { params: { path: { id } }, body: { index } }),
      ),
    showTrainingError,
  );
}

export function useSaveModule(id: string, moduleId: string) {
  const params = { path: { id, module_id: moduleId } };
  return useTrainingMutation((body: Schemas['SaveModuleRequest']) =>
    unwrapResponse(api.PUT('/courses/{id}/modules/{module_id}', { params, body })),
  );
}

export function useMoveModule(id: string) {
  return useTrainingMutation(
    ({ moduleId, index }: { moduleId: string; index: number }) =>
      unwrapResponse(
        api.PUT('/courses/{id}/modules/{module_id}/position', {
          params: { path: { id, module_id: moduleId } },
          body: { index },
        }),
      ),
    showTrainingError,
  );
}

export function useRemoveModule(id: string) {
  return useTrainingMutation(
    (moduleId: string) =>
      unwrapResponse(
        api.DELETE('/courses/{id}/modules/{module_id}', {
          params: { path: { id, module_id: moduleId } },
        }),
      ),
    showTrainingError,
  );
}

export function useAssignCourse(id: string) {
  return useTrainingMutation((body: Schemas['AssignCourseRequest']) =>
    unwrapResponse(api.POST('/courses/{id}/assignments', { params: { path: { id } }, body })),
  );
}

export function useRemoveAudience(id: string) {
  return useTrainingMutation(
    (query: { teamId?: string }) =>
      unwrapResponse(api.DELETE('/courses/{id}/audience', { params: { path: { id }, query } })),
    showTrainingError,
  );
}

export function useRemindLearners(id: string) {
  return useMutation({
    mutationFn: (body: Schemas['RemindLearnersRequest']) =>
      unwrapResponse(api.POST('/courses/{id}/reminders', { params: { path: { id } }, body })),
    onError: showTrainingError,
  });
}

export function useExtendAssignment(id: string) {
  return useTrainingMutation((body: Schemas['ExtendAssignmentRequest']) =>
    unwrapResponse(api.PATCH('/assignments/{id}', { params: { path: { id } }, body })),
  );
}

export function useWithdrawAssignment() {
  return useTrainingMutation(
    (id: string) => unwrapResponse(api.DELETE('/assignments/{id}', { params: { path: { id } } })),
    showTrainingError,
  );
}
