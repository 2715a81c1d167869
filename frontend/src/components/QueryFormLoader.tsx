import type { QueryBoundaryProps } from './QueryBoundary';
import { QueryScreen } from './QueryScreen';
import { SkeletonList } from './SkeletonList';

/**
 * Shows the loading or error screen until there is data, and then the screen that `children`
 * returns. A failed refetch leaves that screen, and what was typed into it, in place.
 */
export function QueryFormLoader<Data>({
  title,
  query,
  skeleton = <SkeletonList variant="fields" count={4} />,
  children,
}: QueryBoundaryProps<Data> & { title: string }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <QueryScreen title={title} query={query} skeleton={skeleton}>
      {() => null}
    </QueryScreen>
  );
}
