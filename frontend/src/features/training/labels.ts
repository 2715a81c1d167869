import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { countDaysUntil, formatShortDate, formatUpcomingDay } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import type { Accent } from '@/theme/tokens';

type Category = Schemas['AssignedCourse']['category'];
export type ModuleKind = Schemas['ModuleSummary']['kind'];
type AssignmentState = Pick<
  Schemas['AssignmentSummary'],
  'status' | 'dueAt' | 'dueDate' | 'isLate'
>;

export const CATEGORIES: Record<Category, { label: string; icon: IconName }> = {
  compliance: { label: 'Compliance', icon: 'shield' },
  security: { label: 'Security', icon: 'lock' },
  onboarding: { label: 'Onboarding', icon: 'compass' },
  sales: { label: 'Sales skills', icon: 'trending-up' },
  general: { label: 'General', icon: 'book-open' },
};

export const MODULE_KINDS: Record<
  ModuleKind,
  { label: string; description: string; icon: IconName }
> = {
  video: { label: 'Video', description: 'Done when 90% is watched', icon: 'play' },
  document: { label: 'Document', description: 'A PDF, done at its last page', icon: 'file-text' },
  quiz: { label: 'Quiz', description: 'Multiple choice, with a pass mark', icon: 'help-circle' },
};

/** Rounds down, so that a video shown at 90 is done. */
export function getWatchedPercent({ watchedSec, durationSec }: Schemas['LearnerModule']): number {
  return durationSec ? Math.floor((100 * watchedSec) / durationSec) : 0;
}

/** "4 min video", "3-page document" or "5-question quiz" */
export function describeModule(module: Schemas['ModuleSummary']): string {
  const { kind, durationSec, pageCount, questionCount } = module;
  if (durationSec) {
    return durationSec < 60
      ? `${durationSec} sec video`
      : `${Math.round(durationSec / 60)} min video`;
  }
  if (pageCount) {
    return `${pageCount}-page document`;
  }
  return questionCount ? `${questionCount}-question quiz` : `Empty ${kind}`;
}

/** `timeZone` is that of the office, which decides what day it is. */
export function getAssignmentBadge(
  { status, dueAt, dueDate, isLate }: AssignmentState,
  timeZone: string,
): { label: string; tone: Accent } {
  if (status === 'completed') {
    return isLate ? { label: 'Done late', tone: 'warning' } : { label: 'Done', tone: 'success' };
  }
  // A cached list can be older than the due date.
  if (status === 'overdue' || Date.parse(dueAt) < Date.now()) {
    return { label: 'Overdue', tone: 'error' };
  }
  const dayCount = Math.max(0, countDaysUntil(dueDate, timeZone));
  return {
    label: `Due ${formatUpcomingDay(dueDate, dayCount)}`,
    tone: dayCount < 7 ? 'warning' : 'neutral',
  };
}

/** "2 of 4 modules" or "Completed Jan 5 · scored 90%", which `isCompact` makes "Jan 5 · 90%". */
export function describeProgress(
  assignment: Omit<Schemas['AssignmentSummary'], 'course'>,
  timeZone: string,
  { isCompact = false } = {},
): string {
  const { completedAt, score, doneModuleCount, moduleCount } = assignment;
  if (!completedAt) {
    return `${doneModuleCount} of ${formatCount(moduleCount, 'module')}`;
  }
  const date = formatShortDate(completedAt, timeZone);
  if (isCompact) {
    return score === null ? date : `${date} · ${score}%`;
  }
  return score === null ? `Completed ${date}` : `Completed ${date} · scored\u00a0${score}%`;
}

/** The quizzes of a completed course cannot be retaken. */
export function canOpenModule(
  { status }: Pick<AssignmentState, 'status'>,
  { kind }: { kind: ModuleKind },
): boolean {
  return status !== 'completed' || kind !== 'quiz';
}

export function getModulePath(assignmentId: string, moduleId: string): string {
  return `/assignments/${assignmentId}/modules/${moduleId}`;
}
