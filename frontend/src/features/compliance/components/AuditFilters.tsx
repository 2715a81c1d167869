import { useState } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { DateTimeField } from '@/components/DateTimeField';
import { FilterSelectChip } from '@/components/FilterSelectChip';
import { Sheet } from '@/components/Sheet';
import { PersonSheet } from '@/features/directory/components/PersonSheet';
import { formatShortDate } from '@/lib/dates';

import { AUDIT_CATEGORIES } from '../auditCategories';
import type { AuditFilter } from '../queries';

type AuditFiltersProps = { filter: AuditFilter; onChange: (changes: AuditFilter) => void };

function ActorChip({ filter, onChange }: AuditFiltersProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [actorName, setActorName] = useState('');
  const isSelected = filter.actorId !== undefined;
  return (
    <>
      <Chip
        label={isSelected ? actorName : 'Anyone'}
        accessibilityLabel={`Changed by: ${isSelected ? actorName : 'Anyone'}`}
        icon={isSelected ? 'x' : 'user'}
        isSelected={isSelected}
        onPress={() => (isSelected ? onChange({ actorId: undefined }) : setIsOpen(true))}
      />
      <PersonSheet
        title="Changed by"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={({ id, name }) => {
          setActorName(name);
          onChange({ actorId: id });
        }}
      />
    </>
  );
}

function describePeriod({ firstDay, lastDay }: AuditFilter): string {
  if (firstDay) {
    const firstText = formatShortDate(firstDay);
    return lastDay ? `${firstText} – ${formatShortDate(lastDay)}` : `From ${firstText}`;
  }
  return lastDay ? `Until ${formatShortDate(lastDay)}` : 'Any date';
}

function PeriodChip({ filter, onChange }: AuditFiltersProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { firstDay, lastDay } = filter;
  const isReversed = firstDay && lastDay && lastDay < firstDay;
  return (
    <>
      <Chip
        label={describePeriod(filter)}
        icon="calendar"
        isSelected={Boolean(firstDay ?? lastDay)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Dates" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DateTimeField
          label="From"
          mode="date"
          isClearable
          value={firstDay}
          onChange={(day) => onChange({ firstDay: day ?? undefined })}
        />
        <DateTimeField
          label="Until"
          mode="date"
          isClearable
          value={lastDay}
          error={isReversed ? 'Choose a day on or after the first one.' : undefined}
          onChange={(day) => onChange({ lastDay: day ?? undefined })}
        />
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

export function AuditFilters(props: AuditFiltersProps) {
  return (
    <ChipRow>
      <FilterSelectChip
        title="Kind of change"
        allLabel="All changes"
        icon="filter"
        options={AUDIT_CATEGORIES}
        value={props.filter.category}
        onChange={(category) => props.onChange({ category })}
      />
      <ActorChip {...props} />
      <PeriodChip {...props} />
    </ChipRow>
  );
}
