import { randomBytes } from 'node:crypto';
import { hashOf } from '../../http/caller';

/** The prefix says which table to look in. */
export const tokenPrefixes = { access: 'access_', refresh: 'refresh_', guest: 'guest_' };

export function newToken(kind: keyof typeof tokenPrefixes) {
  const token = tokenPrefixes[kind] + randomBytes(32).toString('base64url');
  return { token, hash: hashOf(token) };
}
