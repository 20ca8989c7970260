import { eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { users } from '../../db/schema/users';
import { refund, spend, type Limit } from '../../http/limits';
import { Problem } from '../../http/problem';
import { passwordMatches } from './passwords';

const byEmailAndAddress: Limit = { name: 'sign-in', tries: 10, minutes: 15 };
const byAddress: Limit = { name: 'sign-in-address', tries: 200, minutes: 15 };

/** The user whose password this is. An unknown email gets the same answer as a wrong password. */
export async function checkPassword(
  db: Database,
  email: string,
  password: string,
  address: string,
) {
  const limits = [
    [byAddress, address],
    [byEmailAndAddress, `${email} ${address}`],
  ] as const;
  for (const [limit, subject] of limits) await spend(db, limit, subject);

  const [user] = await db.select().from(users).where(eq(users.email, email));
  const matches = await passwordMatches(user?.passwordHash, password);
  if (!user || !matches || user.disabledAt) throw new Problem('wrong_credentials');

  for (const [limit, subject] of limits) await refund(db, limit, subject);
  return user;
}
