import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id } from './columns';

/** Append-only, which a trigger enforces. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: id(),
    /** Null for the insurer's systems. */
    actorId: uuid(),
    actorName: text().notNull(),
    action: text().notNull(),
    subjectId: text().notNull(),
    detail: jsonb().$type<Record<string, string | number | boolean | null>>().notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.subjectId),
    index().on(table.actorId, table.createdAt, table.id),
  ],
);
