import { ApiError, problemOf } from '@insurance/api-client';
import type { Language } from '@insurance/domain/language';
import { describeProblem, isProblemCode, type ProblemCode } from '@insurance/domain/problems';
import { currentLanguage, defineStrings, useLanguage } from '../i18n';
import { DatabaseInUseError } from '../storage';
import { en } from './locales/en';
import { es } from './locales/es';

const { translate } = defineStrings('errors', { en, es });

/** A refusal of the app's own, whose message is already in the reader's language. */
export class WordedError extends Error {}

export function problemCodeOf(error: unknown): ProblemCode | undefined {
  const code = problemOf(error)?.code;
  return code && isProblemCode(code) ? code : undefined;
}

/** Words for anything that was thrown, or for a form's message, which is usually a problem code. */
export function describeError(error: unknown, language: Language = currentLanguage()): string {
  if (typeof error === 'string') {
    return isProblemCode(error) ? describeProblem(error, language) : error;
  }
  if (error instanceof WordedError) return error.message;
  if (error instanceof DatabaseInUseError) return translate('otherTab');
  if (!(error instanceof ApiError)) return translate('unknown');
  if (error.failure !== 'refused') return translate(error.failure);

  const code = problemCodeOf(error);
  if (code) return describeProblem(code, language, error.problem?.values);
  // A newer API may know codes that this app does not, and words them itself.
  return error.problem?.detail ?? translate('unknown');
}

export function useDescribeError(): (error: unknown) => string {
  const language = useLanguage();
  return (error) => describeError(error, language);
}
