import { unwrap, type Schemas } from '@insurance/api-client';
import { isOpen } from '@insurance/domain/change-flow';
import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { api, inPages } from '../../services/api';

export type ChangeRequest = Schemas['ChangeRequest'];

const POLL_MS = 5000;

export const requestKey = (id: string) => ['changes', id];

export const useRequests = () =>
  useInfiniteQuery({
    queryKey: ['changes'],
    ...inPages((cursor) =>
      unwrap(api.GET('/change-requests', { params: { query: { cursor, limit: 20 } } })),
    ),
    subscribed: useIsFocused(),
    meta: { persist: true },
  });

/** A push may not arrive, so an open request is asked after for as long as it is in front. */
export function useRequest(id: string) {
  const cache = useQueryClient();
  const inFront = useIsFocused();
  return useQuery({
    queryKey: requestKey(id),
    async queryFn() {
      const before = cache.getQueryData<ChangeRequest>(requestKey(id));
      const request = await unwrap(api.GET('/change-requests/{id}', { params: { path: { id } } }));
      if (before && before.status !== request.status) {
        void cache.invalidateQueries({ queryKey: ['changes'], exact: true });
        // It may have been accepted on another device, or here with the reply lost.
        void cache.invalidateQueries({ queryKey: ['policies'] });
      }
      return request;
    },
    refetchInterval: ({ state }) => (inFront && state.data && isOpen(state.data) ? POLL_MS : false),
    staleTime: 0,
  });
}

interface Answer {
  step: 'accept' | 'decline' | 'withdraw';
  /** The quote that was on the screen, which a newer one may have replaced since. */
  quoteId?: string;
}

export function useAnswer({ id }: ChangeRequest) {
  const cache = useQueryClient();
  return useMutation({
    mutationFn({ step, quoteId }: Answer) {
      if (step !== 'accept') {
        return unwrap(api.POST(`/change-requests/{id}/${step}`, { params: { path: { id } } }));
      }
      const params = { path: { id }, query: { quoteId } };
      return unwrap(api.POST('/change-requests/{id}/accept', { params }));
    },
    onSuccess: (request) => cache.setQueryData(requestKey(id), request),
    onSettled() {
      void cache.invalidateQueries({ queryKey: ['changes'] });
      void cache.invalidateQueries({ queryKey: ['policies'] });
    },
  });
}

export const vinQuery = (vin: string) =>
  queryOptions({
    queryKey: ['vin', vin],
    queryFn: () => unwrap(api.GET('/vehicles/decode', { params: { query: { vin } } })),
    staleTime: 'static',
  });
