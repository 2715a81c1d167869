import { useState } from 'react';

import { useCurrentProfile } from '@/api/session';
import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import { ExportButton } from '@/components/ExportButton';
import { ListScreen } from '@/components/ListScreen';
import { formatDayLabel } from '@/lib/dates';

import { AuditEntryRow } from '../components/AuditEntryRow';
import { AuditFilters } from '../components/AuditFilters';
import { useAuditLog, type AuditFilter } from '../queries';

export function AuditLogScreen() {
  const { timeZone } = useCurrentProfile();
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<AuditFilter>({});
  const filter = { ...selection, query };
  const entries = useAuditLog(filter);
  const isFiltered = Object.values(filter).some(Boolean);

  return (
    <ListScreen
      title="Audit log"
      subtitle="Nobody can edit or delete it"
      actions={<ExportButton path="/audit-events/export" query={filter} fileName="Audit log.csv" />}
      toolbar={
        <>
          <DebouncedSearchField placeholder="Search for a person or title" onSearch={setQuery} />
          <AuditFilters
            filter={selection}
            onChange={(changes) => setSelection({ ...selection, ...changes })}
          />
        </>
      }
      list={entries}
      isGrouped
      getSectionTitle={(entry) => formatDayLabel(entry.createdAt, timeZone)}
      renderItem={(entry) => <AuditEntryRow entry={entry} timeZone={timeZone} />}
      empty={{
        icon: isFiltered ? 'search' : 'list',
        title: isFiltered ? 'No changes match' : 'No changes yet',
        message: isFiltered
          ? 'Try other words, or fewer filters.'
          : 'Changes to accounts, articles, courses and licenses appear here.',
      }}
    />
  );
}
