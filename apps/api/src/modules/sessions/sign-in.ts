import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/engine';
import { sessions, users } from '../../db/schema/users';
import { giveBack, spend, type Limit } from '../../http/limits';
import { Problem } from '../../http/problem';
import { passwordMatches } from './passwords';
import { startSession } from './sessions';

const byAddress: Limit = { name: 'sign-in-address', tries: 200, minutes: 15 };
const byEmailAndAddress: Limit = { name: 'sign-in', tries: 10, minutes: 15 };
const byEmail: Limit = { name: 'sign-in-email', tries: 50, minutes: 15 };
const byOwnDevice: Limit = { name: 'sign-in-device', tries: 10, minutes: 15 };

interface Origin {
  address: string;
  device?: string;
}

/** A device that is signed in, though locked, has tries of its own that no stranger can use up. */
async function limitsFor(db: Database, email: string, { address, device = '' }: Origin) {
  const [own] = await db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(users.email, email), eq(sessions.device, device)))
    .limit(1);
  if (own) return [[byOwnDevice, `${email} ${device}`]] as const;
  return [
    [byAddress, address],
    [byEmailAndAddress, `${email} ${address}`],
    [byEmail, email],
  ] as const;
}

/** The user whose password this is. An unknown email gets the same answer as a wrong password. */
export async function checkPassword(db: Database, email: string, password: string, from: Origin) {
  const limits = await limitsFor(db, email, from);
  for (const [limit, subject] of limits) await spend(db, limit, subject);

  const [user] = await db.select().from(users).where(eq(users.email, email));
  const matches = await passwordMatches(user?.passwordHash, password);
  if (!user || !matches || user.disabledAt) throw new Problem('wrong_credentials');

  for (const [limit, subject] of limits) await giveBack(db, limit, subject);
  return user;
}

/**
 * A password takes a while to check, and a reset may end the account's sessions meanwhile. Without
 * this lock, a thief who kept signing in with the old password would keep one of them.
 */
export const startPasswordSession: typeof startSession = (db, user, from) =>
  db.transaction(async (transaction) => {
    const [unchanged] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!unchanged) throw new Problem('wrong_credentials');
    return startSession(transaction, user, from);
  });
