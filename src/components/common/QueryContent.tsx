import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: { data?: Data; error?: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the error or loading state of `query`, or else `children` with its data. */
export function QueryContent<Data>({
  query,
  children,
}: Props<Data>): ReactNode {
  if (query.error !== undefined) {
    return (
      <ScrollContent hasTabBar>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollContent>
    );
  }
  return query.data === undefined ? <Skeleton /> : children(query.data);
}
