import { randomInt } from 'node:crypto';
import { lossDateFault } from '@insurance/domain/claim';
import type { ClaimReport } from '@insurance/domain/claim-fields';
import { addWeekdays, dateIn } from '@insurance/domain/dates';
import type { Insurer } from '@insurance/domain/insurer';
import type { Transaction } from '../../db/engine';
import { claimEvents, claims } from '../../db/schema/claims';
import { Problem } from '../../http/problem';
import { findPolicyByNumber, type PolicyRow } from '../policies';
import { publishClaim } from './announce';
import type { ClaimRow } from './claims';
import { asCustomer, asGuest, type Reporter } from './reporter';
import { searchWords } from './search';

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

type NewClaim = Omit<typeof claims.$inferInsert, 'number' | 'searchWords'>;

/** What staff may have to go on when somebody calls about a claim. */
function wordsToFind(claim: NewClaim & { number: string }, policy: PolicyRow | undefined) {
  const { otherParties = [], policeReportNumber } = claim.scene;
  const plates = otherParties.map((party) => party.plate);
  const otherNames = otherParties.map((party) => party.name);
  const references = [claim.number, claim.policyNumber, policy?.number, policeReportNumber];
  const people = [claim.reporterName, policy?.holderName, ...otherNames];
  return searchWords({
    numbers: [...references, claim.reporterPhone, ...plates],
    names: [...people, claim.locationText, claim.vehicleText],
  });
}

/** Draws numbers until one is free. */
async function insertClaim(
  transaction: Transaction,
  values: NewClaim,
  policy: PolicyRow | undefined,
) {
  let claim: ClaimRow | undefined;
  while (!claim) {
    const numbered = { ...values, number: newClaimNumber() };
    [claim] = await transaction
      .insert(claims)
      .values({ ...numbered, searchWords: wordsToFind(numbered, policy) })
      .onConflictDoNothing({ target: claims.number })
      .returning();
  }
  return claim;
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
  const loss = { lossType, locationText, lat, lng, description, injuries, scene };
  const values = {
    ...who,
    ...loss,
    id,
    idempotencyKey,
    policyId: policy?.id,
    // A fast clock must not leave a loss that happened after it was reported.
    lossAt: lossAt > now ? now : lossAt,
    vehicleText: who.vehicleText || null,
    expectedOn: firstContactBy(insurer, now),
    createdAt: now,
    updatedAt: now,
  };
  const claim = await insertClaim(transaction, values, policy);
  const firstEvent = { claimId: id, status: claim.status, note: '', at: now };
  await transaction.insert(claimEvents).values(firstEvent);
  await publishClaim(transaction, 'reported', claim);
  return claim;
}
