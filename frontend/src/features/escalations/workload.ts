import type { Assignee } from './workflowQueries';

/** "Controller · 2 open", with "Unavailable" in place of the title when that applies. */
export function describeWorkload({ title, isAvailable, openCount }: Assignee): string {
  return [isAvailable ? title : 'Unavailable', `${openCount} open`].filter(Boolean).join(' · ');
}
