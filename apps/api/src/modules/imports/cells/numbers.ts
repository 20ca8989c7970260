import { cents, fromDecimal, parseMoney, type Cents } from '@insurance/domain/money';
import { latestModelYear } from '@insurance/domain/vin';
import { ambiguous, invalid } from '../faults';

/** Nearly every cell, so it skips the search through other spellings. */
const PLAIN_AMOUNT = /^-?\d{1,7}\.\d\d$/;
/** Excel's accounting format shows zero as a dash. */
const ACCOUNTING_ZERO = /^\$ ?-$/;

export function money(cell: string): Cents {
  if (PLAIN_AMOUNT.test(cell)) return fromDecimal(cell);
  if (ACCOUNTING_ZERO.test(cell)) return cents(0);
  // Databases export money with four decimals.
  const amount = parseMoney(cell.replace(/(\.\d\d)00+$/, '$1').replace(/^USD ?| ?(USD|\$)$/, ''));
  if (amount !== null) return amount;
  if (/^\D*[1-9]\d{0,2}\.\d{3}\D*$/.test(cell)) {
    throw ambiguous('the dot could mark thousands or decimals. Write it like 1200.00 or 1.20.');
  }
  if (/^-?\d[.,\d]*E[+-]?\d+$/i.test(cell)) {
    throw ambiguous('a spreadsheet may have rounded this amount. Write it in full, like 1200.50.');
  }
  throw invalid('Write dollars and whole cents under ten million, like 1200.50.');
}

export function unsignedMoney(cell: string): Cents {
  const amount = money(cell);
  if (amount < 0) throw invalid('This cannot be negative.');
  return amount;
}

export function modelYear(cell: string): number {
  if (/^'?\d\d$/.test(cell)) throw ambiguous('the year has two digits. Write all four.');
  const year = Number(/^(\d),?(\d{3})(?:\.0+)?$/.exec(cell)?.slice(1).join(''));
  if (!(year >= 1886 && year <= latestModelYear())) {
    throw invalid('Write a model year, like 2021.');
  }
  return year;
}

export const degrees = (most: number) => (cell: string) => {
  const plain = cell.replace(',', '.').replace('−', '-');
  if (!/^[-+]?\d+(?:\.\d+)?(?:e[+-]?0?\d)?$/i.test(plain) || Math.abs(Number(plain)) > most) {
    throw invalid(`Write decimal degrees from -${most} to ${most}, like 41.7658.`);
  }
  return Number(plain);
};
