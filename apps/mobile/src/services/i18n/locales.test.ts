import { readdirSync } from 'node:fs';
import path from 'node:path';
import { problems } from '@insurance/domain/problems';

const source = path.resolve(__dirname, '../..');
const folders = readdirSync(source, { recursive: true, encoding: 'utf8' }).filter(
  (entry) => path.basename(entry) === 'locales',
);

/** Each string's key with the placeholders that it uses, or `EMPTY`. */
function outline(strings: unknown, key = ''): string[] {
  if (typeof strings !== 'string') {
    return Object.entries(strings as object).flatMap(([name, inner]) =>
      outline(inner, `${key}.${name}`),
    );
  }
  const placeholders = [...new Set(strings.match(/{{\w+}}/g))].sort();
  return [`${key} ${strings.trim() ? placeholders.join('') : 'EMPTY'}`];
}

test.each(folders)('%s has every string in both languages', (folder) => {
  const english = outline(jest.requireActual(path.join(source, folder, 'en')).en);
  const spanish = outline(jest.requireActual(path.join(source, folder, 'es')).es);

  expect(english).not.toEqual([]);
  expect(english.filter((line) => line.endsWith('EMPTY'))).toEqual([]);
  expect(spanish.sort()).toEqual(english.sort());
});

/** Words that have a chosen equivalent, so that one thing has one name on every screen. */
const AVOIDED = {
  en: /\b(licence|tyre|cancelled|authoris\w+|colour|adjuster|auto-pay|postcode)\b/gi,
  es: /\b(importes?|cristal(es)?|reclamaci\w+|coches?|carros?|app|tus?|en carretera)\b/gi,
};

const sentencesOf = (strings: unknown): string[] =>
  typeof strings === 'string' ? [strings] : Object.values(strings as object).flatMap(sentencesOf);

test.each(['en', 'es'] as const)('%s keeps to its chosen terms', (language) => {
  const sentences = [
    ...folders.map((folder) => jest.requireActual(path.join(source, folder, language))[language]),
    ...Object.values(problems).map((problem) => problem[language]),
  ].flatMap(sentencesOf);

  expect(sentences.filter((sentence) => sentence.match(AVOIDED[language]))).toEqual([]);
});
