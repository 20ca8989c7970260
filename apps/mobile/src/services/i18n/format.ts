import { formatDate, formatInstant, formatTime, type CalendarDate } from '@insurance/domain/dates';
import { formatMoney, fromDecimal } from '@insurance/domain/money';
import { useLanguage } from './language';

/** Turns the API's values into words in the reader's language. */
export function useFormat() {
  const language = useLanguage();
  return {
    money: (decimal: string) => formatMoney(fromDecimal(decimal)),
    date: (date: CalendarDate) => formatDate(date, language),
    instant: (instant: string | Date) => formatInstant(instant, language),
    time: (instant: string | Date) => formatTime(instant, language),
  };
}
