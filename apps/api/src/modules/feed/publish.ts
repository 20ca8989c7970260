import type { Transaction } from '../../db/engine';
import { feedEvents } from '../../db/schema/feed';
import { bookTime } from './cut-off';

type Subject = 'payment' | 'claim' | 'change_request' | 'preferences' | 'service_request';

/**
 * Tells the insurer's policy system what this transaction did. `data` is the record as it now
 * stands, in its wire form, with the `policyNumber` that the other system knows it by.
 */
export async function publish(
  transaction: Transaction,
  type: `${Subject}.${string}`,
  data: Record<string, unknown>,
) {
  await transaction.insert(feedEvents).values({ type, data, at: await bookTime(transaction) });
}
