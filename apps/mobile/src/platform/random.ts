import { randomUUID } from 'expo-crypto';

/** An id that nobody can guess, fit for a device id or an idempotency key. */
export const randomId = (): string => randomUUID();
