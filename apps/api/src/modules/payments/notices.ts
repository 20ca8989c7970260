import type { Translated } from '@insurance/domain/language';
import type { Cents } from '@insurance/domain/money';
import { isReversal, POLLING_MS } from '@insurance/domain/payment';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { languageOfCustomer, sendMail, sendPush, type Letter } from '../notices';
import type { PolicyRow } from '../policies';
import {
  failureLetter,
  partRefundLetter,
  refundLetter,
  returnLetter,
  type Reader,
} from './letters';
import type { PaymentOnPolicy } from './payments';

/** Pushes a letter's subject, which holds nothing personal. */
export function pushSubject(
  context: Context,
  transaction: Transaction,
  { id, customerId }: PolicyRow,
  letter: Translated<Letter>,
) {
  const title = { en: letter.en.subject, es: letter.es.subject };
  return sendPush(context, transaction, {
    to: { customerId },
    title,
    data: { type: 'billing', policyId: id },
  });
}

/** By mail and by push. */
export async function tellHolder(
  context: Context,
  transaction: Transaction,
  policy: PolicyRow,
  letter: Translated<Letter>,
) {
  await pushSubject(context, transaction, policy, letter);
  if (!policy.holderEmail) return;
  const language = await languageOfCustomer(transaction, policy.customerId);
  await sendMail(context, transaction, { to: policy.holderEmail, language, letter });
}

/** Tells the holder if it is their news, and a guest who left an address. */
async function tellPayers(
  context: Context,
  transaction: Transaction,
  { payment: { receiptEmail, language }, policy }: PaymentOnPolicy,
  write: (reader: Reader) => Translated<Letter>,
  { isForHolder = true } = {},
) {
  const { publicUrl } = context;
  if (isForHolder) {
    await tellHolder(context, transaction, policy, write({ isMasked: false, publicUrl }));
  }
  if (receiptEmail && !(isForHolder && receiptEmail === policy.holderEmail)) {
    const letter = write({ isMasked: true, publicUrl });
    await sendMail(context, transaction, { to: receiptEmail, language, letter });
  }
}

/** Tells of a payment that ended with no money, unless its payer has just seen that on screen. */
export async function tellOfEnding(
  context: Context,
  transaction: Transaction,
  row: PaymentOnPolicy,
) {
  const { stage, source, createdAt } = row.payment;
  const wentBack = isReversal(stage);
  const isWatched = source !== 'autopay' && Date.now() - createdAt.getTime() < POLLING_MS;
  if (!wentBack && (isWatched || stage === 'cancelled')) return;

  const reversalLetter = stage === 'refunded' ? refundLetter : returnLetter;
  const letter = wentBack ? reversalLetter : failureLetter;
  // A stranger's failed try is no news to the holder.
  const isForHolder = wentBack || source !== 'express';
  await tellPayers(context, transaction, row, (reader) => letter(row, reader), { isForHolder });
}

export function tellOfPartRefund(
  context: Context,
  transaction: Transaction,
  row: PaymentOnPolicy,
  amount: Cents,
) {
  return tellPayers(context, transaction, row, (reader) => partRefundLetter(row, reader, amount));
}
