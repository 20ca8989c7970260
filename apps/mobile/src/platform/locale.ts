import { getLocales } from 'expo-localization';

/** Tags such as `es-MX`, best first. */
export const preferredLocales = (): readonly string[] =>
  getLocales().map((locale) => locale.languageTag);

/** Tells screen readers which language to speak, where the system does not work it out itself. */
export function declareLanguage(_language: string): void {}
