import { languages } from '@insurance/domain/language';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id, instant } from './columns';

export const users = pgTable(
  'users',
  {
    id: id(),
    /** In lower case. */
    email: text().notNull().unique(),
    name: text().notNull(),
    role: text({ enum: ['customer', 'handler', 'admin'] }).notNull(),
    /** Whose policies a customer sees. Staff have none. */
    customerId: text(),
    passwordHash: text().notNull(),
    language: text({ enum: languages }).notNull().default('en'),
    notificationsEnabled: boolean().notNull().default(true),
    remindersEnabled: boolean().notNull().default(true),
    disabledAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.customerId)],
);

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The hash of the device id. */
    device: text(),
    deviceName: text(),
    accessHash: text().notNull().unique(),
    refreshHash: text().notNull().unique(),
    /** Good once more, in case the reply with its successor was lost. */
    previousRefreshHash: text().unique(),
    lastActiveAt: createdAt(),
    /** Set while biometrics are on: until then the refresh token outlives the access token. */
    rememberedUntil: instant(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.userId)],
);

export const guestTokens = pgTable(
  'guest_tokens',
  {
    hash: text().primaryKey(),
    scope: text({ enum: ['bills', 'claim', 'service-request'] }).notNull(),
    /** The policies, claim or request that the token opens. */
    recordIds: uuid().array().notNull(),
    expiresAt: instant(),
  },
  (table) => [index().using('gin', table.recordIds), index().on(table.expiresAt)],
);
