import { randomInt } from 'node:crypto';
import { lossDateFault } from '@insurance/domain/claim';
import type { ClaimReport } from '@insurance/domain/claim-fields';
import { addWeekdays, dateIn } from '@insurance/domain/dates';
import type { Insurer } from '@insurance/domain/insurer';
import type { Language } from '@insurance/domain/language';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/engine';
import { claimEvents, claims } from '../../db/schema/claims';
import { vehicles } from '../../db/schema/policies';
import { Problem } from '../../http/problem';
import { findPolicyByNumber, type PolicyRow } from '../policies';
import { publishClaim } from './announce';
import type { ClaimRow } from './claims';
import { searchWords } from './search';

type Guest = { device: string | undefined; guestLanguage?: Language };
export type Reporter = { customerId: string } | Guest;

interface Filing {
  id: string;
  report: ClaimReport;
  reporter: Reporter;
  idempotencyKey?: string;
  now?: Date;
}

/** Digits only, to be read out over the phone, and random, so that it gives no count away. */
function newClaimNumber() {
  const digits = String(randomInt(1e8, 1e9));
  return `CL-${digits.slice(0, 3)}-${digits.slice(3, 6)}-${digits.slice(6)}`;
}

async function asCustomer(
  transaction: Transaction,
  report: ClaimReport,
  customerId: string,
  policy: PolicyRow | undefined,
) {
  if (policy?.customerId !== customerId) {
    throw new Problem('policy_not_yours', { field: 'policyNumber' });
  }
  // One that has left the policy since will do: it may have been on it on the day of the loss.
  const [vehicle] = report.vehicleId
    ? await transaction
        .select()
        .from(vehicles)
        .where(and(eq(vehicles.id, report.vehicleId), eq(vehicles.policyId, policy.id)))
    : [];
  if (report.vehicleId && !vehicle) throw new Problem('invalid', { field: 'vehicleId' });

  return {
    customerId,
    policyNumber: policy.number,
    reporterName: report.reporterName ?? policy.holderName,
    reporterPhone: report.reporterPhone ?? policy.holderPhone,
    reporterRole: 'insured' as const,
    vehicleId: vehicle?.id,
    vehicleText: vehicle ? `${vehicle.year} ${vehicle.make} ${vehicle.model}` : report.vehicleText,
  };
}

/** Takes nothing from the policy, so the answer is the same whether or not there is one. */
function asGuest(report: ClaimReport, guest: Guest) {
  const { policyNumber, reporterName, reporterPhone, reporterRole = 'other', vehicleText } = report;
  if (!reporterName) throw new Problem('required', { field: 'reporterName' });
  if (!reporterPhone) throw new Problem('required', { field: 'reporterPhone' });
  return { ...guest, policyNumber, reporterName, reporterPhone, reporterRole, vehicleText };
}

const firstContactBy = ({ claimContactDays, timeZone }: Insurer, now: Date) =>
  claimContactDays ? addWeekdays(dateIn(timeZone, now), claimContactDays) : null;

export async function fileReport(
  insurer: Insurer,
  transaction: Transaction,
  filing: Filing,
): Promise<ClaimRow> {
  const { id, report, reporter, idempotencyKey, now = new Date() } = filing;
  const { lossType, locationText, lat, lng, description, injuries, scene = {} } = report;
  const lossAt = new Date(report.lossAt);
  const dateFault = lossDateFault(lossAt, now, new Date(report.writtenAt ?? now));
  if (dateFault) throw new Problem(dateFault, { field: 'lossAt' });

  const policy = await findPolicyByNumber(transaction, report.policyNumber);
  const who =
    'customerId' in reporter
      ? await asCustomer(transaction, report, reporter.customerId, policy)
      : asGuest(report, reporter);
  const values = {
    ...who,
    ...{ id, idempotencyKey, lossType, locationText, lat, lng, description, injuries, scene },
    policyId: policy?.id,
    // A fast clock must not leave a loss that happened after it was reported.
    lossAt: lossAt > now ? now : lossAt,
    vehicleText: who.vehicleText || null,
    expectedOn: firstContactBy(insurer, now),
    createdAt: now,
    updatedAt: now,
  };
  const others = scene.otherParties ?? [];
  const numbers = [who.policyNumber, policy?.number, who.reporterPhone, scene.policeReportNumber];
  numbers.push(...others.map((party) => party.plate));
  const names = [who.reporterName, policy?.holderName, locationText, who.vehicleText];
  names.push(...others.map((party) => party.name));

  let claim: ClaimRow | undefined;
  while (!claim) {
    const number = newClaimNumber();
    const words = searchWords({ numbers: [number, ...numbers], names });
    [claim] = await transaction
      .insert(claims)
      .values({ ...values, number, searchWords: words })
      .onConflictDoNothing({ target: claims.number })
      .returning();
  }
  const firstEvent = { claimId: id, status: claim.status, note: '', at: now };
  await transaction.insert(claimEvents).values(firstEvent);
  await publishClaim(transaction, 'reported', claim);
  return claim;
}
