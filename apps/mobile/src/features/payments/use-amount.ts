import { fromDecimal } from '@insurance/domain/money';
import { amountField } from '@insurance/domain/payment-forms';
import { useState } from 'react';
import type { Bill } from './queries';

export type Amount = ReturnType<typeof useAmount>;

/** Checked at every keystroke, and against the bill as it now stands. */
export function useAmount(bill: Bill) {
  const [typed, setTyped] = useState<string>();
  const owed = { amountDue: fromDecimal(bill.amountDue), minimumDue: fromDecimal(bill.minimumDue) };
  const text = typed ?? bill.amountDue;
  const { data: value, error } = amountField(owed).safeParse(text);
  return { owed, text, setText: setTyped, value, fault: error?.issues[0]?.message };
}
