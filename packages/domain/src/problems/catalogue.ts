import type { Translated } from '../language';

/** Problem codes with their wording, in which `{{name}}` stands for a value that comes with one. */
export type Catalogue = Record<string, Translated & { status: number }>;
