import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users } from './users';

/** What a member of staff has beyond a user's row. The demo's staff have none. */
export const staffProfiles = pgTable('staff_profiles', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** What customers call. Null for the insurer's claims line. */
  phone: text(),
  authenticatorSealed: text().notNull(),
  /** The 30-second step of the last code that was accepted, so that none works twice. */
  lastCodeStep: integer().notNull().default(0),
  /** Both are set until the invitation is accepted. */
  invitationHash: text().unique(),
  invitationExpiresAt: instant(),
});
