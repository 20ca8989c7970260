export interface Position {
  lat: number;
  lng: number;
}

/** A position that a device measured. */
export interface Fix extends Position {
  accuracyM: number | null;
}

/** `east` is more than 180 when the box crosses that meridian. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const EARTH_RADIUS_MI = 3958.7613;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** The same meridian, between -180 and 180. */
export const wrapLongitude = (lng: number) => lng - 360 * Math.round(lng / 360);

/** The great-circle distance, by the haversine formula. */
export function milesBetween(from: Position, to: Position): number {
  const northward = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const eastward = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const chord = Math.sqrt(northward + narrowing * eastward);
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(1, chord));
}

/** The smallest box that holds every point within `miles` of `center`. */
export function boxAround(center: Position, miles: number): Box {
  const angle = miles / EARTH_RADIUS_MI;
  const south = center.lat - toDegrees(angle);
  const north = center.lat + toDegrees(angle);
  if (south <= -90 || north >= 90) {
    return { west: -180, south: Math.max(south, -90), east: 180, north: Math.min(north, 90) };
  }
  const reach = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(center.lat))));
  const west = wrapLongitude(center.lng - reach);
  return { west, south, east: west + 2 * reach, north };
}
