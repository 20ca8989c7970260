import { z } from 'zod';
import { optionalText } from './fields';
import type { Position } from './geo';
import { fault } from './problems';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** Plain coercion would read `?lat=` as the equator. */
const fromQuery = (number: z.ZodNumber) =>
  z.preprocess((text) => (typeof text === 'string' && text.trim() ? Number(text) : text), number);

export const positionQuery = z.object({ lat: fromQuery(latitude), lng: fromQuery(longitude) });

export const address = optionalText(200);
export const landmark = optionalText(200);

const fix = z.object({ lat: latitude, lng: longitude, accuracyM: z.number().nullable() });

/** A form's answer to "where?": the device's own position or else an address, and a landmark. */
export const whereabouts = z
  .object({ position: fix.nullable(), address, landmark })
  .refine((given) => given.position !== null || given.address !== '', fault('location_required'));

export type Whereabouts = z.infer<typeof whereabouts>;

export const nowhere: Whereabouts = { position: null, address: '', landmark: '' };

export const formatPosition = ({ lat, lng }: Position) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** In one line, of at most 403 characters. */
export function describeWhereabouts(given: Whereabouts): string {
  const place = given.position ? formatPosition(given.position) : given.address;
  return given.landmark ? `${place} (${given.landmark})` : place;
}
