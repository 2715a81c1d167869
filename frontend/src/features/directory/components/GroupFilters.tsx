import { isStaffOrAdmin, useCurrentProfile } from '@/api/session';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FilterSelectChip } from '@/components/FilterSelectChip';

import { useOfficeOptions, useTeamOptions } from '../groups';
import type { PeopleFilters } from '../people';

type GroupFiltersProps = { filters: PeopleFilters; onChange: (filters: PeopleFilters) => void };

export function GroupChips({ filters, onChange }: GroupFiltersProps) {
  const officeOptions = useOfficeOptions();
  const teamOptions = useTeamOptions();
  return (
    <>
      {officeOptions.length > 1 && (
        <FilterSelectChip
          title="Office"
          allLabel="All offices"
          icon="map-pin"
          options={officeOptions}
          value={filters.officeId}
          onChange={(officeId) => onChange({ ...filters, officeId })}
        />
      )}
      {teamOptions.length > 0 && (
        <FilterSelectChip
          title="Team"
          allLabel="All teams"
          icon="users"
          options={teamOptions}
          value={filters.teamId}
          onChange={(teamId) => onChange({ ...filters, teamId })}
        />
      )}
    </>
  );
}

export function GroupFilters({ filters, onChange }: GroupFiltersProps) {
  const canListDeactivated = isStaffOrAdmin(useCurrentProfile());
  const listsDeactivated = filters.active === false;
  return (
    // In a scrolling row, nothing would show that a fourth chip follows.
    <ChipRow wrap={canListDeactivated}>
      <GroupChips filters={filters} onChange={onChange} />
      <Chip
        label="Staff"
        icon="briefcase"
        isSelected={filters.staffOnly ?? false}
        onPress={() => onChange({ ...filters, staffOnly: filters.staffOnly ? undefined : true })}
      />
      {canListDeactivated && (
        <Chip
          label="Deactivated"
          icon="user-x"
          isSelected={listsDeactivated}
          onPress={() => onChange({ ...filters, active: listsDeactivated ? undefined : false })}
        />
      )}
    </ChipRow>
  );
}
