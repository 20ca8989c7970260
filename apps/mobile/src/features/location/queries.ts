import { unwrap } from '@insurance/api-client';
import type { Position } from '@insurance/domain/geo';
import type { Whereabouts } from '@insurance/domain/location';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { anonymous } from '../../services/api';

export const geocode = (q: string) =>
  unwrap(anonymous.GET('/geocode', { params: { query: { q } } }));

function reverseGeocode({ lat, lng }: Position) {
  return unwrap(anonymous.GET('/geocode/reverse', { params: { query: { lat, lng } } }));
}

const nearQuery = (position: Position | null) =>
  queryOptions({
    queryKey: ['locality', position?.lat, position?.lng],
    queryFn: position ? () => reverseGeocode(position) : skipToken,
    staleTime: Infinity,
  });

/** The ZIP code nearest to a position. Undefined while unknown, as it is offline. */
export const useLocalityNear = (position: Position | null) => useQuery(nearQuery(position)).data;

/** The state that an answer lies in, if the API can tell. Pass a finished answer, not each keystroke. */
export function useStateOf({ position, address }: Whereabouts) {
  const near = useQuery(nearQuery(position));
  const typed = useQuery({
    queryKey: ['locality', address],
    queryFn: address && !position ? () => geocode(address) : skipToken,
    staleTime: Infinity,
  });
  const town = typed.data?.candidates.length === 0 ? typed.data : undefined;
  const { isLoading, isFetched } = position ? near : typed;
  return { state: (position ? near.data : town)?.state, isAwaited: isLoading && !isFetched };
}
