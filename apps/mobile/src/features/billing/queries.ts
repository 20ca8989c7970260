import { unwrap, type Schemas } from '@insurance/api-client';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { api } from '../../services/api';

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
    queryFn: ({ pageParam: cursor }) =>
      unwrap(
        api.GET('/policies/{id}/billing-history', { params: { path: { id }, query: { cursor } } }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
