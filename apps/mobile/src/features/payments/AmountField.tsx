import { isBelowMinimum, SMALLEST_PAYMENT } from '@insurance/domain/bill';
import { formatMoney, fromDecimal, type Cents } from '@insurance/domain/money';
import { amountField } from '@insurance/domain/payment-forms';
import { useState } from 'react';
import { useDescribeError } from '../../services/errors';
import { Choice, Notice, Stack, TextField } from '../../ui';
import type { Bill } from './queries';
import { useT } from './strings';

/** Checked at every keystroke, and against the bill as it now stands. */
export function useAmount(bill: Bill) {
  const [typed, setTyped] = useState<string>();
  const owed = { amountDue: fromDecimal(bill.amountDue), minimumDue: fromDecimal(bill.minimumDue) };
  const text = typed ?? bill.amountDue;
  const { data: value, error } = amountField(owed).safeParse(text);
  return { owed, text, setText: setTyped, value, fault: error?.issues[0]?.message };
}

export function AmountField({
  bill,
  amount,
}: {
  bill: Bill;
  amount: ReturnType<typeof useAmount>;
}) {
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

export function BelowMinimum({ bill, amount }: { bill: Bill; amount: Cents }) {
  const t = useT();
  const minimumDue = fromDecimal(bill.minimumDue);
  if (!isBelowMinimum(amount, { amountDue: fromDecimal(bill.amountDue), minimumDue })) return null;
  return (
    <Notice tone="warning" message={t('belowMinimum', { minimum: formatMoney(minimumDue) })} />
  );
}
