import { dateIn } from '@insurance/domain/dates';
import { expiryState, type Instrument } from '@insurance/domain/instrument';
import type { Language } from '@insurance/domain/language';
import { refusals, type Refusal } from '@insurance/domain/refusals';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { only, type Database, type Transaction } from '../../db/engine';
import { isGiven, prepared } from '../../db/prepared';
import { autopays, processorCustomers, savedMethods } from '../../db/schema/payments';
import { found, Problem } from '../../http/problem';
import type { Job } from '../../module';

export type SavedMethod = typeof savedMethods.$inferSelect;

const MOST_METHODS = 10;

const methodsOfCustomer = prepared('methods_of_customer', (db) => {
  const { status, chosenAt, createdAt, id } = savedMethods;
  return db
    .select()
    .from(savedMethods)
    .where(
      and(isGiven(savedMethods.customerId, 'customerId'), inArray(status, ['ready', 'verifying'])),
    )
    .orderBy(sql`${status} <> 'ready'`, sql`${chosenAt} desc nulls last`, createdAt, id);
});

/** The default first. One that still waits for 3-D Secure is not the customer's yet. */
export function methodsOf(db: Database, customerId: string) {
  return methodsOfCustomer(db, { customerId });
}

/** One of the customer's own, or a 404. In a transaction it cannot be removed meanwhile. */
export async function ownMethod(db: Database, customerId: string, id: string) {
  const isTheirs = and(eq(savedMethods.id, id), eq(savedMethods.customerId, customerId));
  const [method] = await db
    .select()
    .from(savedMethods)
    .where(and(isTheirs, ne(savedMethods.status, 'removed')))
    .for('no key update');
  return found(method);
}

export async function readyMethod(transaction: Transaction, customerId: string, id: string) {
  const method = await ownMethod(transaction, customerId, id);
  if (method.status !== 'ready') throw new Problem('method_not_ready', { field: 'savedMethodId' });
  return method;
}

export async function refuseIfFull(db: Database, customerId: string) {
  if ((await methodsOf(db, customerId)).length < MOST_METHODS) return;
  throw new Problem('too_many_methods', { values: { most: MOST_METHODS } });
}

/** Saves the method that has just paid, unless the customer has it already. */
export async function keepMethod(
  transaction: Transaction,
  customerId: string,
  paid: Instrument & Pick<SavedMethod, 'token' | 'authorisationId'>,
) {
  const { method, brand, last4, expiry, token, authorisationId } = paid;
  const isSame = (saved: SavedMethod) =>
    saved.status === 'ready' &&
    saved.brand === brand &&
    saved.last4 === last4 &&
    saved.expiry === expiry;
  if ((await methodsOf(transaction, customerId)).some(isSame)) return;
  await transaction
    .insert(savedMethods)
    .values({ customerId, status: 'ready', method, brand, last4, expiry, token, authorisationId });
}

/** For an account that is closed, or whose holder disowned a payment. */
export async function retireMethod(transaction: Transaction, id: string, refusal: Refusal) {
  await transaction
    .update(savedMethods)
    .set({ status: 'refused', refusal })
    .where(and(eq(savedMethods.id, id), eq(savedMethods.status, 'ready')));
}

export const forgetMethodJob: Job<{ token: string }> = {
  name: 'forget-payment-method',
  run: ({ processor }, { token }) => processor.forgetMethod(token),
};

export async function removeMethod(
  { jobs }: Context,
  transaction: Transaction,
  customerId: string,
  id: string,
) {
  const { token } = await ownMethod(transaction, customerId, id);
  if ((await transaction.$count(autopays, eq(autopays.savedMethodId, id))) > 0) {
    throw new Problem('method_in_use');
  }
  await transaction.update(savedMethods).set({ status: 'removed' }).where(eq(savedMethods.id, id));
  await jobs.enqueue(transaction, forgetMethodJob, { token });
}

/** The processor's name for a customer, made on first use. */
export async function processorCustomer({ db, processor }: Context, customerId: string) {
  const isTheirs = eq(processorCustomers.customerId, customerId);
  const [known] = await db.select().from(processorCustomers).where(isTheirs);
  if (known) return known.reference;

  const reference = await processor.addCustomer(customerId);
  await db.insert(processorCustomers).values({ customerId, reference }).onConflictDoNothing();
  return only(await db.select().from(processorCustomers).where(isTheirs)).reference;
}

export function describeMethod(
  { insurer }: Context,
  method: SavedMethod & { clientSecret?: string },
  all: SavedMethod[],
  language: Language,
) {
  return {
    ...method,
    isDefault: method.status === 'ready' && method.id === all[0]?.id,
    expiryState: expiryState(method.expiry, dateIn(insurer.timeZone)),
    refusalReason: method.refusal && refusals[method.refusal][language],
    clientSecret: method.clientSecret ?? null,
  } as const;
}
