import type { Language } from '@insurance/domain/language';
import { eq, sql, type Column } from 'drizzle-orm';
import type { Database } from '../../db/engine';
import { users } from '../../db/schema/users';

/** English for a customer who has no account. */
export async function languageOfCustomer(db: Database, customerId: string): Promise<Language> {
  const [user] = await db
    .select({ language: users.language })
    .from(users)
    .where(eq(users.customerId, customerId));
  return user?.language ?? 'en';
}

/** The same for each row of a joined query, where a row with no account may have a guest's. */
export const selectLanguage = (customerId: Column, otherwise: Column | Language = 'en') =>
  sql<Language>`coalesce(
    (select ${users.language} from ${users} where ${users.customerId} = ${customerId} limit 1),
    ${otherwise}
  )`;
