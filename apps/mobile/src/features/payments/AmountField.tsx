import { SMALLEST_PAYMENT } from '@insurance/domain/bill';
import { fromDecimal } from '@insurance/domain/money';
import { useDescribeError } from '../../services/errors';
import { Choice, Stack, TextField } from '../../ui';
import type { Bill } from './queries';
import { useT } from './strings';
import type { Amount } from './use-amount';
import { BelowMinimum } from './Warnings';

export function AmountField({ bill, amount }: { bill: Bill; amount: Amount }) {
  const t = useT();
  const describe = useDescribeError();
  const { owed, value, fault } = amount;
  const hasChoice = owed.minimumDue >= SMALLEST_PAYMENT && owed.minimumDue < owed.amountDue;
  const shortcuts = [
    { value: bill.amountDue, label: t('payInFull') },
    { value: bill.minimumDue, label: t('payMinimum') },
  ];

  return (
    <Stack gap="sm">
      <TextField
        kind="money"
        label={t('amount')}
        value={amount.text}
        onChangeText={amount.setText}
        selectTextOnFocus
        error={fault && describe(fault)}
      />
      {hasChoice && (
        <Choice
          segmented
          hideLabel
          label={t('shortcuts')}
          options={shortcuts}
          value={shortcuts.find((shortcut) => fromDecimal(shortcut.value) === value)?.value}
          onChange={amount.setText}
        />
      )}
      {value !== undefined && <BelowMinimum bill={bill} amount={value} />}
    </Stack>
  );
}
