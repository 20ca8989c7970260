/** A change and its price as labelled lines: the same in the app, the console and the confirmation. */
import { addressLine, nameOfVehicle, type Change, type VehicleFacts } from './change';
import { formatDate, type CalendarDate } from './dates';
import type { Language } from './language';
import { cents, formatMoney, fromDecimal } from './money';

export type Detail = [label: string, value: string];

const labels = {
  en: {
    vehicle: 'Vehicle',
    joining: 'New vehicle',
    leaving: 'Replaces',
    driver: 'Driver',
    dob: 'Date of birth',
    licence: 'License',
    address: 'New address',
    period: 'Period',
    until: 'to',
    dueNow: 'Due now',
    creditNow: 'Credited now',
    later: 'On later bills',
  },
  es: {
    vehicle: 'Vehículo',
    joining: 'Vehículo nuevo',
    leaving: 'Reemplaza a',
    driver: 'Conductor',
    dob: 'Fecha de nacimiento',
    licence: 'Licencia',
    address: 'Dirección nueva',
    period: 'Período',
    until: 'al',
    dueNow: 'A pagar ahora',
    creditNow: 'A su favor ahora',
    later: 'En facturas futuras',
  },
};

const vehicleDetails = (label: string, vehicle: VehicleFacts): Detail[] => [
  [label, nameOfVehicle(vehicle)],
  ['VIN', vehicle.vin],
];

export function detailsOf({ kind, payload }: Change, language: Language): Detail[] {
  const words = labels[language];
  switch (kind) {
    case 'addVehicle':
    case 'removeVehicle':
      return vehicleDetails(words.vehicle, payload);
    case 'replaceVehicle':
      return [
        ...vehicleDetails(words.joining, payload),
        ...vehicleDetails(words.leaving, payload.replaces),
      ];
    case 'addDriver':
    case 'removeDriver':
      return [
        [words.driver, payload.name],
        [words.dob, formatDate(payload.dob, language)],
        [words.licence, `${payload.licenceState} ${payload.licenceNumber}`],
      ];
    case 'address':
      return [[words.address, addressLine(payload)]];
  }
}

/** `+$84.00`, `-$12.50` or `$0.00` */
export function formatDelta(decimal: string): string {
  const amount = fromDecimal(decimal);
  return `${amount > 0 ? '+' : ''}${formatMoney(amount)}`;
}

interface Price {
  premiumDelta: string;
  dueNow: string;
  periodStart: CalendarDate;
  periodEnd: CalendarDate;
}

/** The period that a premium effect covers, and when it is paid. */
export function priceDetailsOf(price: Price, language: Language): Detail[] {
  const words = labels[language];
  const [start, end] = [price.periodStart, price.periodEnd].map((day) => formatDate(day, language));
  const now = fromDecimal(price.dueNow);
  const later = cents(fromDecimal(price.premiumDelta) - now);

  const details: Detail[] = [
    [words.period, `${start} ${words.until} ${end}`],
    [now < 0 ? words.creditNow : words.dueNow, formatMoney(cents(Math.abs(now)))],
  ];
  return later === 0 ? details : [...details, [words.later, formatMoney(later)]];
}
