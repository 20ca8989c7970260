import { coverages } from './coverages';
import { drivers } from './drivers';
import type { Kind } from './kind';
import { places } from './places';
import { policies } from './policies';
import { vehicles } from './vehicles';

/** In the order in which a book is imported: each may refer to those before it. */
export const kindNames = ['policies', 'vehicles', 'drivers', 'coverages', 'places'] as const;
export type KindName = (typeof kindNames)[number];

export const kinds: Record<KindName, Kind> = { policies, vehicles, drivers, coverages, places };
