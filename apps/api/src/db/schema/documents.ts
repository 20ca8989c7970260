import { documentKinds } from '@insurance/domain/documents';
import { languages } from '@insurance/domain/language';
import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id } from './columns';
import { policyId, vehicles } from './policies';

export const deliveries = ['emailed', 'to_mail', 'mailed', 'none'] as const;

export const documents = pgTable(
  'documents',
  {
    id: id(),
    policyId: policyId(),
    kind: text({ enum: documentKinds }).notNull(),
    title: text().notNull(),
    issuedAt: date().notNull(),
    storageKey: text().notNull(),
    /** A document that is written here is kept in both languages. An insurer's file has neither. */
    spanishTitle: text(),
    spanishStorageKey: text(),
    /** For a state's own form of ID card: the vehicle, and the first day of the term. */
    vehicleId: uuid().references(() => vehicles.id),
    termEffective: date(),
    delivery: text({ enum: deliveries }).notNull().default('none'),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.policyId),
    index().on(table.createdAt, table.id),
    index('documents_to_mail')
      .on(table.createdAt, table.id)
      .where(sql`${table.delivery} = 'to_mail'`),
  ],
);

/** Evidence under the E-SIGN Act. It names the person itself, so that it outlasts their account. */
export const paperlessConsents = pgTable(
  'paperless_consents',
  {
    id: id(),
    policyId: policyId(),
    /** False for a withdrawal. */
    agreed: boolean().notNull(),
    /** Which disclosure was shown, and in which language. Null for a withdrawal. */
    version: text(),
    language: text({ enum: languages }).notNull(),
    userId: uuid().notNull(),
    userName: text().notNull(),
    deliveryEmail: text(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.policyId, table.createdAt, table.id)],
);
