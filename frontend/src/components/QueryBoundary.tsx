import type { ReactNode } from 'react';

import { ErrorState, isUnavailableError } from './ErrorState';
import { RefreshErrorNotice } from './RefreshErrorNotice';
import { SkeletonList } from './SkeletonList';

export type QueryBoundaryProps<Data> = {
  /** The result of `useQuery`. */
  query: {
    data: Data | undefined;
    error: Error | null;
    dataUpdatedAt: number;
    refetch: () => Promise<unknown>;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the skeleton, the error with Retry, or `children` with the loaded or cached data. */
export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonList count={2} />,
  children,
}: QueryBoundaryProps<Data>) {
  const { data, error, refetch } = query;
  if (error && (data === undefined || isUnavailableError(error))) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (data === undefined) {
    return skeleton;
  }
  return (
    <>
      {error && <RefreshErrorNotice onRetry={refetch} />}
      {children(data)}
    </>
  );
}
