import type { Schemas } from '@/api/types';
import type { Option } from '@/components/option';

import type { AssignmentStatus } from './adminQueries';
import { countLearners } from './courseLabels';

type Counts = Schemas['AssignmentCounts'];

const STATUS_FILTERS = [
  { value: 'overdue', label: 'Overdue', countName: 'overdue' },
  { value: 'assigned', label: 'Not started', countName: 'assigned' },
  { value: 'in_progress', label: 'In progress', countName: 'inProgress' },
  { value: 'completed', label: 'Completed', countName: 'completed' },
] as const;

export function parseStatus(text: string | undefined): AssignmentStatus | undefined {
  return STATUS_FILTERS.find(({ value }) => value === text)?.value;
}

export function listFilterOptions(counts: Counts | undefined): Option<string>[] {
  return [
    { value: 'all', label: counts ? `All ${countLearners(counts)}` : 'All' },
    ...STATUS_FILTERS.map(({ value, label, countName }) => ({
      value,
      label: counts ? `${label} ${counts[countName]}` : label,
    })),
  ];
}

export function countRemindable(counts: Counts, status: AssignmentStatus | undefined): number {
  return STATUS_FILTERS.filter(
    ({ value }) => value !== 'completed' && (!status || value === status),
  ).reduce((total, { countName }) => total + counts[countName], 0);
}
