import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Database, Transaction } from '../db/engine';
import { idempotencyKeys } from '../db/schema/requests';
import { deviceOf, hashOf } from './caller';
import { found, Problem } from './problem';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Set on every route that creates something. */
    idempotencyKey?: 'optional' | 'required';
  }
}

export interface Attempt {
  owner: string;
  key: string;
  fingerprint: string;
}

/** What makes this request the same as an earlier one. An upload passes its `bytes`. */
export function attemptOf(request: FastifyRequest, bytes?: Uint8Array): Attempt | undefined {
  const key = request.headers['idempotency-key'];
  if (key === undefined && request.routeOptions.config.idempotencyKey !== 'required') return;
  if (typeof key !== 'string' || !key || key.length > 255) {
    throw new Problem('idempotency_key_required');
  }
  const content = bytes ? hashOf(bytes) : request.body;
  const asked = [request.routeOptions.url, request.params, request.query, content];
  return { owner: ownerOf(request), key, fingerprint: hashOf(JSON.stringify(asked, inKeyOrder)) };
}

function ownerOf(request: FastifyRequest): string {
  const { caller } = request;
  if ('userId' in caller) return `user:${caller.userId}`;
  return caller.kind === 'integration' ? 'integration' : `device:${deviceOf(request)}`;
}

/** Stored fingerprints must outlast a change in the order of a schema's fields. */
function inKeyOrder(_key: string, value: unknown) {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** The id of what this attempt made before. Lets a repeat skip rate limits and costly work. */
export async function madeEarlier(db: Database, attempt?: Attempt): Promise<string | undefined> {
  if (!attempt) return;
  const [earlier] = await db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.owner, attempt.owner), eq(idempotencyKeys.key, attempt.key)));
  if (earlier && earlier.fingerprint !== attempt.fingerprint) {
    throw new Problem('idempotency_key_reused');
  }
  return earlier?.recordId;
}

/**
 * Runs `create` in a transaction unless this attempt has made its record already. Rules that time
 * or state can change belong inside `create`, so that a repeat is never refused. A refusal leaves
 * the key unused.
 */
export function createOnce(
  db: Database,
  attempt: Attempt | undefined,
  create: (transaction: Transaction, id: string) => Promise<unknown>,
  id: string = randomUUID(),
): Promise<{ id: string; isRepeat: boolean }> {
  return db.transaction(async (transaction) => {
    if (attempt) {
      // Waits here for a twin that is still in flight, and then finds its key.
      const taken = await transaction
        .insert(idempotencyKeys)
        .values({ ...attempt, recordId: id })
        .onConflictDoNothing()
        .returning({ key: idempotencyKeys.key });
      if (taken.length === 0) {
        return { id: found(await madeEarlier(transaction, attempt)), isRepeat: true };
      }
    }
    await create(transaction, id);
    return { id, isRepeat: false };
  });
}
