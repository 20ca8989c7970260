import type { Cents } from '@insurance/domain/money';
import { integer, timestamp, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

export const money = () => integer().$type<Cents>();

/** In milliseconds, like a `Date`, so that a value read back compares equal to the stored one. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** By the API's clock, which also judges every deadline. */
export const createdAt = () =>
  instant()
    .notNull()
    .$defaultFn(() => new Date());
