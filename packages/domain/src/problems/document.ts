import type { Catalogue } from './catalogue';

export const documentProblems = {} as const satisfies Catalogue;
