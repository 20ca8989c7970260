import type { ProblemCode } from '@insurance/domain/problems';
import { eq, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { only, type Database } from '../db/engine';
import { rateLimits } from '../db/schema/requests';
import { hashOf } from './caller';
import { Problem } from './problem';

/** At most `tries` in `minutes`. The last of them starts a lockout of the same length. */
export interface Limit {
  name: string;
  tries: number;
  minutes: number;
  problem?: ProblemCode;
}

const keyOf = (limit: Limit, subject: string) => `${limit.name}:${hashOf(subject)}`;

/**
 * Takes one try or refuses, and says how many are left. Call it before the guarded work, so that
 * simultaneous guesses all count, and outside its transaction, so that a refusal does not undo it.
 */
export async function spend(db: Database, limit: Limit, subject: string): Promise<number> {
  const now = new Date();
  const resetsAt = new Date(now.getTime() + limit.minutes * 60_000);
  const isOver = sql`${rateLimits.resetsAt} <= ${now.toISOString()}`;
  const isLastTry = sql`${rateLimits.spent} = ${limit.tries - 1}`;

  const counter = only(
    await db
      .insert(rateLimits)
      .values({ key: keyOf(limit, subject), spent: 1, resetsAt })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          spent: sql`case when ${isOver} then 1 else least(${rateLimits.spent} + 1, ${limit.tries + 1}) end`,
          resetsAt: sql`case when ${isOver} or ${isLastTry} then excluded.resets_at else ${rateLimits.resetsAt} end`,
        },
      })
      .returning(),
  );
  if (counter.spent <= limit.tries) return limit.tries - counter.spent;

  const retryAfterSeconds = Math.ceil((counter.resetsAt.getTime() - now.getTime()) / 1000);
  const values = { minutes: Math.ceil(retryAfterSeconds / 60) };
  throw new Problem(limit.problem ?? 'rate_limited', { values, retryAfterSeconds });
}

/** Gives back a try that succeeded, for a limit that counts failures. */
export async function giveBack(db: Database, limit: Limit, subject: string): Promise<void> {
  await db
    .update(rateLimits)
    .set({ spent: sql`greatest(least(${rateLimits.spent}, ${limit.tries}) - 1, 0)` })
    .where(eq(rateLimits.key, keyOf(limit, subject)));
}

export async function forgetOldLimits(db: Database): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.resetsAt, new Date()));
}

/** The caller's network address as a subject. One IPv6 subscriber has a whole /64 to pick from. */
export function addressOf({ ip }: FastifyRequest): string {
  // A proxy that is trusted may pass on any text.
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
