import { unwrap } from '@insurance/api-client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../../services/api';
import { outbox, useOutbox } from '../../services/outbox';
import { storedFor, useStored } from '../../services/storage';
import { Button, ErrorNotice, Notice } from '../../ui';
import { useDayOf } from './naming';
import { JOINABLE, refreshLists } from './queries';
import { useT } from './strings';

/** Asks a policyholder whether a report made on this device, as the insured, is theirs. */
export function JoinOffers({ accountId }: { accountId: string }) {
  const t = useT();
  const dayOf = useDayOf();
  const client = useQueryClient();
  const { filed, items } = useOutbox(null);
  const declinedIds = storedFor<string[]>(accountId, 'declined-claims', []);
  const declined = useStored(declinedIds);

  // Joining ends the guest's token, so it waits until all that the guest queued has been sent.
  const ready = filed.filter(
    ({ reportId, token, claim }) =>
      token && !declined.includes(claim.id) && !items.some((item) => item.lane === reportId),
  );
  const joinable = useQuery({
    queryKey: JOINABLE,
    queryFn: () => unwrap(api.GET('/claims/joinable')),
    enabled: ready.length > 0,
  });
  const join = useMutation({
    async mutationFn({ reportId, claim }: (typeof ready)[number]) {
      await unwrap(api.POST('/claims/{id}/join', { params: { path: { id: claim.id } } }));
      await refreshLists(client);
      await outbox.unfile(reportId);
    },
  });

  const offer = ready.find(({ claim }) => joinable.data?.some(({ id }) => id === claim.id));
  if (!offer) return null;
  const { id, number, lossAt, reporterName: name } = offer.claim;

  return (
    <Notice
      title={t('join.title')}
      message={t('join.message', { number, name, date: dayOf(lossAt) })}
    >
      <ErrorNotice error={join.error} />
      <Button
        kind="secondary"
        label={t('join.confirm')}
        busy={join.isPending}
        onPress={() => join.mutate(offer)}
      />
      <Button
        kind="plain"
        label={t('join.decline')}
        onPress={() => declinedIds.set([...declined, id])}
      />
    </Notice>
  );
}
