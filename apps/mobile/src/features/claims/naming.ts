import type { LossType } from '@insurance/domain/claim';
import { dateIn } from '@insurance/domain/dates';
import { useFormat } from '../../services/i18n';
import { useT } from './strings';

export function useLossName() {
  const t = useT();
  return (lossType: LossType = 'other') => t(`lossTypes.${lossType}`);
}

/** The day of an instant, in the device's time zone. */
export function useDayOf() {
  const format = useFormat();
  return (instant: string) => format.date(dateIn(undefined, new Date(instant)));
}
