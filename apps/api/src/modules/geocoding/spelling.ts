const inFull = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['pt', 'port'],
  ['hts', 'heights'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

const postalNames = new Map([
  ['nyc', 'newyork'],
  ['newyorkcity', 'newyork'],
  ['thebronx', 'bronx'],
  ['elbronx', 'bronx'],
  ['nuevayork', 'newyork'],
  ['nuevaorleans', 'neworleans'],
  ['filadelfia', 'philadelphia'],
]);

/** The words of a text, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/[\p{M}'’ʻ]/gu, '');
  return plain.toLowerCase().match(/[a-z\d]+/g) ?? [];
}

/** What all spellings of a town's name share: `St. Louis` and `saint louis`, `O'Fallon` and `O Fallon`. */
export function townKey(name: string): string {
  const key = wordsOf(name)
    .map((word) => inFull.get(word) ?? word)
    .join('');
  return postalNames.get(key) ?? key;
}
