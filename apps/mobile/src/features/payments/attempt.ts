/** A payment is written to the device before it is sent, and stays until its payer has seen how it ended. */
import type { paths } from '@insurance/api-client';
import { randomId } from '../../platform/random';
import type { Caller } from '../../services/api';
import { onSignOut } from '../../services/session';
import { storedFor } from '../../services/storage';
import { translate } from './strings';

/** It holds the processor's token, and never a card or account number. */
export type Order = paths['/payments']['post']['requestBody']['content']['application/json'];

export interface Intent {
  order: Order;
  caller: Caller;
  policyNumber: string;
}

export interface Attempt extends Intent {
  key: string;
  /** Tells apart two attempts that share a key. */
  startedAt: string;
}

/** Longer than a request can be on its way. Later, the same key and amount must be a new payment. */
const KEY_REUSE_MS = 15 * 60_000;

/** An account, or the guest, has one attempt at a time, which every tab of a browser shares. */
export function attemptsOf(accountId: string | null) {
  const current = storedFor<Attempt | null>(accountId, 'payment', null);
  const spareKey = storedFor<{ key: string; until: number } | null>(accountId, 'payment-key', null);

  const isCurrent = ({ startedAt }: Attempt) => current.get()?.startedAt === startedAt;

  return {
    current,

    begin(intent: Intent): Attempt {
      const spare = spareKey.get();
      const key = spare && spare.until > Date.now() ? spare.key : randomId();
      return { ...intent, key, startedAt: new Date().toISOString() };
    },

    /** The API has a payment under its key. */
    async finish(attempt: Attempt) {
      if (spareKey.get()?.key === attempt.key) await spareKey.clear();
      if (isCurrent(attempt)) await current.clear();
    },

    /**
     * The API has none. The next attempt takes over the key, so that if this one is still on its
     * way somewhere, only one of the two can ever be made.
     */
    async abandon(attempt: Attempt) {
      if (!isCurrent(attempt)) return;
      const spare = { key: attempt.key, until: Date.now() + KEY_REUSE_MS };
      await Promise.all([spareKey.set(spare), current.clear()]);
    },
  };
}

onSignOut({
  warning: async (accountId) =>
    attemptsOf(accountId).current.get() && translate('unfinished.signOut'),
});
