import { createHash } from 'node:crypto';
import { languages, type Language } from '@insurance/domain/language';
import type { FastifyRequest } from 'fastify';
import type { guestTokens } from '../db/schema/users';
import { Problem } from './problem';

export type GuestScope = (typeof guestTokens.$inferSelect)['scope'];

interface SignedIn {
  userId: string;
  sessionId: string;
  name: string;
}
export type Customer = SignedIn & { kind: 'customer'; customerId: string };
export type Staff = SignedIn & { kind: 'handler' | 'admin' };
export type Guest = { kind: 'guest'; scope: GuestScope; recordIds: string[] };
/** The insurer's own systems, or the firm that sends its tow trucks. */
type KeyHolder = { kind: 'integration' } | { kind: 'roadside' };
export type Caller = Customer | Staff | Guest | KeyHolder | { kind: 'visitor' };

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

export function customerOf({ caller }: FastifyRequest): Customer {
  if (caller.kind !== 'customer') throw new Problem('forbidden');
  return caller;
}

export function staffOf({ caller }: FastifyRequest): Staff {
  if (caller.kind !== 'handler' && caller.kind !== 'admin') throw new Problem('forbidden');
  return caller;
}

/** Whether the caller holds a guest token for this very record. */
export function guestHolds(caller: Caller, scope: GuestScope, recordId: string): boolean {
  return caller.kind === 'guest' && caller.scope === scope && caller.recordIds.includes(recordId);
}

/** For secrets that are long and random, which need no salt or stretching. */
export function hashOf(secret: string | Uint8Array): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** The device id is a guest's only credential, so nothing but its hash goes further than this. */
export function deviceIfAny(request: FastifyRequest): string | undefined {
  const id = request.headers['x-device-id'];
  return typeof id === 'string' && id.length >= 16 && id.length <= 128 ? hashOf(id) : undefined;
}

export function deviceOf(request: FastifyRequest): string {
  const device = deviceIfAny(request);
  if (!device) throw new Problem('device_id_required');
  return device;
}

export function languageOf(request: FastifyRequest): Language {
  const preferred = request.headers['accept-language']?.slice(0, 2).toLowerCase();
  return languages.find((language) => language === preferred) ?? 'en';
}
