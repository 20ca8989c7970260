import { unwrap, type Schemas } from '@insurance/api-client';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

export type Policy = Schemas['Policy'];
export type PolicyDetail = Schemas['PolicyDetail'];

/** Every key about a policy begins with `policies`, so that one invalidation refreshes them all. */
export const policiesQuery = queryOptions({
  queryKey: ['policies'],
  queryFn: () => unwrap(api.GET('/policies')),
  meta: { persist: true },
});

export const policyQuery = (id: string) =>
  queryOptions({
    queryKey: ['policies', id],
    queryFn: () => unwrap(api.GET('/policies/{id}', { params: { path: { id } } })),
    meta: { persist: true },
  });

export const usePolicies = () => useQuery(policiesQuery);
export const usePolicy = (id: string) => useQuery(policyQuery(id));
