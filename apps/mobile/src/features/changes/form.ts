/** One form serves every kind of change. Each kind shows and checks only the fields that it needs. */
import type { Change, ChangeKind } from '@insurance/domain/change';
import { addressFields, driverFields, vehicleFields } from '@insurance/domain/change-fields';
import { effectiveDateFault } from '@insurance/domain/change-rules';
import { calendarDate, typed } from '@insurance/domain/fields';
import { todayIn } from '@insurance/domain/local-day';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { PolicyDetail } from '../policy';

/** Those that are not already on their way off the policy. */
export const staying = <Member extends { removedOn: string | null }>(members: Member[]) =>
  members.filter((member) => member.removedOn === null);

export function blankForm(policy: PolicyDetail, kind: ChangeKind) {
  const [first, second] = staying<{ id: string; removedOn: string | null }>(
    kind === 'removeDriver' ? policy.drivers : policy.vehicles,
  );
  const vehicle = { vin: '', year: '', make: '', model: '' };
  const driver = { name: '', dob: '', licenceNumber: '', licenceState: policy.state as string };
  const address = { street: '', zip: '', city: '', state: '' };
  return {
    effectiveDate: todayIn(policy.state),
    leaving: first && !second ? first.id : '',
    ...vehicle,
    ...driver,
    ...address,
  };
}

export type Typed = ReturnType<typeof blankForm>;
export type Asked = Change & { effectiveDate: string };
export type ChangeForm = UseFormReturn<Typed, unknown, Asked>;

const oneOf = <Member extends { id: string }>(members: Member[]) =>
  typed((id) => members.find((member) => member.id === id) ?? null, 'required');

export function schemaFor(policy: PolicyDetail, kind: ChangeKind) {
  const effectiveDate = calendarDate.superRefine((day, context) => {
    const fault = effectiveDateFault(day, todayIn(policy.state));
    if (fault) context.addIssue(fault);
  });
  const [vehicle, driver] = [oneOf(policy.vehicles), oneOf(policy.drivers)];

  const schemas: Record<ChangeKind, z.ZodType<Asked>> = {
    addVehicle: vehicleFields
      .extend({ effectiveDate })
      .transform(({ effectiveDate, ...payload }): Asked => ({
        kind: 'addVehicle',
        effectiveDate,
        payload,
      })),
    replaceVehicle: vehicleFields
      .extend({ effectiveDate, leaving: vehicle })
      .transform(({ effectiveDate, leaving, ...joining }): Asked => ({
        kind: 'replaceVehicle',
        effectiveDate,
        payload: { ...joining, replaces: leaving },
      })),
    removeVehicle: z
      .object({ effectiveDate, leaving: vehicle })
      .transform(({ effectiveDate, leaving }): Asked => ({
        kind: 'removeVehicle',
        effectiveDate,
        payload: leaving,
      })),
    addDriver: driverFields
      .extend({ effectiveDate })
      .transform(({ effectiveDate, ...payload }): Asked => ({
        kind: 'addDriver',
        effectiveDate,
        payload,
      })),
    removeDriver: z
      .object({ effectiveDate, leaving: driver })
      .transform(({ effectiveDate, leaving }): Asked => ({
        kind: 'removeDriver',
        effectiveDate,
        payload: leaving,
      })),
    address: addressFields
      .extend({ effectiveDate })
      .transform(({ effectiveDate, ...payload }): Asked => ({
        kind: 'address',
        effectiveDate,
        payload,
      })),
  };
  return schemas[kind] as z.ZodType<Asked, Typed>;
}
