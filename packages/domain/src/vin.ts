import { numberKey } from './policy';

/** A VIN as people type or paste it, in its one spelling. It never has an I, an O or a Q. */
export function parseVin(typed: string): string | null {
  const vin = numberKey(typed);
  return /^[A-HJ-NPR-Z0-9]{17}$/.test(vin) ? vin : null;
}

// From 49 CFR 565.15. A character's value is its place in this line, modulo ten.
const VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

/** False for most typing slips, but also for many real cars that were built for other markets. */
export function checkDigitHolds(vin: string): boolean {
  const sum = WEIGHTS.reduce(
    (total, weight, place) => total + weight * (VALUES.indexOf(vin.charAt(place)) % 10),
    0,
  );
  return vin[8] === '0123456789X'[sum % 11];
}

/** A model year can begin on January 2 of the year before, and makers announce it earlier still. */
export const latestModelYear = () => new Date().getFullYear() + 2;

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';

/**
 * The model years that a VIN can stand for, likeliest first. The codes repeat every 30 years, and
 * cars and light trucks mark the later round with a letter in seventh place.
 */
export function modelYearsOf(vin: string): number[] {
  const place = YEAR_CODES.indexOf(vin.charAt(9));
  if (place < 0) return [];
  const rounds = /\d/.test(vin.charAt(6)) ? [1980, 2010] : [2010, 1980];
  return rounds.map((first) => first + place).filter((year) => year <= latestModelYear());
}
