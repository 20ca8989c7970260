/**
 * The queue's search, on PostgreSQL's own text index. Words are cut here, not by its parser, which
 * would read the dash of a policy number as a minus sign and would keep accents.
 */
import { inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/engine';
import { claims } from '../../db/schema/claims';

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

/** Every typed word must begin a word of the claim, or all of them run together must. */
function matches(typed: string) {
  const words = wordsOf(typed).slice(0, MOST_QUERY_WORDS);
  if (words.length === 0) return sql`false`;
  const query = `(${words.map((word) => `${word}:*`).join(' & ')}) | ${truncate(words.join(''))}:*`;
  return sql`${claims.searchWords} @@ ${query}::tsquery`;
}

/**
 * The condition for a search. PostgreSQL takes any prefix for a common one, and would walk all
 * claims in the list's order to find a rare one, so few matches are fetched from the index first.
 */
export async function searchFor(db: Database, typed: string) {
  const condition = matches(typed);
  const { rows } = await db.execute<{ id: string }>(sql`
    with found as materialized (select id from ${claims} where ${condition})
    select id from found limit ${FEW_MATCHES}`);
  const ids = rows.map(({ id }) => id);
  return ids.length < FEW_MATCHES ? inArray(claims.id, ids) : condition;
}
