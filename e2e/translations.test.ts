/**
 * Finds every English wording in the source with its Spanish, wherever it is kept: the app's strings
 * and guides, emails, notifications, PDFs and error codes. Types alone would let an empty, copied or
 * shortened one through.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

const FOLDERS = ['apps/api/src', 'apps/mobile/src', 'packages/domain/src'];
const files = [
  ...FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
  ).filter((file) => /\.tsx?$/.test(file) && !/\.test\.|testing/.test(file)),
  'apps/mobile/app.config.ts',
];

const parse = (file: string) =>
  ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest, true);

function within(node: ts.Node): ts.Node[] {
  const inner: ts.Node[] = [];
  node.forEachChild((child) => void inner.push(child, ...within(child)));
  return inner;
}

const isLanguageCode = (node: ts.Node) => ts.isStringLiteral(node) && /^e[ns]$/.test(node.text);

/** The sentences under a node, by their keys. A value that goes into one stands as `{{its code}}`. */
function sentencesOf(node: ts.Node | undefined, key = ''): [string, string][] {
  if (!node || isLanguageCode(node)) return [];
  if (ts.isPropertyAssignment(node)) {
    return sentencesOf(node.initializer, `${key}.${node.name.getText()}`);
  }
  if (ts.isStringLiteralLike(node)) return [[key, node.text]];
  if (ts.isTemplateExpression(node)) {
    const spans = node.templateSpans.map(({ expression, literal }) => {
      const code = expression.getText().replace(/'[^']*'|\.e[ns]\b|\W/g, '');
      return `{{${code}}}${literal.text}`;
    });
    return [[key, node.head.text + spans.join('')]];
  }
  const parts: [string, string][][] = [];
  node.forEachChild((child) => {
    const place = ts.isObjectLiteralExpression(node) ? '' : `.${parts.length}`;
    parts.push(sentencesOf(child, key + place));
  });
  return parts.flat();
}

/** `{ en, es }` in one file, or `en.ts` beside `es.ts`. */
function pairsIn(file: string) {
  const valueOf = (nodes: readonly ts.Node[], name: string) =>
    nodes
      .filter((node) => ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node))
      .find((node) => node.name.getText() === name)?.initializer;

  const nodes = within(parse(file));
  if (file.endsWith('/en.ts')) {
    const spanish = within(parse(file.replace(/en\.ts$/, 'es.ts')));
    return [[valueOf(nodes, 'en'), valueOf(spanish, 'es')]];
  }
  return nodes
    .filter(ts.isObjectLiteralExpression)
    .map(({ properties }) => [valueOf(properties, 'en'), valueOf(properties, 'es')]);
}

const wordings = files.flatMap((file) =>
  pairsIn(file).flatMap((pair) => {
    const [english, spanish] = pair.map((node) => new Map(sentencesOf(node)));
    return [...new Set([...english.keys(), ...spanish.keys()])].map((key) => ({
      where: `${file} ${key}`,
      en: english.get(key) ?? '',
      es: spanish.get(key) ?? '',
    }));
  }),
);

const valuesIn = (sentence: string) => [...new Set(sentence.match(/{{\w*}}/g))].sort().join();
const wordsIn = (sentence: string) => sentence.replace(/{{\w*}}/g, '').match(/\p{L}+/gu) ?? [];

test.each(['/locales/', '/guides/', '/letters.ts', '/announce.ts', '/problems/', 'app.config'])(
  'wordings are found in %s',
  (place) => {
    expect(wordings.some(({ where }) => where.includes(place))).toBe(true);
  },
);

test('every wording is in both languages, with the same values', () => {
  const SAME_IN_BOTH = ['VIN', 'No', 'Auto', 'Demo', 'mi'];
  const isCopied = (en: string, es: string) =>
    en === es && wordsIn(en).some((word) => !SAME_IN_BOTH.includes(word));

  const faulty = wordings.filter(
    ({ en, es }) => !en.trim() !== !es.trim() || isCopied(en, es) || valuesIn(en) !== valuesIn(es),
  );
  expect(faulty).toEqual([]);
});

/** Words that have a chosen equivalent, so that one thing has one name everywhere, said to usted. */
const AVOIDED = {
  en: /^(licence|tyre|cancelled|authoris\w+|colour|adjuster|postcode)$/i,
  es: /^(importes?|cristal(es)?|reclamaci.+|coches?|carros?|app|ajustes|móvil|tus?|tú|ti|puedes)$/i,
};

test.each(['en', 'es'] as const)('%s keeps to its chosen terms', (language) => {
  const straying = wordings.filter((wording) =>
    wordsIn(wording[language]).some((word) => AVOIDED[language].test(word)),
  );
  expect(straying).toEqual([]);
});

test('no screen has words of its own, outside its strings', () => {
  const SPOKEN = /^(aria-label|label|title|message|detail|hint|placeholder|filename|alt)$/;
  const isSpoken = ({ parent }: ts.Node) => {
    const holder = ts.isJsxExpression(parent) ? parent.parent : parent;
    return (
      ts.isJsxElement(holder) || (ts.isJsxAttribute(holder) && SPOKEN.test(holder.name.getText()))
    );
  };
  const textOf = (node: ts.Node) => {
    if (ts.isJsxText(node)) return node.text;
    const isText = ts.isStringLiteralLike(node) || ts.isTemplateExpression(node);
    return isText && isSpoken(node) ? (sentencesOf(node)[0]?.[1] ?? '') : '';
  };

  const stray = files
    .filter((file) => file.endsWith('.tsx'))
    .flatMap((file) => within(parse(file)).map((node) => ({ file, words: wordsIn(textOf(node)) })))
    .filter(({ words }) => words.some((word) => !['VIN', 'NAIC', 'pdf'].includes(word)));
  expect(stray).toEqual([]);
});
