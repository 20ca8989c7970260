import { unwrap, type Schemas } from '@insurance/api-client';
import { queryOptions } from '@tanstack/react-query';
import { api, apiAs } from '../../services/api';
import { currentQueryClient, queryClientOf } from '../../services/cache';
import { methodsQuery } from '../payment-methods';

export type Bill = Schemas['Bill'];
export type Lookup = Schemas['ExpressPayLookup'];

/** A bill that waits for someone else's payment opens up by itself. */
const WHILE_PENDING_MS = 5000;

export const billQuery = (id: string) =>
  queryOptions({
    queryKey: ['policies', id, 'bill'],
    queryFn: () => unwrap(api.GET('/policies/{id}/bill', { params: { path: { id } } })),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data?.hasPendingPayment ? WHILE_PENDING_MS : false),
  });

export const expressBillsQuery = ({ token, bills }: Lookup) =>
  queryOptions({
    queryKey: ['express-bills', token],
    queryFn: () => unwrap(apiAs({ token }).GET('/express-pay/bills')),
    initialData: bills,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.some((bill) => bill.hasPendingPayment) ? WHILE_PENDING_MS : false,
  });

/** Everything that a payment changes. A signed-in customer may have paid by Express Pay. */
export function refreshAfterPayment(): void {
  void queryClientOf(null).invalidateQueries({ queryKey: ['express-bills'] });
  void currentQueryClient().invalidateQueries({ queryKey: ['policies'] });
  void currentQueryClient().invalidateQueries(methodsQuery);
}
