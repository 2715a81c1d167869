import type { Schemas } from '@/api/types';

import type { GroupFilter } from './queries';

export function countReaders(
  groups: readonly Schemas['MustReadGroupCount'][],
  { officeId, teamId }: GroupFilter,
  isConfirmed: boolean,
): number {
  return groups
    .filter((group) => !officeId || group.officeId === officeId)
    .filter((group) => !teamId || group.teamId === teamId)
    .map(({ readerCount, confirmedCount }) =>
      isConfirmed ? confirmedCount : readerCount - confirmedCount,
    )
    .reduce((sum, count) => sum + count, 0);
}
