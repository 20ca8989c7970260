import type { Catalogue } from './catalogue';

export const accountProblems = {} as const satisfies Catalogue;
