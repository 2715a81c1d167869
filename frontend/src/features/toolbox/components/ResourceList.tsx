import { useState, type ReactElement } from 'react';

import { DebouncedSearchField } from '@/components/DebouncedSearchField';
import type { EmptyStateProps } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { ListScreen } from '@/components/ListScreen';
import type { ScreenFrameProps } from '@/components/Screen';

import { useResources, type Resource } from '../queries';
import { filterResources, type ResourceKind } from '../resources';

const KIND_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'link', label: 'Links' },
  { value: 'file', label: 'Files' },
  { value: 'template', label: 'Templates' },
] as const;

const NO_MATCHES: EmptyStateProps = {
  icon: 'search',
  title: 'No resources match',
  message: 'Try other words, or choose All.',
};

type ResourceListProps = ScreenFrameProps & {
  emptyMessage: string;
  renderItem: (resource: Resource) => ReactElement;
};

/** The screen of resources by category, with its search and filter. */
export function ResourceList({ emptyMessage, ...listProps }: ResourceListProps) {
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<ResourceKind>();
  const resources = useResources();
  const items = filterResources(resources.data ?? [], searchText, kind);

  return (
    <ListScreen
      {...listProps}
      toolbar={
        <>
          <DebouncedSearchField placeholder="Search resources" onSearch={setSearchText} />
          <FilterChips options={KIND_OPTIONS} value={kind} onChange={setKind} />
        </>
      }
      // A failed refresh must not turn a search without matches into an error.
      list={{
        ...resources,
        items,
        error: resources.data?.length && !items.length ? null : resources.error,
      }}
      isGrouped
      getSectionTitle={(resource) => resource.category}
      empty={
        resources.data?.length
          ? NO_MATCHES
          : { icon: 'briefcase', title: 'No resources yet', message: emptyMessage }
      }
    />
  );
}
