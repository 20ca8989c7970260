import { unwrap } from '@insurance/api-client';
import type { Position } from '@insurance/domain/geo';
import type { Whereabouts } from '@insurance/domain/location';
import { skipToken, useQuery } from '@tanstack/react-query';
import { anonymous } from '../../services/api';

export const geocode = (q: string) =>
  unwrap(anonymous.GET('/geocode', { params: { query: { q } } }));

function reverseGeocode({ lat, lng }: Position) {
  return unwrap(anonymous.GET('/geocode/reverse', { params: { query: { lat, lng } } }));
}

/** The ZIP code nearest to a position. Undefined while unknown, as it is offline. */
export function useLocalityNear(position: Position | null) {
  return useQuery({
    queryKey: ['locality', position?.lat, position?.lng],
    queryFn: position ? () => reverseGeocode(position) : skipToken,
    staleTime: Infinity,
  }).data;
}

/** The state that an answer lies in, if the API can tell. Pass a finished answer, not each keystroke. */
export function useStateOf({ position, address }: Whereabouts) {
  const near = useLocalityNear(position);
  const { data: typed } = useQuery({
    queryKey: ['locality', address],
    queryFn: address && !position ? () => geocode(address) : skipToken,
    staleTime: Infinity,
  });
  if (position) return near?.state;
  return typed?.candidates.length === 0 ? typed.state : undefined;
}
