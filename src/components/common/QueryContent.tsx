import type { ReactNode } from 'react';
import { toFailure, type ErrorCode } from '../../domain/errors';
import { useQueryReloader } from '../../hooks/useQueryReloader';
import { DeletedState } from './DeletedState';
import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { Skeleton, type SkeletonVariant } from './Skeleton';

const NOT_FOUND_CODES: ErrorCode[] = ['itemNotFound', 'personNotFound'];

interface Props<Data> {
  query: { data?: Data; error?: unknown };
  skeletonVariant?: SkeletonVariant;
  children: (data: Data) => ReactNode;
}

/** Renders the error or loading state of `query`, or else `children` with its data. */
export function QueryContent<Data>({
  query: { data, error },
  skeletonVariant = 'list',
  children,
}: Props<Data>): ReactNode {
  const reloadQueries = useQueryReloader();

  if (error !== undefined) {
    return (
      <ScrollContent hasTabBar>
        {NOT_FOUND_CODES.includes(toFailure(error).code) ? (
          <DeletedState error={error} />
        ) : (
          <ErrorState error={error} onRetry={reloadQueries} />
        )}
      </ScrollContent>
    );
  }
  return data === undefined ? (
    <Skeleton variant={skeletonVariant} />
  ) : (
    children(data)
  );
}
