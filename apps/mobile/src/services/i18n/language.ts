import { languages, type Language } from '@insurance/domain/language';
import { useSyncExternalStore } from 'react';
import { preferredLocales } from '../../platform/locale';
import { stored, useStored } from '../storage';

function languageOfDevice(): Language {
  for (const locale of preferredLocales()) {
    const spoken = languages.find((language) => locale.split('-')[0] === language);
    if (spoken) return spoken;
  }
  return 'en';
}

const deviceLanguage = languageOfDevice();
const choice = stored<Language | null>('language', null);

export const currentLanguage = (): Language => choice.get() ?? deviceLanguage;

export const useLanguage = () => useSyncExternalStore(choice.subscribe, currentLanguage);

/** Null follows the device. */
export const chooseLanguage = choice.set;

export const useChosenLanguage = () => useStored(choice);
