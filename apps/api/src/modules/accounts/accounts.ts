import type { Language } from '@insurance/domain/language';
import { and, eq, isNull, ne, notExists } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../db/engine';
import { policies } from '../../db/schema/policies';
import { sessions, users } from '../../db/schema/users';
import { found, Problem } from '../../http/problem';
import { sendMail } from '../notices';
import { findPolicyByNumber } from '../policies';
import { endSessions } from '../sessions';
import { letters } from './letters';

type User = typeof users.$inferSelect;

interface Holder {
  customerId: string;
  name: string;
  email: string;
}

/** A policy's holder, if the insurer has an email on file. */
export async function findHolder(db: Database, policyNumber: string): Promise<Holder | undefined> {
  const policy = await findPolicyByNumber(db, policyNumber);
  if (!policy?.holderEmail) return undefined;
  return { customerId: policy.customerId, name: policy.holderName, email: policy.holderEmail };
}

/** Never staff: an emailed code must not get anyone past their authenticator. */
export async function findCustomer(db: Database, email: string): Promise<User | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.email, email), eq(users.role, 'customer'), isNull(users.disabledAt)));
  return user;
}

/** Whether the holder's email already signs in to something else, or to a disabled account. */
export async function isEmailTaken(db: Database, holder: Holder): Promise<boolean> {
  const [user] = await db.select().from(users).where(eq(users.email, holder.email));
  return Boolean(user && (user.customerId !== holder.customerId || user.disabledAt));
}

/** Sets a password, ends every session but `keptSessionId`, and tells the account's owner. */
export async function setPassword(
  context: Context,
  transaction: Transaction,
  user: User,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
  const isOther = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await endSessions(transaction, and(eq(sessions.userId, user.id), isOther));
  const { email: to, language } = user;
  await sendMail(context, transaction, { to, language, letter: letters.passwordChanged });
}

/** The holder's account under this email, or else one whose email the insurer has since replaced. */
async function existingAccount(db: Database, { customerId, email }: Holder) {
  const stillOnFile = db
    .select({ id: policies.id })
    .from(policies)
    .where(and(eq(policies.customerId, customerId), eq(policies.holderEmail, users.email)));
  const [outdated] = await db
    .select()
    .from(users)
    .where(and(eq(users.customerId, customerId), isNull(users.disabledAt), notExists(stillOnFile)));
  return (await findCustomer(db, email)) ?? outdated;
}

/** Activating again is how someone gets back in after giving the insurer a new email. */
export async function activate(
  context: Context,
  transaction: Transaction,
  holder: Holder,
  chosen: { passwordHash: string; language: Language },
): Promise<User> {
  if (await isEmailTaken(transaction, holder)) throw new Problem('code_wrong', { field: 'code' });
  const existing = await existingAccount(transaction, holder);
  if (existing) {
    await setPassword(context, transaction, existing, chosen.passwordHash);
    await transaction.update(users).set(holder).where(eq(users.id, existing.id));
  } else {
    await transaction
      .insert(users)
      .values({ ...holder, ...chosen, role: 'customer' })
      .onConflictDoNothing();
  }
  const user = await findCustomer(transaction, holder.email);
  return found(user?.customerId === holder.customerId ? user : undefined);
}

/** Policies, claims and payments belong to the customer and not to the sign-in, so they stay. */
export async function deleteAccount(context: Context, user: User): Promise<void> {
  await context.db.transaction(async (transaction) => {
    await transaction.delete(users).where(eq(users.id, user.id));
    const { email: to, language } = user;
    await sendMail(context, transaction, { to, language, letter: letters.deleted });
  });
}
