import type { Catalogue } from './catalogue';

export const placeProblems = {} as const satisfies Catalogue;
