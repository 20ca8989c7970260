import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Argon2id at the library's defaults, which are OWASP's: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

let decoy: Promise<string> | undefined;

/** With no account to check against, takes just as long to say no. */
export async function passwordMatches(passwordHash: string | undefined, password: string) {
  decoy ??= hashPassword(randomUUID());
  return verify(passwordHash ?? (await decoy), password.normalize('NFKC'));
}
