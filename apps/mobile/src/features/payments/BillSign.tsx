import { dateIn } from '@insurance/domain/dates';
import { useFormat } from '../../services/i18n';
import { Inline, LargeFigure, Sign, Stack, Text } from '../../ui';
import { usePolicyName } from '../policy';
import type { Bill } from './queries';
import { useT } from './strings';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Stack accessible gap="none">
      <Text variant="caption" color="onSign">
        {label}
      </Text>
      <Text variant="action" color="onSign">
        {value}
      </Text>
    </Stack>
  );
}

export function BillSign({ bill, holder }: { bill: Bill; holder?: string }) {
  const t = useT();
  const format = useFormat();
  const nameOf = usePolicyName();
  const { dueDate } = bill;

  return (
    <Sign>
      <Text variant="label" color="onSign">
        {[`${nameOf(bill)} ${bill.policyNumber}`, holder].filter(Boolean).join(' · ')}
      </Text>
      <Stack accessible gap="none">
        <Text variant="caption" color="onSign">
          {t('amountDue')}
        </Text>
        <LargeFigure color="onSign">{format.money(bill.amountDue)}</LargeFigure>
      </Stack>
      <Inline spread wrap>
        <Figure label={t('minimumDue')} value={format.money(bill.minimumDue)} />
        {dueDate ? (
          <Figure
            label={t(dueDate < dateIn() ? 'pastDueSince' : 'dueDate')}
            value={format.date(dueDate)}
          />
        ) : null}
      </Inline>
    </Sign>
  );
}
