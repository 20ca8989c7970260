import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

/** Tags such as `es-MX`, best first. */
export const preferredLocales = (): readonly string[] =>
  getLocales().map((locale) => locale.languageTag);

/** Android keeps the app running while its language is changed in the system's settings. */
export function watchLocales(listener: () => void): void {
  AppState.addEventListener('change', listener);
}

/** Tells screen readers which language to speak, where the system does not work it out itself. */
export function declareLanguage(_language: string): void {}
