export const placeKinds = ['repair', 'rental', 'agent'] as const;
export type PlaceKind = (typeof placeKinds)[number];
