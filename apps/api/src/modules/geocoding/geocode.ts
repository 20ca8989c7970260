import { milesBetween, type Position } from '@insurance/domain/geo';
import type { ProblemCode } from '@insurance/domain/problems';
import { parseState, type StateCode } from '@insurance/domain/states';
import { townKey, wordsOf } from './spelling';
import { townTable, type Town, type TownTable } from './towns';

/** The middle of a ZIP code or a town, and never a street address. */
interface Locality extends Position {
  label: string;
  city: string;
  state: StateCode;
  zip: string | null;
}

const COUNTRY = /\b(u\.?s\.?a?|united states( of america)?|estados unidos|ee\.? ?uu)\W*$/i;
const ZIP_AT_END = /(?<!\d|(?:box|apt|suite|unit|#)\W*)(\d{5})(?:[\s\-‐-―]*\d{4})?\W*$/i;
/** Farther than this from every ZIP code, a position is abroad or at sea. */
const FARTHEST_MI = 100;
const MILES_PER_DEGREE = 69;

/** The prefixes of the armed forces in Europe, the Americas and the Pacific. */
export const isMilitaryZip = (zip: string) => /^(09|340|96[2-6])/.test(zip);

/** The places that a ZIP code, a town or an address may mean, the largest first, or why there is none. */
export async function geocode(typed: string): Promise<[Locality, ...Locality[]] | ProblemCode> {
  const table = await townTable();
  const text = typed.replace(COUNTRY, '');

  const zip = ZIP_AT_END.exec(text)?.[1];
  if (zip) {
    if (isMilitaryZip(zip)) return 'zip_military';
    const town = table.byZip.get(Number(zip));
    const entry = town?.zips.find(([number]) => number === Number(zip));
    return town && entry ? [describeZip(town, entry)] : 'zip_unknown';
  }
  if (/^[\d\s-]+$/.test(text)) return 'zip_unknown';

  const [largest, ...others] = townsNamedIn(text, table).map(describeTown);
  return largest ? [largest, ...others] : 'town_unknown';
}

function townsNamedIn(text: string, { byName }: TownTable): Town[] {
  const parts = text.split(/[,\n]/).map(wordsOf);
  const [last = [], beforeLast = []] = parts.filter((words) => words.length > 0).reverse();
  const named = (words: string[]) => byName.get(townKey(words.join(' '))) ?? [];

  for (const stateWords of endingsOf(last)) {
    const state = parseState(stateWords.join(' '));
    if (!state) continue;
    const isAfterComma = stateWords.length === last.length;
    // With no comma after the street, the town is the longest ending that names one.
    for (const townWords of endingsOf(
      isAfterComma ? beforeLast : last.slice(0, -stateWords.length),
    )) {
      const town = named(townWords).find((candidate) => candidate.state === state);
      if (town) return [town];
    }
    // In `Nowhere, Washington` the last word is a state. In `1 Broadway, New York` it is a town.
    if (isAfterComma && /^[a-z]/.test(beforeLast.join(''))) return [];
  }
  return named(last);
}

const endingsOf = (words: string[]) => words.map((_, start) => words.slice(start));

/** The ZIP code whose middle is nearest. Close to a border, that may be in the next state. */
export async function localityNear(position: Position): Promise<Locality | undefined> {
  let nearest: Locality | undefined;
  let least = FARTHEST_MI;
  for (const town of (await townTable()).towns) {
    for (const entry of town.zips) {
      if (Math.abs(entry[1] - position.lat) * MILES_PER_DEGREE > least) continue;
      const miles = milesBetween(position, { lat: entry[1], lng: entry[2] });
      if (miles >= least) continue;
      least = miles;
      nearest = describeZip(town, entry);
    }
  }
  return nearest;
}

function describeTown({ name, state, lat, lng }: Town): Locality {
  return { lat, lng, label: `${name}, ${state}`, city: name, state, zip: null };
}

function describeZip(town: Town, [number, lat, lng]: Town['zips'][0]): Locality {
  const zip = String(number).padStart(5, '0');
  const whole = describeTown(town);
  return { ...whole, lat, lng, label: `${whole.label} ${zip}`, zip };
}
