/** How staff, or the insurer's own claims software, take a claim from reported to closed. */
import { moveFault, type ClaimOutcome } from '@insurance/domain/claim';
import type { ClaimUpdate } from '@insurance/domain/claim-fields';
import { dateIn } from '@insurance/domain/dates';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { claimEvents } from '../../db/schema/claims';
import { Problem } from '../../http/problem';
import { getMember } from '../staff';
import { notifyReporter, publishClaim } from './announce';
import { lockClaim, reviseClaim, type ClaimRow } from './claims';

type Handler = Pick<ClaimRow, 'handlerId' | 'handlerName' | 'handlerPhone'>;

interface Step {
  id?: string;
  claimId: string;
  update: ClaimUpdate;
  /** The member of staff who takes the claim if it moves on with nobody to handle it. */
  actorId?: string;
  at?: Date;
}

function checkUpdate({ insurer }: Context, claim: ClaimRow, update: ClaimUpdate) {
  const { status, outcome, note, nextStep, expectedOn, amountPaid, handlerName } = update;
  const fault = moveFault(claim.status, status, outcome !== undefined);
  if (fault) throw new Problem(fault, { values: { status: claim.status } });

  const saysNothing =
    status === claim.status && !(nextStep || expectedOn || handlerName) && amountPaid === undefined;
  if (!note && (outcome || saysNothing)) throw new Problem('required', { field: 'note' });

  const isSettling = status === 'settled' && claim.status !== 'settled';
  if (isSettling && amountPaid === undefined) {
    throw new Problem('required', { field: 'amountPaid' });
  }
  if (amountPaid !== undefined && status !== 'settled' && claim.status !== 'settled') {
    throw new Problem('invalid', { field: 'amountPaid' });
  }
  if (expectedOn && expectedOn < dateIn(insurer.timeZone)) {
    throw new Problem('expected_date_past', { field: 'expectedOn' });
  }
}

async function memberAsHandler({ insurer }: Context, transaction: Transaction, id: string) {
  const { name, phone, status } = await getMember(transaction, id);
  if (status !== 'active') throw new Problem('invalid', { field: 'handlerId' });
  return { handlerId: id, handlerName: name, handlerPhone: phone ?? insurer.phones.claims };
}

async function newHandler(
  context: Context,
  transaction: Transaction,
  claim: ClaimRow,
  { update, actorId }: Step,
): Promise<Handler | undefined> {
  const { status, handlerName, handlerPhone = context.insurer.phones.claims } = update;
  if (handlerName) return { handlerId: null, handlerName, handlerPhone };
  if (status !== 'assigned' || claim.handlerName) return;
  if (!actorId) throw new Problem('required', { field: 'handlerName' });
  return memberAsHandler(context, transaction, actorId);
}

function outcomeOf({ outcome, amountPaid }: ClaimUpdate): ClaimOutcome | undefined {
  if (amountPaid === undefined) return outcome;
  return amountPaid > 0 ? 'paid' : 'no_payment';
}

/** What the reporter is told to expect. Nothing lies ahead of a closed claim. */
function outlookOf({ status, nextStep, expectedOn }: ClaimUpdate) {
  return status === 'closed' ? {} : { nextStep: nextStep || undefined, expectedOn };
}

export async function addEvent(context: Context, transaction: Transaction, step: Step) {
  const { id, claimId, update, at } = step;
  const before = await lockClaim(transaction, claimId);
  checkUpdate(context, before, update);

  const { status, note, amountPaid } = update;
  const outlook = outlookOf(update);
  await transaction.insert(claimEvents).values({ id, claimId, status, note, at, ...outlook });

  // What was expected of the last step says nothing about a new one.
  const earlier = status === before.status ? before : { nextStep: null, expectedOn: null };
  const claim = await reviseClaim(transaction, claimId, {
    ...(await newHandler(context, transaction, before, step)),
    status,
    nextStep: outlook.nextStep ?? earlier.nextStep,
    expectedOn: outlook.expectedOn ?? earlier.expectedOn,
    outcome: outcomeOf(update),
    amountPaid,
  });
  await publishClaim(transaction, 'updated', claim, { note });
  await notifyReporter(context, transaction, claim, 'status');
}

/** A claim's first handler also moves it on from `reported`. */
export async function assignClaim(
  context: Context,
  transaction: Transaction,
  claimId: string,
  handlerId: string,
) {
  const before = await lockClaim(transaction, claimId);
  if (before.status === 'closed') throw new Problem('claim_closed');
  if (before.handlerId === handlerId) return before;

  const handler = await memberAsHandler(context, transaction, handlerId);
  const claim = await reviseClaim(transaction, claimId, handler);
  if (claim.status === 'reported') {
    await addEvent(context, transaction, { claimId, update: { status: 'assigned', note: '' } });
  } else {
    await publishClaim(transaction, 'updated', claim, { note: '' });
    await notifyReporter(context, transaction, claim, 'status');
  }
  return claim;
}
