import type { Change } from '@insurance/domain/change';
import { refusalOf } from '@insurance/domain/change-rules';
import type { CalendarDate } from '@insurance/domain/dates';
import { todayIn } from '@insurance/domain/local-day';
import type { ProblemCode } from '@insurance/domain/problems';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { Problem } from '../../http/problem';
import { currentDrivers, currentVehicles, type PolicyRow } from '../policies';

/** A policy with the vehicles and drivers that are on it or are due to join it. */
export async function withMembers(transaction: Transaction, policy: PolicyRow) {
  const given = { policyId: policy.id, today: todayIn(policy.state) };
  return {
    ...policy,
    vehicles: await currentVehicles(transaction, given),
    drivers: await currentDrivers(transaction, given),
  };
}
export type PolicyWithMembers = Awaited<ReturnType<typeof withMembers>>;

const fieldAtFault: Partial<Record<ProblemCode, string>> = {
  vin_on_policy: 'payload.vin',
  driver_too_young: 'payload.dob',
};

export function refusal({ insurer }: Context, code: ProblemCode) {
  const values = { phone: insurer.phones.service };
  return new Problem(code, { values, field: fieldAtFault[code] });
}

export function requireAllowed(
  context: Context,
  change: Change,
  policy: PolicyWithMembers,
  day: CalendarDate,
) {
  const code = refusalOf(change, policy, day);
  if (code) throw refusal(context, code);
}
