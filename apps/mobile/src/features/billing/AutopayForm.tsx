import { unwrap } from '@insurance/api-client';
import { AUTHORISATION_VERSION, authorisationText } from '@insurance/domain/authorisation';
import { autopayPlans, type AutopayPlan } from '@insurance/domain/autopay';
import { billState } from '@insurance/domain/bill';
import { dateIn } from '@insurance/domain/dates';
import { fromDecimal } from '@insurance/domain/money';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { api } from '../../services/api';
import { useInsurer } from '../../services/deployment';
import { useFormat, useLanguage } from '../../services/i18n';
import { useAppNavigation } from '../../services/navigation';
import { Button, Card, Choice, ErrorNotice, Heading, Notice, Screen, Stack, Text } from '../../ui';
import { canPay, useMethodOptions, type SavedMethod } from '../payment-methods';
import type { Policy } from '../policy';
import { autopayQuery, type Autopay } from './queries';
import { useT } from './strings';

interface Props {
  policy: Policy;
  methods: SavedMethod[];
  /** What is being changed, if it is on already. */
  autopay: Autopay | null;
  notice: ReactNode;
  onDone(): void;
}

export function AutopayForm({ policy, methods, autopay, notice, onDone }: Props) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const insurer = useInsurer();
  const client = useQueryClient();
  const { navigate } = useAppNavigation();
  const options = useMethodOptions(methods);
  const [plan, setPlan] = useState<AutopayPlan>(autopay?.plan ?? 'minimum');
  const [methodId, setMethodId] = useState(autopay?.savedMethod.id);
  const usable = methods.filter(canPay);
  const instrument = usable.find(({ id }) => id === methodId) ?? usable[0];

  const start = useMutation({
    mutationFn: (savedMethodId: string) =>
      unwrap(
        api.PUT('/policies/{id}/autopay', {
          params: { path: { id: policy.id } },
          body: { plan, savedMethodId, authorisationVersion: AUTHORISATION_VERSION },
        }),
      ),
    onSuccess(started) {
      client.setQueryData(autopayQuery(policy.id).queryKey, started);
      onDone();
    },
  });

  const addMethod = (
    <Button
      kind={instrument ? 'secondary' : 'primary'}
      icon={Plus}
      label={t('autopay.addMethod')}
      onPress={() => navigate('AddPaymentMethod')}
    />
  );
  const agree = instrument && (
    <>
      <ErrorNotice error={start.error} />
      <Button
        label={t(autopay ? 'autopay.save' : 'autopay.start')}
        busy={start.isPending}
        onPress={() => start.mutate(instrument.id)}
      />
      {autopay && <Button kind="plain" label={t('autopay.keep')} onPress={onDone} />}
    </>
  );
  const dueNow = { minimum: policy.minimumDue, full: policy.amountDue };

  return (
    <Screen footer={agree ?? addMethod}>
      {notice}
      <Stack gap="xs">
        <Heading variant="title">{t('autopay.title')}</Heading>
        <Text color="inkMuted">{t('autopay.about', { number: policy.number })}</Text>
      </Stack>
      <PayByHand policy={policy} />
      <Choice
        label={t('autopay.howMuch')}
        value={plan}
        onChange={setPlan}
        options={autopayPlans.map((value) => ({
          value,
          label: t(`autopay.plans.${value}`),
          detail:
            fromDecimal(dueNow[value]) > 0
              ? t('autopay.now', { amount: format.money(dueNow[value]) })
              : undefined,
        }))}
      />
      {methods.length > 0 && (
        <Choice
          label={t('autopay.method')}
          options={options}
          value={instrument?.id}
          onChange={setMethodId}
        />
      )}
      {instrument ? (
        <>
          {addMethod}
          <Card>
            <Text variant="caption">
              {authorisationText(
                { kind: 'autopay', plan, policyNumber: policy.number, instrument },
                insurer,
                language,
              )}
            </Text>
          </Card>
        </>
      ) : (
        <Notice quiet message={t('autopay.needsMethod')} />
      )}
    </Screen>
  );
}

/** Autopay leaves alone a bill that is already past due. */
export function PayByHand({ policy: { id: policyId, amountDue, dueDate } }: { policy: Policy }) {
  const t = useT();
  const { navigate } = useAppNavigation();
  const { timeZone } = useInsurer();
  const isPastDue = dueDate !== null && dueDate < dateIn(timeZone);
  if (!isPastDue || billState(fromDecimal(amountDue)) !== 'payable') return null;

  return (
    <Notice quiet tone="warning" message={t('autopay.pastDue')}>
      <Button
        kind="secondary"
        label={t('autopay.payNow')}
        onPress={() => navigate('PayBill', { policyId })}
      />
    </Notice>
  );
}
