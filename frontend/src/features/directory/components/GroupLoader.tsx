import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';

type GroupLoaderProps<Group> = {
  title: string;
  query: UseQueryResult<Group[]>;
  children: (group: Group) => ReactElement;
};

/** Finds the office or team that the route's `id` names. */
export function GroupLoader<Group extends { id: string }>({
  title,
  query,
  children,
}: GroupLoaderProps<Group>) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const group = query.data?.find((candidate) => candidate.id === id);
  return group ? (
    children(group)
  ) : (
    <QueryScreen title={title} query={query}>
      {() => <EmptyState icon="slash" title="This is no longer available" />}
    </QueryScreen>
  );
}
