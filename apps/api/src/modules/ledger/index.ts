import { cents, type Cents } from '@insurance/domain/money';
import { sql } from 'drizzle-orm';
import { only, type Database, type Transaction } from '../../db/engine';
import { isGiven, prepared } from '../../db/prepared';
import { ledgerEntries } from '../../db/schema/ledger';
import { policies } from '../../db/schema/policies';
import { bookTime } from '../feed';

export interface Balance {
  /** Negative for a credit. */
  amountDue: Cents;
  minimumDue: Cents;
}

const sinceCutOff = (column: 'amount' | 'minimum') =>
  sql.raw(`(select coalesce(sum(entry.${column}), 0) from ledger_entries entry
    where entry.policy_id = policies.id and entry.at >= policies.as_of)`);

/** Columns to select from `policies`, and then to pass through `toBalance`. */
export const balanceColumns = {
  amountDue: sql`policies.billed_due + ${sinceCutOff('amount')}`.mapWith(Number),
  minimumDue: sql`policies.billed_minimum + ${sinceCutOff('minimum')}`.mapWith(Number),
};

export function toBalance({
  amountDue,
  minimumDue,
}: {
  amountDue: number;
  minimumDue: number;
}): Balance {
  return {
    amountDue: cents(amountDue),
    minimumDue: cents(Math.max(0, Math.min(minimumDue, amountDue))),
  };
}

const balanceOfPolicy = prepared('balance_of_policy', (db) =>
  db.select(balanceColumns).from(policies).where(isGiven(policies.id, 'policyId')),
);

/** To decide anything by it, call `lockPolicy` first. */
export async function balanceOf(db: Database, policyId: string): Promise<Balance> {
  return toBalance(only(await balanceOfPolicy(db, { policyId })));
}

/** Part refunds aside, a source has one entry of each kind, so a repeat fails rather than counts twice. */
export async function appendEntry(
  transaction: Transaction,
  entry: Omit<typeof ledgerEntries.$inferInsert, 'id'>,
) {
  await transaction.insert(ledgerEntries).values({ at: await bookTime(transaction), ...entry });
}
