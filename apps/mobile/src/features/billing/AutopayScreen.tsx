import { unwrap } from '@insurance/api-client';
import { describeInstrument } from '@insurance/domain/instrument';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { api } from '../../services/api';
import { useFormat, useLanguage } from '../../services/i18n';
import type { ScreenProps } from '../../services/navigation';
import {
  Button,
  Card,
  ErrorNotice,
  ErrorState,
  KeyValue,
  Loading,
  Notice,
  Outcome,
  Screen,
  Section,
  Sign,
  Text,
  useAnnouncement,
} from '../../ui';
import { ExpiryWarnings, useSavedMethods } from '../payment-methods';
import { usePolicy, usePolicyName, type Policy } from '../policy';
import { AutopayForm, PayByHand } from './AutopayForm';
import { autopayQuery, type Autopay } from './queries';
import { useT } from './strings';

export function AutopayScreen({ route }: ScreenProps<'Autopay'>) {
  const { policyId } = route.params;
  const t = useT();
  const client = useQueryClient();
  const policy = usePolicy(policyId);
  const methods = useSavedMethods();
  const current = useQuery(autopayQuery(policyId));
  const [isChanging, setChanging] = useState(false);

  const cancel = useMutation({
    mutationFn: () =>
      unwrap(api.DELETE('/policies/{id}/autopay', { params: { path: { id: policyId } } })),
    onSuccess: () => client.setQueryData(autopayQuery(policyId).queryKey, { autopay: null }),
  });

  if (!policy.data || !methods.data || !current.data) {
    const error = policy.error ?? methods.error ?? current.error;
    const retry = () => void client.invalidateQueries();
    return <Screen>{error ? <ErrorState error={error} onRetry={retry} /> : <Loading />}</Screen>;
  }

  const { autopay } = current.data;
  const isActive = policy.data.status === 'active';
  if (autopay && !isChanging) {
    return (
      <Screen
        footer={
          <>
            <ErrorNotice error={cancel.error} />
            <Button
              kind="danger"
              label={t('autopay.cancel')}
              busy={cancel.isPending}
              onPress={() => cancel.mutate()}
            />
          </>
        }
      >
        <Standing policy={policy.data} autopay={autopay} />
        {isActive && (
          <Button kind="secondary" label={t('autopay.change')} onPress={() => setChanging(true)} />
        )}
      </Screen>
    );
  }

  const cancelled = cancel.isSuccess && !autopay && (
    <Notice tone="success" title={t('autopay.off')} message={t('autopay.offHelp')} />
  );
  if (!isActive) {
    return (
      <Screen>
        {cancelled}
        <Outcome icon={Repeat} title={t('autopay.activeOnly')} />
      </Screen>
    );
  }
  return (
    <AutopayForm
      policy={policy.data}
      methods={methods.data}
      autopay={autopay}
      notice={cancelled}
      onDone={() => setChanging(false)}
    />
  );
}

function Standing({ policy, autopay }: { policy: Policy; autopay: Autopay }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const nameOf = usePolicyName();
  const { next, authorisation } = autopay;
  useAnnouncement(t('autopay.on'));

  return (
    <>
      <Sign role="status">
        <Text variant="label" color="onSign">
          {nameOf(policy)} {policy.number}
        </Text>
        <Text variant="title" color="onSign">
          {t('autopay.on')}
        </Text>
        <Text color="onSign">
          {next
            ? t('autopay.next', { amount: format.money(next.amount), date: format.date(next.date) })
            : t('autopay.noNext')}
        </Text>
      </Sign>
      {policy.status !== 'active' && (
        <Notice quiet tone="warning" message={t('autopay.activeOnly')} />
      )}
      {!next && <PayByHand policy={policy} />}
      <ExpiryWarnings methodId={autopay.savedMethod.id} />
      <Card>
        <KeyValue label={t('autopay.pays')} value={t(`autopay.plans.${autopay.plan}`)} />
        <KeyValue
          label={t('autopay.method')}
          value={describeInstrument(autopay.savedMethod, language)}
        />
      </Card>
      <Section title={t('autopay.authorisation')}>
        <Text variant="caption">{authorisation.text}</Text>
        <Text variant="caption" color="inkMuted">
          {t('autopay.agreed', { when: format.instant(authorisation.createdAt) })}
        </Text>
      </Section>
    </>
  );
}
