/** What a change to a policy is, and how it reads in a line. */
import type { CalendarDate } from './dates';
import type { Language, Translated } from './language';
import type { StateCode } from './states';

export interface VehicleFacts {
  vin: string;
  year: number;
  make: string;
  model: string;
}

export interface DriverFacts {
  name: string;
  dob: CalendarDate;
  licenceNumber: string;
  licenceState: StateCode;
}

export interface Address {
  street: string;
  city: string;
  state: StateCode;
  zip: string;
}

/** What leaves a policy is described in full, so that the request still reads once it has gone. */
type Leaving<Facts> = Facts & { id: string };

export type Change =
  | { kind: 'addVehicle'; payload: VehicleFacts }
  | { kind: 'replaceVehicle'; payload: VehicleFacts & { replaces: Leaving<VehicleFacts> } }
  | { kind: 'removeVehicle'; payload: Leaving<VehicleFacts> }
  | { kind: 'addDriver'; payload: DriverFacts }
  | { kind: 'removeDriver'; payload: Leaving<DriverFacts> }
  | { kind: 'address'; payload: Address };

export type ChangeKind = Change['kind'];

export const changeKindNames: Record<ChangeKind, Translated> = {
  addVehicle: { en: 'Add a vehicle', es: 'Agregar un vehículo' },
  replaceVehicle: { en: 'Replace a vehicle', es: 'Reemplazar un vehículo' },
  removeVehicle: { en: 'Remove a vehicle', es: 'Quitar un vehículo' },
  addDriver: { en: 'Add a driver', es: 'Agregar un conductor' },
  removeDriver: { en: 'Remove a driver', es: 'Quitar un conductor' },
  address: { en: 'Change address', es: 'Cambiar la dirección' },
};

export const changeKinds = Object.keys(changeKindNames) as [ChangeKind, ...ChangeKind[]];

export const nameOfVehicle = ({ year, make, model }: Omit<VehicleFacts, 'vin'>) =>
  `${year} ${make} ${model}`;

export const addressLine = ({ street, city, state, zip }: Address) =>
  `${street}, ${city}, ${state} ${zip}`;

/** The vehicle, driver or address that a change is about. */
export function subjectOf({ kind, payload }: Change): string {
  if (kind === 'address') return addressLine(payload);
  return 'vin' in payload ? nameOfVehicle(payload) : payload.name;
}

export function titleOf(change: Change, language: Language): string {
  return `${changeKindNames[change.kind][language]}: ${subjectOf(change)}`;
}
