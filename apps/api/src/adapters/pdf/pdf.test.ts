import { expect, test } from 'vitest';
import insurer from '../../../../../config/demo-insurer.json' with { type: 'json' };
import { renderPdf, type PdfBlock } from '.';
import { runsOf } from './runs';
import { readPdf } from './testing';

const pagesOf = async (blocks: PdfBlock[]) =>
  readPdf(await renderPdf({ insurer, language: 'en', title: 'A letter', blocks }));

const UNSHAPED = [
  'Nguyễn Thị Phương',
  'Łukasz Şahin',
  '王小明',
  '髙橋さくら',
  '김민준',
  'Дмитрий Їжак',
  'Γιώργος',
  'Արամ',
  'דוד',
];
const SHAPED = ['محمد عبد الله', 'अर्जुन श्रीवास्तव', 'สมชาย น้ำใจดี', 'অর্জুন', 'ਸਿੰਘ', 'សុខា', 'தமிழ்'];

test.each([...UNSHAPED, ...SHAPED])('every letter of %s has a glyph', (name) => {
  const glyphs = runsOf(name, 700).flatMap(({ font, text }) => font.layout(text).glyphs);
  expect(glyphs.length).toBeGreaterThan(0);
  expect(glyphs.filter((glyph) => glyph.id === 0)).toEqual([]);
});

test('a reader finds the names as they were written', async () => {
  const [page] = await pagesOf([{ rows: UNSHAPED.map((name) => ['Insured', name]) }]);
  for (const name of UNSHAPED) expect(page).toContain(name);
});

test('words that read from the right are drawn last first, and numbers keep their order', () => {
  const drawn = runsOf('To דוד (12) כהן.', 400).map((run) => run.text);
  expect(drawn).toEqual(['To ', 'כהן', ' ', '(', '12', ')', ' ', 'דוד', '.']);
});

test('long text flows on to further pages under the letterhead, and loses nothing', async () => {
  const words = Array.from({ length: 700 }, (_, index) => `word${index}`);
  const pages = await pagesOf([{ text: words.join(' ') }, { rows: [['Long', 'Z'.repeat(300)]] }]);

  expect(pages.length).toBeGreaterThan(1);
  for (const page of pages) expect(page).toContain(insurer.legalName);
  expect(pages.join(' ').match(/word\d+/g)).toEqual(words);
  expect(pages.join('').match(/Z/g)).toHaveLength(300);
});
