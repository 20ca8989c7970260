import { CellFault, invalid } from '../faults';

export type Value = string | number | boolean | null;

/** What a cell's meaning can depend on. */
export interface Circumstances {
  timeZone: string;
  /** No `as_of` may be later than this, in milliseconds. */
  latestCutOff: number;
}

/** Turns a tidied cell into its value, or throws a `CellFault`. */
export type Reader<Result extends Value = Value> = (
  text: string,
  circumstances: Circumstances,
) => Result;

const PLAIN = /^[!-&(-<>-~](?: ?[!-~])*$/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
/** The two ways in which people stop Excel from reading a cell as a number. */
const KEPT_AS_TEXT = /^="(.*)"$|^'(\d[\d-]*)$/;
/** A control character, a byte that was no character, or UTF-8 that was read as Windows-1252. */
const GARBLED = /[\p{Cc}\p{Surrogate}\ufffd]|[ÂÃ][\u00a1-\u00bf]|â€/u;

/** One spelling for text that looks the same, on one line and with single spaces. */
export function tidy(cell: string): string {
  if (cell === '' || PLAIN.test(cell)) return cell;
  const text = cell.normalize().replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
  if (GARBLED.test(text)) {
    throw invalid('This has garbled characters. Save the file as "CSV UTF-8".');
  }
  return text.replace(KEPT_AS_TEXT, '$1$2');
}

const NOTHING = /^(?:null|n\/a|\\N|-)?$/i;
const FORMULA_ERROR = /^#(?:#+|N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;

export function required<Result extends Value>(read: Reader<Result>): Reader<Result> {
  return (text, circumstances) => {
    if (text === '') throw new CellFault('required', 'This is required.');
    if (FORMULA_ERROR.test(text)) throw invalid("This is a spreadsheet's error, not a value.");
    return read(text, circumstances);
  };
}

export function orBlank<Result extends Value>(read: Reader<Result>): Reader<Result | null> {
  const readFilled = required(read);
  return (text, circumstances) => (NOTHING.test(text) ? null : readFilled(text, circumstances));
}
