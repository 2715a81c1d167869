import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { formatShortDate, getDateKey, getDayOffset, toZonedTime } from '@/lib/dates';
import type { Accent } from '@/theme/tokens';

export type Category = Schemas['AssignedCourse']['category'];
export type ModuleKind = Schemas['ModuleSummary']['kind'];
type Standing = Pick<Schemas['AssignmentSummary'], 'status' | 'dueDate' | 'isLate'>;

export const CATEGORIES: Record<Category, { label: string; icon: IconName }> = {
  compliance: { label: 'Compliance', icon: 'shield' },
  security: { label: 'Security', icon: 'lock' },
  onboarding: { label: 'Onboarding', icon: 'compass' },
  sales: { label: 'Sales skills', icon: 'trending-up' },
  general: { label: 'General', icon: 'book-open' },
};

export const MODULE_KINDS: Record<ModuleKind, { label: string; icon: IconName }> = {
  video: { label: 'Video', icon: 'play' },
  document: { label: 'Document', icon: 'file-text' },
  quiz: { label: 'Quiz', icon: 'help-circle' },
};

export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : pluralNoun}`;
}

/** Rounds down, so that 100 means all and 90 means that a video is done. */
export function getPercent(part: number, total: number): number {
  return total > 0 ? Math.floor((100 * part) / total) : 0;
}

/** "4:05" */
export function formatPlaybackTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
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

/** `dueDate` is a calendar day, which reads the same in every zone. */
export function formatDueDate(dueDate: string): string {
  return formatShortDate(dueDate);
}

/** `timeZone` is that of the office, which decides what day it is. */
export function getStandingBadge(
  { status, dueDate, isLate }: Standing,
  timeZone: string,
): { label: string; tone: Accent } {
  if (status === 'completed') {
    return isLate ? { label: 'Done late', tone: 'warning' } : { label: 'Done', tone: 'success' };
  }
  const dayOffset = getDayOffset(dueDate) - getDayOffset(getDateKey(Date.now(), timeZone));
  // A cached list can be older than the due date.
  if (status === 'overdue' || dayOffset < 0) {
    return { label: 'Overdue', tone: 'error' };
  }
  if (dayOffset < 7) {
    const dayName = ['today', 'tomorrow'][dayOffset] ?? toZonedTime(dueDate).format('dddd');
    return { label: `Due ${dayName}`, tone: 'warning' };
  }
  return { label: `Due ${formatDueDate(dueDate)}`, tone: 'neutral' };
}

/** "2 of 4 modules" or "Completed Jan 5 · scored 90%" */
export function describeProgress(
  assignment: Omit<Schemas['AssignmentSummary'], 'course'>,
  timeZone: string,
): string {
  const { completedAt, score, doneModuleCount, moduleCount } = assignment;
  if (!completedAt) {
    return `${doneModuleCount} of ${formatCount(moduleCount, 'module')}`;
  }
  const completion = `Completed ${formatShortDate(completedAt, timeZone)}`;
  return score === null ? completion : `${completion} · scored ${score}%`;
}

export function getModulePath(assignmentId: string, moduleId: string): string {
  return `/assignments/${assignmentId}/modules/${moduleId}`;
}
