import { unwrap, type Schemas } from '@insurance/api-client';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';

export type SavedMethod = Schemas['SavedMethod'];

export const methodsQuery = queryOptions({
  queryKey: ['payment-methods'],
  queryFn: () => unwrap(api.GET('/payment-methods')),
});

/** The default comes first. */
export const useSavedMethods = () => useQuery(methodsQuery);

export const canPay = ({ status, expiryState }: SavedMethod) =>
  status === 'ready' && expiryState !== 'expired';
