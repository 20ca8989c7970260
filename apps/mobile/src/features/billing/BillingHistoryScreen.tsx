import { describeInstrument } from '@insurance/domain/instrument';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useFormat, useLanguage } from '../../services/i18n';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { Button, Card, Inline, List, Outcome, QueryView, Row, Screen, Text } from '../../ui';
import { PaymentBadge } from '../payments';
import { AmountDue, usePolicy, usePolicyName } from '../policy';
import { historyQuery, type BillingEntry } from './queries';
import { useT } from './strings';

export function BillingHistoryScreen({ route }: ScreenProps<'BillingHistory'>) {
  const { policyId } = route.params;
  const t = useT();
  const client = useQueryClient();
  const nameOf = usePolicyName();
  const policy = usePolicy(policyId).data;
  const history = useInfiniteQuery(historyQuery(policyId));

  return (
    <Screen onRefresh={() => client.invalidateQueries({ queryKey: ['policies', policyId] })}>
      {policy && (
        <Card>
          <Text variant="label" color="inkMuted">
            {nameOf(policy)} {policy.number}
          </Text>
          <AmountDue policy={policy} />
        </Card>
      )}
      <QueryView
        query={history}
        empty={
          <Outcome icon={ReceiptText} title={t('history.none')} message={t('history.noneHelp')} />
        }
      >
        {(entries) => (
          <List>
            {entries.map((entry) => (
              <Entry key={entry.id} {...entry} />
            ))}
          </List>
        )}
      </QueryView>
      {history.hasNextPage && (
        <Button
          kind="secondary"
          label={t('history.more')}
          busy={history.isFetchingNextPage}
          onPress={() => void history.fetchNextPage()}
        />
      )}
    </Screen>
  );
}

function Entry({ kind, date, amount, payment }: BillingEntry) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { navigate } = useAppNavigation();
  const isPayment = kind === 'payment' && payment !== null;
  const name = isPayment && payment.source === 'autopay' ? 'autopay' : kind;
  const details = [format.date(date), payment && describeInstrument(payment, language)];
  // One that is pending or was declined has taken nothing off the balance, so it has no minus.
  const shown = isPayment && !payment.pdfUrl ? payment.amount : amount;

  return (
    <Row
      title={t(`history.kinds.${name}`)}
      detail={details.filter(Boolean).join('\n')}
      value={format.money(shown)}
      onPress={payment ? () => navigate('Receipt', { paymentId: payment.id }) : undefined}
    >
      {isPayment && (
        <Inline>
          <PaymentBadge payment={payment} />
        </Inline>
      )}
    </Row>
  );
}
