/** Who made a report, as its claim records them. */
import { nameOfVehicle } from '@insurance/domain/change';
import type { ClaimReport } from '@insurance/domain/claim-fields';
import type { Language } from '@insurance/domain/language';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/engine';
import { vehicles } from '../../db/schema/policies';
import { Problem } from '../../http/problem';
import type { PolicyRow } from '../policies';

type Guest = { device: string | undefined; guestLanguage?: Language };
export type Reporter = { customerId: string } | Guest;

/** One that has left the policy since will do: it may have been on it on the day of the loss. */
async function vehicleOn(transaction: Transaction, policy: PolicyRow, id: string) {
  const [vehicle] = await transaction
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.id, id), eq(vehicles.policyId, policy.id)));
  if (!vehicle) throw new Problem('invalid', { field: 'vehicleId' });
  return vehicle;
}

export async function asCustomer(
  transaction: Transaction,
  report: ClaimReport,
  customerId: string,
  policy: PolicyRow | undefined,
) {
  if (policy?.customerId !== customerId) {
    throw new Problem('policy_not_yours', { field: 'policyNumber' });
  }
  const vehicle = report.vehicleId ? await vehicleOn(transaction, policy, report.vehicleId) : null;

  return {
    customerId,
    policyNumber: policy.number,
    reporterName: report.reporterName ?? policy.holderName,
    reporterPhone: report.reporterPhone ?? policy.holderPhone,
    reporterRole: 'insured' as const,
    vehicleId: vehicle?.id,
    vehicleText: vehicle ? nameOfVehicle(vehicle) : report.vehicleText,
  };
}

/** Takes nothing from the policy, so the answer is the same whether or not there is one. */
export function asGuest(report: ClaimReport, guest: Guest) {
  const { policyNumber, reporterName, reporterPhone, reporterRole = 'other', vehicleText } = report;
  if (!reporterName) throw new Problem('required', { field: 'reporterName' });
  if (!reporterPhone) throw new Problem('required', { field: 'reporterPhone' });
  return { ...guest, policyNumber, reporterName, reporterPhone, reporterRole, vehicleText };
}
