export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

/** One value for each language that the product speaks. */
export type Translated<Value = string> = Record<Language, Value>;

/** Customers live in the US whichever language they read, so dates and money follow its customs. */
export const localeOf: Translated = { en: 'en-US', es: 'es-US' };
