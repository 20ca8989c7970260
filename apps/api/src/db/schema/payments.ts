import { autopayPlans } from '@insurance/domain/autopay';
import { languages } from '@insurance/domain/language';
import { cents } from '@insurance/domain/money';
import { paymentMethods, paymentSources, paymentStages } from '@insurance/domain/payment';
import { refusalCodes } from '@insurance/domain/refusals';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createdAt, id, instant, money } from './columns';
import { policyId } from './policies';

/** The words that a payer agreed to, and from where. Append-only, which a trigger enforces. */
export const authorisations = pgTable('authorisations', {
  id: id(),
  kind: text({ enum: ['bankPayment', 'savedBank', 'autopay'] }).notNull(),
  version: text().notNull(),
  text: text().notNull(),
  /** Null for a guest. */
  userId: uuid(),
  address: text().notNull(),
  userAgent: text().notNull(),
  createdAt: createdAt(),
});

const authorisationId = () => uuid().references(() => authorisations.id);

const instrument = () => ({
  method: text({ enum: paymentMethods }).notNull(),
  /** The processor's token, which is worthless without the insurer's secret key. */
  token: text().notNull(),
  brand: text(),
  last4: text(),
  expiry: text(),
});

/** Whom the processor keeps a customer's saved methods under. */
export const processorCustomers = pgTable('processor_customers', {
  customerId: text().primaryKey(),
  reference: text().notNull(),
});

export const savedMethods = pgTable(
  'saved_methods',
  {
    id: id(),
    customerId: text().notNull(),
    ...instrument(),
    name: text(),
    status: text({ enum: ['pending', 'verifying', 'ready', 'refused', 'removed'] }).notNull(),
    refusal: text({ enum: refusalCodes }),
    setupId: text().unique(),
    authorisationId: authorisationId(),
    /** Of the ready methods, the one chosen last is the default, or else the oldest. */
    chosenAt: instant(),
    warnedOfExpiry: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.customerId),
    index('saved_methods_to_warn_of')
      .on(table.expiry)
      .where(sql`status = 'ready' and not warned_of_expiry`),
  ],
);

export const payments = pgTable(
  'payments',
  {
    id: id(),
    reference: text().notNull().unique(),
    policyId: policyId(),
    amount: money().notNull(),
    ...instrument(),
    source: text({ enum: paymentSources }).notNull(),
    stage: text({ enum: paymentStages }).notNull().default('pending'),
    refusal: text({ enum: refusalCodes }),
    savedMethodId: uuid().references(() => savedMethods.id),
    willSave: boolean().notNull().default(false),
    authorisationId: authorisationId(),

    /** The account that paid, or else the guest's device (hashed) and network address. */
    customerId: text(),
    device: text(),
    address: text(),
    receiptEmail: text(),
    language: text({ enum: languages }).notNull().default('en'),

    /** The processor's record. It is stored before it is confirmed, and only once. */
    chargeId: text().unique(),
    /** Sealed, and only while the payer's bank waits for them to authenticate. */
    challenge: text(),
    /** Reopens the payer's app afterwards. */
    returnUrl: text(),
    /** When to ask the processor next. Null once nothing more is expected. */
    checkAt: instant(),
    refundRequestedAt: instant(),
    /** What has gone back while the rest of the payment stood. It never falls. */
    partRefunded: money().notNull().default(cents(0)),
    /** The processor's record differs in a way that only a person can settle. */
    needsReview: boolean().notNull().default(false),
    receiptSent: boolean().notNull().default(false),
    /** When it was returned or refunded. */
    reversedAt: instant(),
    createdAt: createdAt(),
  },
  (table) => [
    uniqueIndex('payments_one_pending_per_policy')
      .on(table.policyId)
      .where(sql`stage = 'pending'`),
    index().on(table.policyId, table.createdAt),
    index().on(table.createdAt, table.id),
    index().on(table.checkAt).where(isNotNull(table.checkAt)),
    // Few fail, so a search for them would otherwise read all the rest.
    index('payments_not_authorised')
      .on(table.createdAt, table.id)
      .where(sql`stage <> 'authorised'`),
    index('payments_unfinished')
      .on(table.createdAt, table.id)
      .where(sql`stage = 'pending' or refund_requested_at is not null or needs_review`),
    check('payments_amount_positive', sql`amount > 0`),
  ],
);

export const autopays = pgTable(
  'autopays',
  {
    policyId: policyId().primaryKey(),
    plan: text({ enum: autopayPlans }).notNull(),
    savedMethodId: uuid()
      .notNull()
      .references(() => savedMethods.id),
    authorisationId: authorisationId().notNull(),
    /** A bill that was due before this day is the customer's to pay. */
    startsOn: date().notNull(),
    usualAmount: money().notNull(),
  },
  (table) => [index().on(table.savedMethodId)],
);

/** One for each due date. It outlives a cancellation, so that turning autopay on again repeats nothing. */
export const autopayRuns = pgTable(
  'autopay_runs',
  {
    policyId: policyId(),
    dueDate: date().notNull(),
    /** As announced. */
    amount: money().notNull(),
    chargeOn: date().notNull(),
    isDone: boolean().notNull().default(false),
    paymentId: uuid().references(() => payments.id),
  },
  (table) => [primaryKey({ columns: [table.policyId, table.dueDate] })],
);

export const dueReminders = pgTable(
  'due_reminders',
  { policyId: policyId(), dueDate: date().notNull() },
  (table) => [primaryKey({ columns: [table.policyId, table.dueDate] })],
);
