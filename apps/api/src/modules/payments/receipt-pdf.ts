import { maskName, maskPolicyNumber } from '@insurance/domain/bill';
import { formatZonedInstant } from '@insurance/domain/dates';
import { describeInstrument } from '@insurance/domain/instrument';
import type { Language } from '@insurance/domain/language';
import { formatMoney } from '@insurance/domain/money';
import { renderPdf, type Labelled } from '../../adapters/pdf';
import type { Context } from '../../context';
import { findAuthorisation } from '../saved-methods';
import { notInForce } from './letters';
import type { PaymentOnPolicy } from './payments';

const wording = {
  en: {
    title: 'Payment receipt',
    amount: 'Amount paid',
    reference: 'Reference',
    date: 'Date',
    policy: 'Policy',
    holder: 'Policyholder',
    method: 'Paid with',
    partRefunded: 'Refunded in part',
    returned: 'This payment was returned by the bank on',
    refunded: 'This payment was refunded on',
    authorisation: 'Authorization',
  },
  es: {
    title: 'Recibo de pago',
    amount: 'Monto pagado',
    reference: 'Referencia',
    date: 'Fecha',
    policy: 'Póliza',
    holder: 'Titular',
    method: 'Pagado con',
    partRefunded: 'Reembolso parcial',
    returned: 'El banco devolvió este pago el',
    refunded: 'Este pago se reembolsó el',
    authorisation: 'Autorización',
  },
};

export async function renderReceipt(
  { db, insurer }: Context,
  { payment, policy }: PaymentOnPolicy,
  { language, isMasked }: { language: Language; isMasked: boolean },
) {
  const words = wording[language];
  const when = (instant: Date) => formatZonedInstant(instant, language, insurer.timeZone);
  const authorisation = await findAuthorisation(db, payment.authorisationId);
  const reversal = payment.stage === 'refunded' ? words.refunded : words.returned;
  const rows: Labelled[] = [
    [words.reference, payment.reference],
    [words.date, when(payment.createdAt)],
    [words.policy, isMasked ? maskPolicyNumber(policy.number) : policy.number],
    [words.holder, isMasked ? maskName(policy.holderName) : policy.holderName],
    [words.method, describeInstrument(payment, language)],
  ];
  if (payment.partRefunded > 0) rows.push([words.partRefunded, formatMoney(payment.partRefunded)]);

  return renderPdf({
    insurer,
    language,
    title: words.title,
    blocks: [
      { figure: [words.amount, formatMoney(payment.amount)] },
      ...(payment.reversedAt ? [{ heading: `${reversal} ${when(payment.reversedAt)}` }] : []),
      { rows },
      ...(policy.status === 'active' ? [] : [{ text: notInForce[language] }]),
      ...(authorisation
        ? [{ heading: words.authorisation }, { smallPrint: authorisation.text }]
        : []),
    ],
  });
}
