import { policyStatuses, policyTypes } from '@insurance/domain/policy';
import { stateCodes } from '@insurance/domain/states';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, instant, money } from './columns';

export const policies = pgTable(
  'policies',
  {
    id: id(),
    number: text().notNull(),
    numberKey: text().notNull().unique(),
    accountNumber: text(),
    accountKey: text(),
    customerId: text().notNull(),
    holderName: text().notNull(),
    /** In lower case. Null where the insurer has none on file. */
    holderEmail: text(),
    holderPhone: text(),
    type: text({ enum: policyTypes }).notNull(),
    status: text({ enum: policyStatuses }).notNull(),
    street: text().notNull(),
    city: text().notNull(),
    state: text({ enum: stateCodes }).notNull(),
    /** Five digits, or ZIP+4 with its dash. */
    zip: text().notNull(),
    /** When an address change made here took effect. A row with an earlier `as_of` leaves it be. */
    addressChangedAt: instant(),
    idCardEligible: boolean().notNull(),
    /** The insurer's own figures at `asOf`. The ledger's entries from then on go on top. */
    billedDue: money().notNull(),
    billedMinimum: money().notNull(),
    dueDate: date(),
    asOf: instant().notNull(),
    paperless: boolean().notNull().default(false),
    deliveryEmail: text(),
  },
  (table) => [
    index().on(table.customerId),
    index().on(table.accountKey),
    index().on(table.dueDate),
  ],
);

export const policyId = () =>
  uuid()
    .notNull()
    .references(() => policies.id);

export const terms = pgTable(
  'terms',
  {
    policyId: policyId(),
    effective: date().notNull(),
    expires: date().notNull(),
    premium: money(),
  },
  (table) => [primaryKey({ columns: [table.policyId, table.effective] })],
);

/** A vehicle or driver is on the policy from `addedOn` up to, and not on, `removedOn`. */
const stay = () => ({
  addedOn: date(),
  removedOn: date(),
  /** Added by an accepted change, whose day no import brings forward. */
  addedHere: boolean().notNull().default(false),
  /** Removed by an accepted change, which only an import with a later `added_on` undoes. */
  removedHere: boolean().notNull().default(false),
});

export const vehicles = pgTable(
  'vehicles',
  {
    id: id(),
    policyId: policyId(),
    vin: text().notNull(),
    year: integer().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    ...stay(),
  },
  (table) => [unique().on(table.policyId, table.vin)],
);

export const drivers = pgTable(
  'drivers',
  {
    id: id(),
    policyId: policyId(),
    name: text().notNull(),
    dob: date().notNull(),
    licenceSealed: text().notNull(),
    /** A keyed hash, to compare licence numbers without opening them. */
    licenceDigest: text().notNull(),
    licenceMasked: text().notNull(),
    licenceState: text({ enum: stateCodes }).notNull(),
    ...stay(),
  },
  (table) => [index().on(table.policyId)],
);

export const coverages = pgTable(
  'coverages',
  {
    policyId: policyId(),
    name: text().notNull(),
    /** Empty where the coverage is the whole policy's. */
    vin: text().notNull().default(''),
    /** In the insurer's words, such as "$100,000 / $300,000" or "Actual cash value". */
    limit: text().notNull(),
    deductible: money(),
  },
  (table) => [primaryKey({ columns: [table.policyId, table.name, table.vin] })],
);
