/**
 * Every way in which the product says no, under a stable code. A form's field error and the API's
 * problem document use the same code, so each is worded once.
 */
import type { Language } from '../language';
import { accountProblems } from './account';
import { bookProblems } from './book';
import { changeProblems } from './change';
import { claimProblems } from './claim';
import { commonProblems } from './common';
import { documentProblems } from './document';
import { paymentProblems } from './payment';
import { placeProblems } from './place';
import { serviceProblems } from './service';
import { staffProblems } from './staff';

export const problems = {
  ...commonProblems,
  ...accountProblems,
  ...bookProblems,
  ...changeProblems,
  ...claimProblems,
  ...documentProblems,
  ...paymentProblems,
  ...placeProblems,
  ...serviceProblems,
  ...staffProblems,
};

export type ProblemCode = keyof typeof problems;
export type ProblemValues = Record<string, string | number>;

export function isProblemCode(code: string): code is ProblemCode {
  return Object.hasOwn(problems, code);
}

export function describeProblem(code: ProblemCode, language: Language, values: ProblemValues = {}) {
  return problems[code][language].replace(/{{(\w+)}}/g, (_, name: string) => `${values[name]}`);
}

/** Makes a zod check fail with a problem code: `z.string().length(17, fault('vin_format'))`. */
export function fault(code: ProblemCode) {
  return { error: code };
}
