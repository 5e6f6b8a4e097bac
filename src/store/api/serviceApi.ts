import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { toFailure, type Failure } from '../../domain/errors';
import type { Dependencies, Service } from '../../types/dependencies';

type EndpointResult<Result> = { data: Result } | { error: Failure };

/** 'Records' covers items, people, categories and all that is derived from them. */
export const TAG_TYPES = [
  'Records',
  'Settings',
  'Reminders',
  'FirstRun',
] as const;

export const serviceApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TAG_TYPES,
  // The default waits for every pending request, and a store request can take minutes.
  invalidationBehavior: 'immediately',
  // A local query is cheap, and a cache entry for each typed search is not.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Returns a `queryFn` that calls `service` and converts an exception to a `Failure`. */
export function callService<Result, Input = void>(
  service: Service<Input, Result>,
): (
  input: NoInfer<Input>,
  api: { extra: unknown },
) => Promise<EndpointResult<Result>> {
  return async (input, { extra }) => {
    try {
      const result = await service(extra as Dependencies, input);
      // RTK Query rejects undefined data, which a service without a result returns.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: toFailure(error) };
    }
  };
}
