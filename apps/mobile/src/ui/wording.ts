import { localeOf, type Language } from '@insurance/domain/language';
import { createContext, use } from 'react';
import type { en } from './locales/en';

type Strings = typeof en;
type Key =
  | keyof Omit<Strings, 'stop' | 'pdf'>
  | `stop.${keyof Strings['stop']}`
  | `pdf.${keyof Strings['pdf']}`;

/** How the components speak. The shell supplies it, so that they know no service. */
export interface Wording {
  language: Language;
  /** Translates `ui/locales`. */
  t: (key: Key, values?: Record<string, string | number>) => string;
  /** Words anything that was thrown, or a form's problem code. */
  describeError: (error: unknown) => string;
}

export const WordingContext = createContext<Wording | null>(null);

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error('useWording needs a WordingContext above it');
  return wording;
}

/** VoiceOver reads in the phone's language unless told that the app is in another. */
export function useSpokenLocale(): string | undefined {
  const wording = use(WordingContext);
  return wording ? localeOf[wording.language] : undefined;
}
