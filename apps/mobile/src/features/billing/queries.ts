import { unwrap, type Schemas } from '@insurance/api-client';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { api, inPages } from '../../services/api';

export type Autopay = Schemas['Autopay'];
export type BillingEntry = Schemas['BillingEntry'];

export const autopayQuery = (id: string) =>
  queryOptions({
    queryKey: ['policies', id, 'autopay'],
    queryFn: () => unwrap(api.GET('/policies/{id}/autopay', { params: { path: { id } } })),
  });

export const historyQuery = (id: string) =>
  infiniteQueryOptions({
    queryKey: ['policies', id, 'billing-history'],
    ...inPages((cursor) =>
      unwrap(
        api.GET('/policies/{id}/billing-history', { params: { path: { id }, query: { cursor } } }),
      ),
    ),
    staleTime: 0,
  });
