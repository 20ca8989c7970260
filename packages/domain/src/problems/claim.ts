import type { Catalogue } from './catalogue';

export const claimProblems = {} as const satisfies Catalogue;
