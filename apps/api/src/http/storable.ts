import type { FastifyRequest } from 'fastify';
import { Problem } from './problem';

const DEEPEST_NESTING = 8;

/** PostgreSQL has no place for a NUL, or for half of a surrogate pair. */
function isStorable(text: string): boolean {
  return !/[\0\p{Surrogate}]/u.test(text);
}

export async function refuseUnstorableInput({ params, query, body }: FastifyRequest) {
  for (const input of [params, query]) check(input, []);
  // A stream or a buffer is its route's to judge.
  if (Array.isArray(body) || isPlainObject(body)) check(body, []);
}

function isPlainObject(value: unknown) {
  return value instanceof Object && Object.getPrototypeOf(value) === Object.prototype;
}

function check(value: unknown, path: string[]): void {
  if (typeof value === 'string' && !isStorable(value)) {
    throw new Problem('unstorable_text', { field: path.join('.') });
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= DEEPEST_NESTING) throw new Problem('bad_request');
  for (const [key, child] of Object.entries(value)) {
    check(key, path);
    check(child, [...path, key]);
  }
}
