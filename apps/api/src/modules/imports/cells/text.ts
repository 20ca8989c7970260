import * as fields from '@insurance/domain/fields';
import { numberKey, parseZip } from '@insurance/domain/policy';
import { parseState } from '@insurance/domain/states';
import { ambiguous, invalid } from '../faults';

export const text = (longest: number) => (cell: string) => {
  if (cell.length > longest) throw invalid(`This is longer than ${longest} characters.`);
  return cell;
};

/** Digits that are a name and not a quantity, which a spreadsheet cannot tell. */
function unrounded(cell: string): string {
  if (/^\d(?:[.,]\d+)?E\+\d+$/i.test(cell)) {
    throw ambiguous(
      'a spreadsheet rounded this to a number like 1.2E+11. Export it again with the column as text.',
    );
  }
  return /^\d+\.0$/.test(cell) ? cell.slice(0, -2) : cell;
}

export const identifier = (longest: number) => {
  const read = text(longest);
  return (cell: string) => {
    if (!/[\p{L}\d]/u.test(cell)) throw invalid('This needs a letter or a digit.');
    return read(unrounded(cell));
  };
};

export const policyNumber = identifier(40);

export function vin(cell: string): string {
  const key = numberKey(unrounded(cell));
  if (!/^[A-Z\d]{1,17}$/.test(key)) throw invalid('A VIN has up to 17 letters and digits.');
  return key;
}

export function email(cell: string): string {
  const { data } = fields.email.safeParse(cell);
  if (!data) throw invalid('Write one email address, like name@example.com.');
  return data;
}

export function phone(cell: string): string {
  const number = unrounded(cell);
  const withoutExtension = number.replace(/,? ?(?:x|ext\.?) ?\d{1,6}$/i, '');
  if (!fields.phone.safeParse(withoutExtension).success) {
    throw invalid('Write one phone number, like 860-555-0100.');
  }
  return number;
}

export function state(cell: string): string {
  const code = parseState(cell);
  if (!code) throw invalid('Write a US state or territory, like CT.');
  return code;
}

/** The lowest ZIP is 00501, so a spreadsheet can have dropped up to two zeros. */
export function zip(cell: string): string {
  const [, first = '', plusFour] = /^(\d{3,5})(?: ?[-–]? ?(\d{4}))?$/.exec(unrounded(cell)) ?? [];
  const five = first && parseZip(first.padStart(5, '0'));
  if (!five) throw invalid('Write a ZIP code, like 06103 or 06103-1234.');
  return plusFour ? `${five}-${plusFour}` : five;
}

export function oneOf(values: readonly string[], synonyms: Record<string, string> = {}) {
  const bySpelling = new Map(Object.entries(synonyms));
  for (const value of values) bySpelling.set(value, value);
  return (cell: string) => {
    const value = bySpelling.get(cell.toLowerCase());
    if (!value) throw invalid(`Write one of: ${values.join(', ')}.`);
    return value;
  };
}

export function yesOrNo(cell: string): boolean {
  if (/^(?:y|yes|t|true|1)$/i.test(cell)) return true;
  if (/^(?:n|no|f|false|0)$/i.test(cell)) return false;
  throw invalid('Write Y or N, or true or false.');
}
