import { useMutation, useQueryClient } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { isInBrowserTab } from '../../platform/files';
import { useAccount } from '../../services/session';
import { storedFor, useStored } from '../../services/storage';
import { Button, Card, ErrorNotice, Heading, Inline, Notice, Text } from '../../ui';
import type { Policy } from '../policy';
import { RemoveButton, saveCards, useSavedPolicies } from '../saved-cards';
import { hasDigitalCards, idCardsQuery } from './queries';
import { useT } from './strings';

/** Saves what the API says now, so that "last updated" is true. */
function useSaving(policyIds: string[]) {
  const client = useQueryClient();
  return useMutation({
    // Another policy starts afresh.
    mutationKey: ['save-cards', ...policyIds],
    async mutationFn() {
      for (const id of policyIds) await saveCards(id, await client.fetchQuery(idCardsQuery(id)));
    },
  });
}

function Saved({ quiet }: { quiet: boolean }) {
  const t = useT();
  const advice = isInBrowserTab() ? ` ${t('addToHomeScreen')}` : '';
  return (
    <Notice quiet={quiet} tone="success" title={t('saved')} message={t('savedMeans') + advice} />
  );
}

/** What the ID card's screen shows of saving. Its button and the result are in view without scrolling. */
export function useSaveCards(policyId: string) {
  const t = useT();
  const saving = useSaving([policyId]);
  const isKept = useSavedPolicies().some((policy) => policy.policyId === policyId);
  const isSaved = isKept && !saving.isPending;

  return {
    button: !isSaved && (
      <Button kind="secondary" label={t('save')} busy={saving.isPending} onPress={saving.mutate} />
    ),
    result: isSaved ? (
      saving.isSuccess && <Saved quiet={false} />
    ) : (
      <ErrorNotice error={saving.error} />
    ),
    standing: isSaved && (
      <>
        {!saving.isSuccess && <Saved quiet />}
        <RemoveButton policyId={policyId} />
      </>
    ),
  };
}

/** Stays on the dashboard from the first sign-in on this device until it has been answered. */
export function SaveCardsOffer({ policies }: { policies: Policy[] }) {
  const t = useT();
  const account = useAccount();
  const answered = storedFor(account?.id ?? null, 'save-cards-offer-answered', false);
  const wasAnswered = useStored(answered);
  const hasSaved = useSavedPolicies().length > 0;
  const policyIds = policies.filter(hasDigitalCards).map(({ id }) => id);
  const saving = useSaving(policyIds);
  const answer = () => void answered.set(true);

  if (saving.isSuccess && hasSaved) return <Saved quiet={false} />;
  if (wasAnswered || policyIds.length === 0 || (hasSaved && saving.isIdle)) return null;

  return (
    <Card>
      <Heading>{t('offer.title')}</Heading>
      <Text color="inkMuted">{t('offer.body')}</Text>
      <ErrorNotice error={saving.error} />
      <Inline wrap gap="lg">
        <Button
          compact
          kind="secondary"
          icon={Download}
          label={t('save')}
          busy={saving.isPending}
          onPress={() => saving.mutate(undefined, { onSuccess: answer })}
        />
        <Button compact kind="plain" label={t('offer.notNow')} onPress={answer} />
      </Inline>
    </Card>
  );
}
