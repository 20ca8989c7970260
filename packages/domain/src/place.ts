export const placeKinds = ['repair', 'rental', 'agent'] as const;
export type PlaceKind = (typeof placeKinds)[number];

/** In miles. */
export const searchRadius = { least: 5, usual: 25, most: 50 };

export const MOST_PLACES = 100;
