import { QueryBoundary, type QueryBoundaryProps } from './QueryBoundary';
import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';

type QueryScreenProps<Data> = QueryBoundaryProps<Data> & Omit<ScrollScreenProps, 'children'>;

/** A scrolling screen for one query, with its loading, error and offline states and pull to refresh. */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
  ...screenProps
}: QueryScreenProps<Data>) {
  return (
    <ScrollScreen savedAt={query.dataUpdatedAt} onRefresh={query.refetch} {...screenProps}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {children}
      </QueryBoundary>
    </ScrollScreen>
  );
}
