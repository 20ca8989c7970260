/** A payment is written to the device before it is sent, and stays until its payer has seen how it ended. */
import type { paths } from '@insurance/api-client';
import { randomId } from '../../platform/random';
import type { Caller } from '../../services/api';
import { onSignOut } from '../../services/session';
import { storedFor } from '../../services/storage';
import { translate } from './strings';

/** It holds the processor's token, and never a card or account number. */
export type Order = paths['/payments']['post']['requestBody']['content']['application/json'];

export interface Attempt {
  key: string;
  order: Order;
  caller: Caller;
  policyNumber: string;
  startedAt: string;
}

/** An account, or the guest, has one attempt at a time, which every tab of a browser shares. */
export function attemptsOf(accountId: string | null) {
  const current = storedFor<Attempt | null>(accountId, 'payment', null);
  const unusedKey = storedFor<string | null>(accountId, 'payment-key', null);

  async function close(attempt: Attempt, keyToReuse: string | null) {
    if (current.get()?.startedAt !== attempt.startedAt) return;
    await Promise.all([unusedKey.set(keyToReuse), current.clear()]);
  }

  return {
    current,
    draft: (details: Omit<Attempt, 'key' | 'startedAt'>): Attempt => ({
      ...details,
      key: unusedKey.get() ?? randomId(),
      startedAt: new Date().toISOString(),
    }),
    /** The API has a payment under its key. */
    finish: (attempt: Attempt) => close(attempt, null),
    /**
     * The API has none. The next attempt takes over the key, so that if this one is still on its
     * way somewhere, only one of the two can ever be made.
     */
    abandon: (attempt: Attempt) => close(attempt, attempt.key),
  };
}

onSignOut({
  warning: async (accountId) =>
    attemptsOf(accountId).current.get() && translate('unfinished.signOut'),
});
