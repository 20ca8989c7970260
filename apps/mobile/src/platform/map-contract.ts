/** What the phone's map and the browser's have in common. */
import type { Position } from '@insurance/domain/geo';
import type { CircleLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

export interface Pin extends Position {
  id: string;
  role: 'origin' | 'place' | 'chosen';
}

export interface PinMapProps {
  styleUrl: string;
  pins: Pin[];
  colors: Record<Pin['role'] | 'edge', string>;
  /** What to show. The map goes there whenever it changes. */
  view:
    | { bounds: [west: number, south: number, east: number, north: number] }
    | { center: [lng: number, lat: number] };
  animated: boolean;
  labels: { map: string; zoomIn: string; zoomOut: string; credits: string };
  onPick: (id: string) => void;
  /** The person has dragged or zoomed the map. */
  onMove: (center: Position) => void;
  onFail: () => void;
}

export const PINS = 'pins';
export const EDGE_PADDING = { top: 16, right: 16, bottom: 16, left: 16 };

export function toFeatures(pins: Pin[]): FeatureCollection {
  const features = pins.map(({ id, role, lat, lng }) => ({
    type: 'Feature' as const,
    properties: { id, role },
    geometry: { type: 'Point' as const, coordinates: [lng, lat] },
  }));
  return { type: 'FeatureCollection', features };
}

/** Circles, since letters or icons would depend on what the insurer's map style brings. */
export function pinLayer(colors: PinMapProps['colors']): CircleLayerSpecification {
  const { origin, place, chosen, edge } = colors;
  return {
    id: PINS,
    type: 'circle',
    source: PINS,
    layout: { 'circle-sort-key': ['match', ['get', 'role'], 'chosen', 2, 'place', 1, 0] },
    paint: {
      'circle-color': ['match', ['get', 'role'], 'chosen', chosen, 'place', place, origin],
      'circle-radius': ['match', ['get', 'role'], 'chosen', 12, 'place', 7, 5],
      'circle-stroke-color': ['match', ['get', 'role'], 'origin', origin, edge],
      'circle-stroke-opacity': ['match', ['get', 'role'], 'origin', 0.3, 1],
      'circle-stroke-width': ['match', ['get', 'role'], 'origin', 9, 2],
    },
  };
}
