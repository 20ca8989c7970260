export const preferredLocales = () => navigator.languages;

export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
