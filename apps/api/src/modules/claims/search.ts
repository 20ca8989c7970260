/**
 * The queue's search, on PostgreSQL's own text index. Words are cut here, not by its parser, which
 * would read the dash of a policy number as a minus sign and would keep accents.
 */
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/engine';
import { claims, searchBeginnings } from '../../db/schema/claims';

const LONGEST_WORD = 60;
const MOST_QUERY_WORDS = 8;
const FEW_MATCHES = 1000;

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => truncate(word));
}

const truncate = (word: string) => [...word].slice(0, LONGEST_WORD).join('');

/** A number is found with or without its dashes, and by its last run of digits alone. */
function spellingsOf(number: string): string[] {
  const words = wordsOf(number);
  const joined = truncate(words.join(''));
  return [...words, joined, joined.replace(/^\D+/, ''), joined.slice(-10).replace(/\D/g, '')];
}

type Texts = (string | null | undefined)[];

export function searchWords({ numbers = [], names = [] }: { numbers?: Texts; names?: Texts }) {
  const words = [
    ...numbers.flatMap((number) => spellingsOf(number ?? '')),
    ...names.flatMap((name) => wordsOf(name ?? '')),
  ];
  return [...new Set(words)].join(' ');
}

/** Every typed word must match, or all of them run together must. */
function queryFor(words: string[], suffix: '' | ':*') {
  const each = words.map((word) => word + suffix).join(' & ');
  return sql`${`(${each}) | ${truncate(words.join(''))}${suffix}`}::tsquery`;
}

/**
 * The condition for a search, in which each typed word begins a word of the claim.
 *
 * PostgreSQL's own prefix match reads all that each word matches, so the `PA` of a policy number
 * would cost as much as there are claims. The index holds beginnings as whole words instead, and
 * among those it goes by the rarest. Only where matches are many is the list read in its own
 * order, which soon fills a page.
 */
export async function searchFor(db: Database, typed: string) {
  const words = wordsOf(typed).slice(0, MOST_QUERY_WORDS);
  if (words.length === 0) return sql`false`;

  const { rows } = await db.execute<{ id: string }>(sql`
    with found as materialized (
      select id from ${claims} where ${searchBeginnings} @@ ${queryFor(words, '')}
    )
    select id from found limit ${FEW_MATCHES}`);
  const ids = rows.map(({ id }) => id);
  if (ids.length < FEW_MATCHES) return sql`${claims.id} = any(${sql.param(ids)})`;
  return sql`${claims.searchWords} @@ ${queryFor(words, ':*')}`;
}
