import type { QuoteFields } from '@insurance/domain/change-fields';
import { hasEndedBy } from '@insurance/domain/change-flow';
import { addDays, type CalendarDate } from '@insurance/domain/dates';
import { todayIn } from '@insurance/domain/local-day';
import { fromDecimal } from '@insurance/domain/money';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { only, type Transaction } from '../../db/engine';
import { quotes } from '../../db/schema/changes';
import { policies, terms } from '../../db/schema/policies';
import type { Caller } from '../../http/caller';
import { Problem } from '../../http/problem';
import { audit } from '../audit';
import { requireAllowed, withMembers } from './allowed';
import { basisOfPolicy } from './basis';
import { notifyCustomer } from './notices';
import { columnsAfter, describeRequest, lockRequest, requireStep, updateRequest } from './requests';

async function endOfTermOn(transaction: Transaction, policyId: string, day: CalendarDate) {
  const [term] = await transaction
    .select()
    .from(terms)
    .where(and(eq(terms.policyId, policyId), lte(terms.effective, day), gt(terms.expires, day)))
    .orderBy(desc(terms.effective));
  return term?.expires;
}

function amountsOf(fields: QuoteFields) {
  const premiumDelta = fromDecimal(fields.premiumDelta);
  const dueNow = fromDecimal(fields.dueNow ?? fields.premiumDelta);
  if (dueNow < Math.min(0, premiumDelta) || dueNow > Math.max(0, premiumDelta)) {
    throw new Problem('due_now_range', { field: 'dueNow' });
  }
  return { premiumDelta, dueNow };
}

/** Prices a request, in place of any earlier quote. */
export async function quoteRequest(
  context: Context,
  transaction: Transaction,
  underwriter: Caller,
  { requestId, id, ...fields }: QuoteFields & { requestId: string; id: string },
) {
  const record = await lockRequest(transaction, requestId);
  const { policy } = record;
  const request = describeRequest(record);
  const { effectiveDate } = request;
  requireStep(record, 'quote');
  requireAllowed(context, request, await withMembers(transaction, policy), effectiveDate);

  const periodEnd = fields.periodEnd ?? (await endOfTermOn(transaction, policy.id, effectiveDate));
  if (!periodEnd || periodEnd <= effectiveDate) {
    throw new Problem('quote_period', { field: 'periodEnd' });
  }
  const lastDay = addDays(todayIn(policy.state), fields.validDays);
  const { basis } = only(
    await transaction
      .select({ basis: basisOfPolicy })
      .from(policies)
      .where(eq(policies.id, policy.id)),
  );
  const quote = {
    id,
    ...amountsOf(fields),
    periodEnd,
    goodThrough: lastDay < periodEnd ? lastDay : addDays(periodEnd, -1),
    note: fields.note || null,
    basis,
    quotedAt: new Date(),
  };
  await transaction
    .insert(quotes)
    .values({ requestId, ...quote })
    .onConflictDoUpdate({ target: quotes.requestId, set: quote });

  const { premiumDelta, dueNow = premiumDelta } = fields;
  const detail = { policyNumber: policy.number, premiumDelta, dueNow };
  await audit(transaction, underwriter, 'change_request.quoted', requestId, detail);
  await notifyCustomer(context, transaction, record, 'quoted');
  await updateRequest(transaction, requestId, 'quoted', {
    ...columnsAfter('quote'),
    effectiveDate,
  });
}

export function rejectRequest(context: Context, underwriter: Caller, id: string, reason: string) {
  return context.db.transaction(async (transaction) => {
    const record = await lockRequest(transaction, id);
    const request = describeRequest(record);
    if (hasEndedBy(request, 'reject')) return request;
    requireStep(record, 'reject');

    const detail = { policyNumber: request.policyNumber, reason };
    await audit(transaction, underwriter, 'change_request.rejected', id, detail);
    await notifyCustomer(context, transaction, record, 'rejected');
    return updateRequest(transaction, id, 'rejected', { ...columnsAfter('reject'), reason });
  });
}
