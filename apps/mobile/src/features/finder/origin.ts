import type { Position } from '@insurance/domain/geo';
import { create } from 'zustand';

/** Where a search is measured from. */
export interface Origin extends Position {
  source: 'device' | 'map' | { label: string };
}

/** Shared by the three finders until the app closes. A position is never written to the device. */
export const useLastOrigin = create<{ origin?: Origin }>(() => ({}));
