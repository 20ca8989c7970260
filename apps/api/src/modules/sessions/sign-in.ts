import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { sessions, users } from '../../db/schema/users';
import { refund, spend, type Limit } from '../../http/limits';
import { Problem } from '../../http/problem';
import { passwordMatches } from './passwords';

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

  for (const [limit, subject] of limits) await refund(db, limit, subject);
  return user;
}
