/** The customer's three answers. Each can be repeated, and then only returns the request. */
import { randomUUID } from 'node:crypto';
import { hasEndedBy, standingAfter } from '@insurance/domain/change-flow';
import { inEachLanguage } from '@insurance/domain/language';
import { cents, fromDecimal } from '@insurance/domain/money';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import type { Customer } from '../../http/caller';
import { found, Problem } from '../../http/problem';
import { addDocument, withStoredCopies } from '../documents';
import { appendEntry } from '../ledger';
import { requireAllowed, withMembers } from './allowed';
import { applyChange } from './apply';
import { writeConfirmation } from './confirmation';
import {
  columnsAfter,
  describeRequest,
  findRequest,
  lockRequest,
  requireStep,
  updateRequest,
  type RequestRecord,
} from './requests';
import { reviewPolicy } from './review';
import type { ChangeRequest } from './schemas';

export function turnDown(
  context: Context,
  customer: Customer,
  id: string,
  step: 'decline' | 'withdraw',
) {
  return context.db.transaction(async (transaction) => {
    const record = await lockRequest(transaction, id, customer);
    const request = describeRequest(record);
    if (hasEndedBy(request, step)) return request;
    requireStep(record, step);
    return updateRequest(transaction, id, standingAfter[step].outcome, columnsAfter(step));
  });
}

/** Nobody is held to a price that they have not seen. */
function requireAcceptable(record: RequestRecord, seenQuoteId?: string) {
  requireStep(record, 'accept');
  if (seenQuoteId && seenQuoteId !== record.quote?.id) throw new Problem('quote_replaced');
}

async function bill(transaction: Transaction, request: ChangeRequest, dueNow: string) {
  const amount = fromDecimal(dueNow);
  if (amount === 0) return;
  const minimum = cents(Math.max(0, amount));
  const { policyId, id: sourceId } = request;
  await appendEntry(transaction, { policyId, kind: 'change', sourceId, amount, minimum });
}

/** Changes the policy, and so its cards, with the documents and the ledger in one transaction. */
export async function acceptQuote(
  context: Context,
  customer: Customer,
  { id, quoteId }: { id: string; quoteId?: string },
) {
  const { db } = context;
  const seen = await findRequest(db, id, customer);
  const request = describeRequest(seen);
  if (hasEndedBy(request, 'accept')) return request;
  requireAcceptable(seen, quoteId);

  const { effectiveDate } = request;
  const quote = found(request.quote);
  const copies = await inEachLanguage((language) =>
    writeConfirmation(context, request, quote, language),
  );

  await withStoredCopies(context, copies, (stored) =>
    db.transaction(async (transaction) => {
      const record = await lockRequest(transaction, id);
      const { policy, row } = record;
      if (row.status === 'accepted') return;
      requireAcceptable(record, quote.id);
      requireAllowed(context, request, await withMembers(transaction, policy), effectiveDate);

      const confirmation = { id: randomUUID(), kind: 'confirmation', ...stored } as const;
      await applyChange(context, transaction, request, row.licenceSealed);
      await addDocument(context, transaction, policy, confirmation);
      await bill(transaction, request, quote.dueNow);
      await updateRequest(transaction, id, 'accepted', {
        ...columnsAfter('accept'),
        effectiveDate,
        confirmationId: confirmation.id,
        movePending: request.kind === 'address',
      });
      await reviewPolicy(transaction, policy.id);
    }),
  );
  return describeRequest(await findRequest(db, id));
}
