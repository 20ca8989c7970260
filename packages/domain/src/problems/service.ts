import type { Catalogue } from './catalogue';

export const serviceProblems = {} as const satisfies Catalogue;
