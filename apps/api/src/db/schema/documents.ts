import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id } from './columns';
import { policyId, vehicles } from './policies';

export const documents = pgTable(
  'documents',
  {
    id: id(),
    policyId: policyId(),
    kind: text({ enum: ['policy', 'id_card', 'confirmation', 'letter'] }).notNull(),
    title: text().notNull(),
    issuedAt: date().notNull(),
    storageKey: text().notNull(),
    /** For a state's own form of ID card: the vehicle, and the first day of the term. */
    vehicleId: uuid().references(() => vehicles.id),
    termEffective: date(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.policyId)],
);
