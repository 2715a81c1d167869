import { useStore } from 'zustand';

import { createAccountStoreHook } from '@/api/accountStore';

import type { Assignment, LearnerModule, ProgressReport } from './queries';
import { mergeIntervals } from './watchedIntervals';

type OutboxState = {
  /** What the server has not acknowledged, at most one report for each module. */
  reports: ProgressReport[];
};

type ModuleProgress = Pick<ProgressReport, 'done' | 'watchedIntervals' | 'resumePosition'>;

export const useProgressOutbox = createAccountStoreHook<OutboxState>('training-progress', {
  reports: [],
});

function combineReports(unsent: ProgressReport | undefined, report: ProgressReport) {
  if (!unsent || unsent.revision !== report.revision) {
    return report;
  }
  const intervals = [...(unsent.watchedIntervals ?? []), ...(report.watchedIntervals ?? [])];
  return {
    ...report,
    done: unsent.done || report.done,
    watchedIntervals: mergeIntervals(intervals),
  };
}

/** Stores progress on the phone; `ProgressSync` sends it. */
export function useModuleProgress(assignment: Assignment, module: LearnerModule) {
  const outbox = useProgressOutbox();
  const isForModule = ({ assignmentId, moduleId }: ProgressReport) =>
    assignmentId === assignment.id && moduleId === module.id;
  const unsentReport = useStore(outbox, ({ reports }) => reports.find(isForModule));

  function saveProgress(progress: ModuleProgress) {
    if (assignment.status === 'completed') {
      return;
    }
    const report = {
      ...progress,
      assignmentId: assignment.id,
      moduleId: module.id,
      revision: module.revision,
      recordedAt: new Date().toISOString(),
    };
    outbox.setState(({ reports }) => ({
      reports: [
        ...reports.filter((other) => !isForModule(other)),
        combineReports(reports.find(isForModule), report),
      ],
    }));
  }

  return {
    saveProgress,
    hasUnsentProgress: unsentReport !== undefined,
    resumePosition: unsentReport?.resumePosition ?? module.resumePosition,
  };
}
