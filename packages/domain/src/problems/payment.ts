import type { Catalogue } from './catalogue';

export const paymentProblems = {} as const satisfies Catalogue;
