import type { Catalogue } from './catalogue';

export const changeProblems = {} as const satisfies Catalogue;
