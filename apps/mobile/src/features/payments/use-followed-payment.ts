import { POLLING_MS } from '@insurance/domain/payment';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Payment } from './gateway';
import { refreshAfterPayment } from './queries';

const POLL_EVERY_MS = 1500;

interface Source<Found> {
  queryKey: QueryKey;
  queryFn(): Promise<Found>;
  enabled?: boolean;
}

/** Asks about a payment until it has a result, for two minutes at a time. */
export function useFollowedPayment<Found extends Payment | null>(source: Source<Found>) {
  const [isPolling, setPolling] = useState(true);
  const query = useQuery<Found>({
    ...source,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      isPolling && (state.data?.status ?? 'pending') === 'pending' && POLL_EVERY_MS,
  });

  useEffect(() => {
    if (!isPolling) return;
    const timer = setTimeout(() => setPolling(false), POLLING_MS);
    return () => clearTimeout(timer);
  }, [isPolling]);

  // As a cleanup, it runs when the payment stops being pending or the payer leaves it.
  const isPending = query.data?.status === 'pending';
  useEffect(() => (isPending ? refreshAfterPayment : undefined), [isPending]);

  function check() {
    setPolling(true);
    return query.refetch();
  }

  return { data: query.data, error: query.error, refetch: check, isPolling };
}
