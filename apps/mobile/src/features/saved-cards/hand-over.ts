import type { AppNavigation } from '../../services/navigation';
import { lock, useSession } from '../../services/session';
import type { IdCard } from './store';

export interface HandedCard {
  card: IdCard;
  /** The state's own form, where it has one. */
  pdf?: Uint8Array;
}

// In memory only: the card may not be a saved one, and an address would outlive the traffic stop.
let handed: HandedCard | undefined;

export const handedCard = () => handed;

export function takeBack() {
  handed = undefined;
}

/**
 * Shows a card full screen. An officer may be holding the phone from here on, so the account locks
 * now, and no way of leaving the card, not even a reload, gets round it.
 */
export function handOver(navigation: AppNavigation, card: HandedCard) {
  handed = card;
  navigation.navigate('FullScreenCard');
  if (useSession.getState().status === 'open') lock();
}
