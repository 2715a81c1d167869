import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import type { IconName } from '@/components/Icon';
import type { Option } from '@/components/option';
import { SelectSheet } from '@/components/SelectSheet';

import { useOfficeOptions, useTeamOptions } from '../groups';
import type { PeopleFilters } from '../people';

type FilterChipProps<Value> = {
  title: string;
  allLabel: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

export function FilterChip<Value extends string>({
  title,
  allLabel,
  icon,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? allLabel;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        icon={icon}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

type GroupFiltersProps = { filters: PeopleFilters; onChange: (filters: PeopleFilters) => void };

export function GroupChips({ filters, onChange }: GroupFiltersProps) {
  const officeOptions = useOfficeOptions();
  const teamOptions = useTeamOptions();
  return (
    <>
      {officeOptions.length > 1 && (
        <FilterChip
          title="Office"
          allLabel="All offices"
          icon="map-pin"
          options={officeOptions}
          value={filters.officeId}
          onChange={(officeId) => onChange({ ...filters, officeId })}
        />
      )}
      {teamOptions.length > 0 && (
        <FilterChip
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
  return (
    <ChipRow>
      <GroupChips filters={filters} onChange={onChange} />
      <Chip
        label="Staff"
        icon="briefcase"
        isSelected={filters.staffOnly ?? false}
        onPress={() => onChange({ ...filters, staffOnly: filters.staffOnly ? undefined : true })}
      />
    </ChipRow>
  );
}
