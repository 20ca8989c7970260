import type { Catalogue } from './catalogue';

export const bookProblems = {} as const satisfies Catalogue;
