export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

/** One value for each language that the product speaks. */
export type Translated<Value = string> = Record<Language, Value>;

/** Customers live in the US whichever language they read, so dates and money follow its customs. */
export const localeOf: Translated = { en: 'en-US', es: 'es-US' };

export async function inEachLanguage<Value>(
  make: (language: Language) => Promise<Value>,
): Promise<Translated<Value>> {
  return { en: await make('en'), es: await make('es') };
}

/** `Nuevo México` as `Nuevo Mexico`. */
export const withoutAccents = (text: string) =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
