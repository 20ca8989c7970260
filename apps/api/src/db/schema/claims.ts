import { claimOutcomes, claimStatuses, lossTypes, reporterRoles } from '@insurance/domain/claim';
import type { Scene } from '@insurance/domain/claim-fields';
import { languages } from '@insurance/domain/language';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, id, instant, money } from './columns';
import { policies, vehicles } from './policies';
import { users } from './users';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** A customer may still write after a claim is closed, and that needs an answer too. */
export const needsWork = sql`(status <> 'closed' or awaiting_reply)`;

/** Every beginning of every search word. A migration defines the function. */
export const searchBeginnings = sql`word_beginnings(search_words)`;

export const claims = pgTable(
  'claims',
  {
    id: id(),
    number: text().notNull().unique(),
    /** As a guest typed it, so that it never tells them whether it matched. */
    policyNumber: text().notNull(),
    /** The match, which only staff see and which grants nobody access. */
    policyId: uuid().references(() => policies.id),
    /** Whose account shows the claim. Null for a guest's report. */
    customerId: text(),
    /** The hash of the device id from which a guest reported. */
    device: text(),
    /** What a guest last wrote from. An account has a language of its own. */
    guestLanguage: text({ enum: languages }).notNull().default('en'),
    idempotencyKey: text(),
    reporterName: text().notNull(),
    reporterPhone: text(),
    reporterRole: text({ enum: reporterRoles }).notNull(),

    lossAt: instant().notNull(),
    lossType: text({ enum: lossTypes }).notNull(),
    locationText: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    description: text().notNull(),
    injuries: boolean().notNull(),
    vehicleId: uuid().references(() => vehicles.id),
    vehicleText: text(),
    scene: jsonb().$type<Scene>().notNull(),

    status: text({ enum: claimStatuses }).notNull().default('reported'),
    nextStep: text(),
    expectedOn: date(),
    outcome: text({ enum: claimOutcomes }),
    amountPaid: money(),
    handlerId: uuid().references(() => users.id),
    handlerName: text(),
    handlerPhone: text(),

    awaitingReply: boolean().notNull().default(false),
    unreadCount: integer().notNull().default(0),
    /** The queue's order, lowest first: injuries, then unmatched reports, then unanswered messages. */
    rank: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`7 - 4 * (injuries and status <> 'closed')::int - 2 * (policy_id is null and status <> 'closed')::int - awaiting_reply::int`,
      ),
    searchWords: tsvector().notNull(),
    /** Counts the changes that the customer can see. It is the claim's ETag. */
    revision: integer().notNull().default(1),
    createdAt: createdAt(),
    updatedAt: createdAt(),
  },
  (table) => [
    index().on(table.customerId, table.createdAt, table.id),
    index().on(table.device),
    index().on(table.policyId),
    index().on(table.createdAt, table.id),
    index('claims_queue').on(table.rank, table.createdAt, table.id).where(needsWork),
    // Deleting any account checks this reference, which the partial index below cannot answer.
    index().on(table.handlerId),
    index('claims_of_handler')
      .on(table.handlerId, table.rank, table.createdAt, table.id)
      .where(needsWork),
    index('claims_new')
      .on(table.rank, table.createdAt, table.id)
      .where(sql`status = 'reported'`),
    // Every search reads through the entries that are not yet merged, so few may wait.
    index('claims_search').using('gin', searchBeginnings).with({ gin_pending_list_limit: 128 }),
  ],
);

const partOfClaim = () => ({
  id: id(),
  claimId: uuid()
    .notNull()
    .references(() => claims.id),
  /** Taken under the claim's lock, so it is the true order whatever the clocks say. */
  position: bigserial({ mode: 'number' }),
});

export const claimEvents = pgTable(
  'claim_events',
  {
    ...partOfClaim(),
    status: text({ enum: claimStatuses }).notNull(),
    note: text().notNull(),
    nextStep: text(),
    expectedOn: date(),
    at: createdAt(),
  },
  (table) => [index().on(table.claimId)],
);

export const claimMessages = pgTable(
  'claim_messages',
  {
    ...partOfClaim(),
    fromHandler: boolean().notNull(),
    authorName: text().notNull(),
    body: text().notNull(),
    unread: boolean().notNull(),
    idempotencyKey: text(),
    sentAt: createdAt(),
  },
  (table) => [index().on(table.claimId)],
);

export const claimPhotos = pgTable(
  'claim_photos',
  {
    ...partOfClaim(),
    width: integer().notNull(),
    height: integer().notNull(),
    idempotencyKey: text(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.claimId)],
);

/** For staff alone. A table apart from messages, so that no query can mix the two up. */
export const claimNotes = pgTable(
  'claim_notes',
  {
    ...partOfClaim(),
    authorName: text().notNull(),
    body: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [index().on(table.claimId)],
);
