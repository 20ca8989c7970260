import { languages, type Language } from '@insurance/domain/language';
import { useSyncExternalStore } from 'react';
import { preferredLocales, watchLocales } from '../../platform/locale';
import { stored, useStored } from '../storage';

function languageOfDevice(): Language {
  for (const locale of preferredLocales()) {
    const spoken = languages.find((language) => locale.split('-')[0] === language);
    if (spoken) return spoken;
  }
  return 'en';
}

let deviceLanguage = languageOfDevice();
const choice = stored<Language | null>('language', null);

export const currentLanguage = (): Language => choice.get() ?? deviceLanguage;

const listeners = new Set<() => void>();
let told = currentLanguage();

function tellOfChange() {
  if (told === currentLanguage()) return;
  told = currentLanguage();
  for (const listener of listeners) listener();
}

choice.subscribe(tellOfChange);
watchLocales(() => {
  deviceLanguage = languageOfDevice();
  tellOfChange();
});

export function onLanguageChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useLanguage = () => useSyncExternalStore(onLanguageChange, currentLanguage);

/** Null follows the device. */
export const chooseLanguage = choice.set;

export const useChosenLanguage = () => useStored(choice);
