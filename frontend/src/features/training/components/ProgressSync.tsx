import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/api/errors';
import { useIsOffline } from '@/api/useIsOffline';

import { useProgressOutbox } from '../progressOutbox';
import { sendProgress, TRAINING_QUERY_KEY, type ProgressReport } from '../queries';

const RETRY_DELAY_MS = 5000;
// The module or the assignment has changed, so the report can never be accepted.
const FINAL_ERROR_CODES = ['not_found', 'module_changed', 'invalid_input'];

/** Sends stored progress whenever there is a connection, on whichever screen the user is. */
export function ProgressSync() {
  const queryClient = useQueryClient();
  const outbox = useProgressOutbox();
  const isOffline = useIsOffline();
  const hasReports = useStore(outbox, ({ reports }) => reports.length > 0);

  async function deliverReport(report: ProgressReport) {
    try {
      await sendProgress(queryClient, report);
    } catch (error) {
      if (!FINAL_ERROR_CODES.some((code) => hasErrorCode(error, code))) {
        throw error;
      }
      void queryClient.invalidateQueries({ queryKey: TRAINING_QUERY_KEY });
    }
    outbox.setState(({ reports }) => ({ reports: reports.filter((other) => other !== report) }));
  }

  const { mutate, status, submittedAt } = useMutation({
    mutationFn: () => Promise.all(outbox.getState().reports.map(deliverReport)),
  });

  useEffect(() => {
    if (!hasReports || isOffline || status === 'pending') {
      return;
    }
    const timer = setTimeout(() => mutate(), status === 'error' ? RETRY_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [hasReports, isOffline, status, submittedAt, mutate]);

  return null;
}
