import { unwrap, type Schemas } from '@insurance/api-client';
import type { Position } from '@insurance/domain/geo';
import type { PlaceKind } from '@insurance/domain/place';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { anonymous } from '../../services/api';

export type Place = Schemas['Place'];

export function usePlaces(kind: PlaceKind, { lat, lng }: Position, radiusMi: number) {
  const query = { kind, lat, lng, radiusMi };
  return useQuery({
    queryKey: ['places', query],
    queryFn: () => unwrap(anonymous.GET('/places', { params: { query } })),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
}

const importMap = () => import('../../platform/PinMap');

/** The map's library is large, so it is fetched only once there is something to show on it. */
export function useMapLibrary() {
  return useQuery({
    queryKey: ['map-library'],
    queryFn: importMap,
    staleTime: Infinity,
    structuralSharing: false,
  });
}
