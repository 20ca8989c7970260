import { milesBetween, type Fix } from '@insurance/domain/geo';
import type { Whereabouts } from '@insurance/domain/location';
import type { ServiceKind, ServiceSubtype } from '@insurance/domain/service';
import { randomId } from '../../platform/random';
import { storedFor } from '../../services/storage';

export interface Answers {
  subtype: ServiceSubtype;
  whereabouts: Whereabouts;
  vehicle: string;
  policyNumber: string;
  reporterName: string;
  reporterPhone: string;
}

interface Draft {
  savedAt: number;
  answers?: Answers;
  /** The last try. Its reply may have been lost, so the same request goes with the same key. */
  attempt?: { key: string; body: string; position: Fix | null };
}

/** Last week's address must never send a truck. */
const KEPT_FOR_MS = 60 * 60_000;

/** Two readings of one parked car differ by less than this. */
const SAME_SPOT_MI = 0.05;

export function draftOf(accountId: string | null, kind: ServiceKind) {
  const stored = storedFor<Draft>(accountId, `${kind}-draft`, { savedAt: 0 });
  const read = (): Partial<Draft> =>
    Date.now() - stored.get().savedAt < KEPT_FOR_MS ? stored.get() : {};
  // A full disk must not stand between someone and a tow truck.
  const write = (changes: Partial<Draft>) =>
    stored.set({ ...read(), ...changes, savedAt: Date.now() }).catch(() => undefined);

  return {
    answers: () => read().answers,
    clear: stored.clear,

    /** The position is left out, and measured afresh. */
    save(answers: Answers) {
      void write({
        answers: { ...answers, whereabouts: { ...answers.whereabouts, position: null } },
      });
    },

    /** A new reading of the last try's spot is that spot, or a second try would order a second truck. */
    steadied(position: Fix | null): Fix | null {
      const tried = read().attempt?.position;
      return position && tried && milesBetween(position, tried) < SAME_SPOT_MI ? tried : position;
    },

    async keyFor(request: object, position: Fix | null): Promise<string> {
      const body = JSON.stringify(request);
      const last = read().attempt;
      const key = last?.body === body ? last.key : randomId();
      await write({ attempt: { key, body, position } });
      return key;
    },
  };
}
