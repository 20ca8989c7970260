import type { Translated } from '@insurance/domain/language';
import { isReversal, POLLING_MS } from '@insurance/domain/payment';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { languageOfCustomer, sendMail, sendPush, type Letter } from '../notices';
import type { PolicyRow } from '../policies';
import { failureLetter, refundLetter, returnLetter } from './letters';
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

/** Tells of a payment that ended with no money, unless its payer has just seen that on screen. */
export async function tellOfEnding(
  context: Context,
  transaction: Transaction,
  row: PaymentOnPolicy,
) {
  const { payment, policy } = row;
  const { stage, source, receiptEmail, language } = payment;
  const wentBack = isReversal(stage);
  const isWatched = source !== 'autopay' && Date.now() - payment.createdAt.getTime() < POLLING_MS;
  if (!wentBack && (isWatched || stage === 'cancelled')) return;

  const reversalLetter = stage === 'refunded' ? refundLetter : returnLetter;
  const write = (isMasked: boolean) =>
    (wentBack ? reversalLetter : failureLetter)(row, { isMasked, publicUrl: context.publicUrl });

  // A stranger's failed try is no news to the holder.
  const isForHolder = wentBack || source !== 'express';
  if (isForHolder) await tellHolder(context, transaction, policy, write(false));
  if (receiptEmail && !(isForHolder && receiptEmail === policy.holderEmail)) {
    await sendMail(context, transaction, { to: receiptEmail, language, letter: write(true) });
  }
}
