import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { apiAs } from '../../services/api';
import { claimKey, type ClaimDetail, type Followed } from './queries';

/** Tells the API that the handler's messages were seen. They stay marked for as long as this visit. */
export function useNewMessages(
  { claimId, caller }: Followed,
  claim: ClaimDetail | undefined,
  inFront: boolean,
) {
  const client = useQueryClient();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unreadIds = claim?.messages.filter(({ unread }) => unread).map(({ id }) => id) ?? [];
  const unmarked = unreadIds.filter((id) => !newIds.includes(id));
  if (unmarked.length > 0) setNewIds([...newIds, ...unmarked]);

  const upTo = inFront ? unreadIds.at(-1) : undefined;
  const markRead = useEffectEvent(async (id: string) => {
    // If this fails, they are simply still new on the next visit.
    await apiAs(caller)
      .POST('/claims/{id}/read', { params: { path: { id: claimId } }, body: { upTo: id } })
      .catch(() => {});
    await client.invalidateQueries({ queryKey: claimKey(claimId), refetchType: 'all' });
  });
  useEffect(() => {
    if (upTo) void markRead(upTo);
  }, [upTo]);

  return newIds;
}
