/** Which changes a policy allows. The form, the request, the quote and its acceptance all ask. */
import { ageOn, YOUNGEST_DRIVER } from './age';
import type { Change, ChangeKind } from './change';
import { addDays, type CalendarDate } from './dates';
import type { PolicyStatus, PolicyType } from './policy';
import type { ProblemCode } from './problems';

const FURTHEST_DAYS_AHEAD = 365;

/** On the policy from `addedOn` up to, and not on, `removedOn`. */
interface Member {
  id: string;
  addedOn: CalendarDate | null;
  removedOn: CalendarDate | null;
}

/** With the vehicles and drivers that are on it today or are due to join it. */
interface ChangeablePolicy {
  type: PolicyType;
  status: PolicyStatus;
  vehicles: (Member & { vin: string })[];
  drivers: (Member & { name: string; dob: CalendarDate })[];
}

export function effectiveDateFault(day: CalendarDate, today: CalendarDate) {
  if (day < today) return 'effective_date_past';
  return day > addDays(today, FURTHEST_DAYS_AHEAD) ? 'effective_date_far' : null;
}

export function offersChange({ type }: Pick<ChangeablePolicy, 'type'>, kind: ChangeKind): boolean {
  return type === 'auto' || kind === 'address';
}

const isOn = ({ addedOn, removedOn }: Member, day: CalendarDate) =>
  (addedOn === null || addedOn <= day) && (removedOn === null || removedOn > day);

function canLeave(members: Member[], id: string, day: CalendarDate) {
  return members.some((member) => member.id === id && !member.removedOn && isOn(member, day));
}

/** Whether some day from `day` on would have none of the others, counting changes yet to come. */
function isLast(members: Member[], id: string, day: CalendarDate) {
  const others = members.filter((member) => member.id !== id);
  const departures = others.flatMap(({ removedOn }) => removedOn ?? []).filter((on) => on > day);
  return [day, ...departures].some((on) => !others.some((other) => isOn(other, on)));
}

function leavingRefusal(members: Member[], id: string, day: CalendarDate, ifLast: ProblemCode) {
  if (!canLeave(members, id, day)) return 'not_on_policy';
  return isLast(members, id, day) ? ifLast : null;
}

type Person = { name: string; dob: CalendarDate };

export const isSamePerson = (one: Person, other: Person) =>
  one.dob === other.dob && one.name.toLowerCase() === other.name.toLowerCase();

/** Why a change cannot take effect on a day, or null. Each refusal's wording takes a `phone`. */
export function refusalOf(
  { kind, payload }: Change,
  policy: ChangeablePolicy,
  day: CalendarDate,
): ProblemCode | null {
  const { vehicles, drivers } = policy;
  const hasVin = (vin: string) => vehicles.some((vehicle) => vehicle.vin === vin);
  if (policy.status !== 'active') return 'change_policy_inactive';
  if (!offersChange(policy, kind)) return 'change_needs_auto_policy';

  switch (kind) {
    case 'addVehicle':
      return hasVin(payload.vin) ? 'vin_on_policy' : null;
    case 'replaceVehicle':
      if (hasVin(payload.vin)) return 'vin_on_policy';
      return canLeave(vehicles, payload.replaces.id, day) ? null : 'not_on_policy';
    case 'removeVehicle':
      return leavingRefusal(vehicles, payload.id, day, 'last_vehicle');
    case 'addDriver':
      if (ageOn(day, payload.dob) < YOUNGEST_DRIVER) return 'driver_too_young';
      return drivers.some((driver) => isSamePerson(driver, payload)) ? 'driver_on_policy' : null;
    case 'removeDriver':
      return leavingRefusal(drivers, payload.id, day, 'last_driver');
    case 'address':
      return null;
  }
}
