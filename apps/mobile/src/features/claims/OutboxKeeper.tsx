import { useEffect } from 'react';
import { currentQueryClient, queryClientOf } from '../../services/cache';
import { keepSending, outbox } from '../../services/outbox';
import { claimKey, refreshLists, type ClaimDetail } from './queries';

const including = <Entry extends { id: string }>(entries: Entry[], entry: Entry) =>
  entries.some(({ id }) => id === entry.id) ? entries : [...entries, entry];

// What leaves the outbox enters its claim at once, so that it is never off the screen.
outbox.onDelivered((delivered, item) => {
  for (const client of new Set([queryClientOf(item.accountId), currentQueryClient()])) {
    if (delivered.kind === 'report') void refreshLists(client);
    if (delivered.kind !== 'message' && delivered.kind !== 'photo') continue;

    const queryKey = claimKey(delivered.claimId);
    client.setQueryData<ClaimDetail>(queryKey, (claim) => {
      if (!claim) return undefined;
      return delivered.kind === 'message'
        ? { ...claim, messages: including(claim.messages, delivered.message) }
        : { ...claim, photos: including(claim.photos, delivered.photo) };
    });
    void client.invalidateQueries({ queryKey, refetchType: 'all' });
  }
});

export function OutboxKeeper() {
  useEffect(() => keepSending(), []);
  return null;
}
