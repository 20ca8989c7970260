import { languages } from '@insurance/domain/language';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id } from './columns';
import { users } from './users';

export const pushTokens = pgTable(
  'push_tokens',
  {
    /** The hash of the device id. */
    device: text().primaryKey(),
    /** Null on a device that follows only a guest's claims and requests. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    language: text({ enum: languages }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** What the demo's mail and push adapters would have sent. */
export const demoNotices = pgTable(
  'demo_notices',
  {
    id: id(),
    channel: text({ enum: ['mail', 'push'] }).notNull(),
    recipient: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    attachmentNames: text().array().notNull().default([]),
    data: jsonb().$type<Record<string, string>>(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.createdAt, table.id)],
);
