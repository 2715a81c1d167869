import { useIsOffline } from '@/api/useIsOffline';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import type { ListSource } from './listSource';
import { SkeletonList, type SkeletonVariant } from './SkeletonList';

type ListPlaceholderProps<Item> = {
  list: ListSource<Item>;
  empty: EmptyStateProps;
  skeletonVariant: SkeletonVariant;
};

/** Explains a list without items. A failure is never shown as an empty list. */
export function ListPlaceholder<Item>({
  list,
  empty,
  skeletonVariant,
}: ListPlaceholderProps<Item>) {
  const isCachedEmptyList = useIsOffline() && Boolean(list.dataUpdatedAt);
  if (list.error && !isCachedEmptyList) {
    return <ErrorState error={list.error} onRetry={list.refetch} />;
  }
  if (list.isPending) {
    return <SkeletonList variant={skeletonVariant} />;
  }
  return <EmptyState {...empty} />;
}
