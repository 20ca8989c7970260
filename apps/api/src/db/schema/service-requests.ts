import { languages } from '@insurance/domain/language';
import {
  serviceKinds,
  serviceOutcomes,
  serviceStatuses,
  serviceSubtypes,
} from '@insurance/domain/service';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id, instant } from './columns';
import { policies } from './policies';

export const serviceRequests = pgTable(
  'service_requests',
  {
    id: id(),
    /** The digits of the reference, which is read out over the phone and opens nothing. */
    number: integer().notNull().generatedAlwaysAsIdentity({ startWith: 100_001 }),
    kind: text({ enum: serviceKinds }).notNull(),
    subtype: text({ enum: serviceSubtypes }).notNull(),
    status: text({ enum: serviceStatuses }).notNull().default('sent'),
    outcome: text({ enum: serviceOutcomes }),
    cancelReason: text(),

    /** As typed. */
    policyNumber: text(),
    /** The policy that the number matched. Only staff learn of it, and it grants no access. */
    policyId: uuid().references(() => policies.id),
    /** Who asked: a customer, or else a guest on the device with this hash. */
    customerId: text(),
    device: text(),
    /** An account has a language of its own. */
    guestLanguage: text({ enum: languages }).notNull().default('en'),
    reporterName: text().notNull(),
    reporterPhone: text().notNull(),
    vehicle: text(),
    everyoneSafe: boolean(),

    /** Only ever measured by the device. */
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    locationText: text(),
    landmark: text(),
    /** The name of the ZIP code or town around the position or the address. */
    area: text(),

    provider: text(),
    providerPhone: text(),
    arrivalAt: instant(),
    createdAt: createdAt(),
    dispatchedAt: instant(),
    doneAt: instant(),
  },
  (table) => [
    index('service_requests_queue')
      .on(table.status, sql`(kind = 'glass')`, table.createdAt, table.id)
      .where(sql`status <> 'done'`),
    index().on(table.createdAt, table.id),
    index().on(table.customerId, table.createdAt, table.id),
    index().on(table.number),
  ],
);
