export const preferredLocales = () => navigator.languages;

export function watchLocales(listener: () => void): void {
  window.addEventListener('languagechange', listener);
}

export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
