import { dateIn } from '@insurance/domain/dates';
import { cents, formatMoney, fromDecimal } from '@insurance/domain/money';
import { useFormat } from '../../services/i18n';
import { useAppNavigation } from '../../services/navigation';
import { Badge, Button, Inline, Stack, Text } from '../../ui';
import type { Policy } from './queries';
import { useT } from './strings';

/** What a policy owes and by when, with the way to pay it. */
export function AmountDue({ policy }: { policy: Policy }) {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const due = fromDecimal(policy.amountDue);
  const { dueDate } = policy;

  if (due <= 0) {
    const credit = t('credit', { amount: formatMoney(cents(-due)) });
    return <Text color="inkMuted">{due < 0 ? credit : t('nothingDue')}</Text>;
  }

  return (
    <Inline spread wrap>
      <Stack accessible gap="none" style={{ flexShrink: 1 }}>
        <Text variant="title">{formatMoney(due)}</Text>
        {dueDate && dueDate < dateIn() ? (
          <Badge tone="warning" label={t('pastDue', { date: format.date(dueDate) })} />
        ) : (
          <Text variant="caption" color="inkMuted">
            {dueDate ? t('dueOn', { date: format.date(dueDate) }) : t('due')}
          </Text>
        )}
      </Stack>
      <Stack>
        <Button
          compact
          label={t('pay')}
          aria-label={t('payPolicy', { number: policy.number })}
          onPress={() => navigation.navigate('PayBill', { policyId: policy.id })}
        />
      </Stack>
    </Inline>
  );
}
