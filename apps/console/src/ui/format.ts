import { formatDate, formatInstant } from '@insurance/domain/dates';
import { formatMoney, fromDecimal } from '@insurance/domain/money';
import { deployment } from '../services/deployment';

/** In the insurer's time zone, so that colleagues in two places read the same time. */
export const showInstant = (instant: string) =>
  formatInstant(instant, 'en', deployment.insurer.timeZone);

export const showDate = (date: string) => formatDate(date, 'en');

export const showMoney = (decimal: string) => formatMoney(fromDecimal(decimal));

export const showCount = (count: number) => count.toLocaleString('en-US');

/** `no_payment` and `addVehicle` as `No payment` and `Add vehicle`. */
export function showName(wireName: string) {
  const words = wireName.replace(/[_.-]|(?<=[a-z])(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** How long ago, in the one unit that matters: `5 min`, `3 h`, `12 d`. */
export function showAge(instant: string) {
  const minutes = Math.max(Math.floor((Date.now() - Date.parse(instant)) / 60_000), 0);
  if (minutes < 60) return `${minutes} min`;
  return minutes < 48 * 60 ? `${Math.floor(minutes / 60)} h` : `${Math.floor(minutes / 1440)} d`;
}
