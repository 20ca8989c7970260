import { languages, type Language, type Translated } from '@insurance/domain/language';
import { createInstance } from 'i18next';
import { currentLanguage, useLanguage } from './language';

interface Strings {
  [key: string]: string | Strings;
}

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** `title`, `steps.review`; `photos_one` and `photos_other` are both `photos`. */
type KeyOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Singular<Key>
    : `${Key}.${KeyOf<Tree[Key]>}`;
}[keyof Tree & string];

type Translate<Tree> = (key: KeyOf<Tree>, values?: Record<string, string | number>) => string;

const i18n = createInstance({
  lng: 'en',
  resources: {},
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});
void i18n.init();

/** Each feature brings its own namespace, so its words load with it and not before. */
export function defineStrings<Tree extends Strings>(namespace: string, strings: Translated<Tree>) {
  for (const language of languages) i18n.addResourceBundle(language, namespace, strings[language]);

  function translatorFor(lng: Language): Translate<Tree> {
    return (key, values) =>
      i18n.t(key as string, {
        lng,
        ns: namespace,
        replace: values,
        count: typeof values?.count === 'number' ? values.count : undefined,
      });
  }

  const translators = { en: translatorFor('en'), es: translatorFor('es') };
  const translate: Translate<Tree> = (key, values) => translators[currentLanguage()](key, values);

  function useT() {
    'use no memo';
    return translators[useLanguage()];
  }

  return { useT, translate };
}
