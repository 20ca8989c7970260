import { maskPolicyNumber } from '@insurance/domain/bill';
import { describeInstrument } from '@insurance/domain/instrument';
import type { Language, Translated } from '@insurance/domain/language';
import { formatMoney, type Cents } from '@insurance/domain/money';
import { refusals } from '@insurance/domain/refusals';
import type { Letter } from '../notices';
import type { PaymentOnPolicy } from './payments';

export interface Reader {
  /** A guest is told no more than Express Pay showed them. */
  isMasked: boolean;
  publicUrl: string;
}

export const notInForce: Translated = {
  en: 'This policy is not active. Paying does not restore coverage: call us to ask about reinstating it.',
  es: 'Esta póliza no está activa. Pagar no restablece la cobertura: llámenos para consultar cómo restablecerla.',
};

const paragraphs = (...parts: (string | false)[]) => parts.filter(Boolean).join('\n\n');

function partsOf({ payment, policy }: PaymentOnPolicy, { isMasked, publicUrl }: Reader) {
  const number = isMasked ? maskPolicyNumber(policy.number) : policy.number;
  const amount = formatMoney(payment.amount);
  const isAutopay = payment.source === 'autopay';
  return {
    it: {
      en: `The ${isAutopay ? 'automatic ' : ''}payment of ${amount} on policy ${number} (${describeInstrument(payment, 'en')}, reference ${payment.reference})`,
      es: `El pago ${isAutopay ? 'automático ' : ''}de ${amount} de la póliza ${number} (${describeInstrument(payment, 'es')}, referencia ${payment.reference})`,
    },
    reason: (language: Language) => payment.refusal !== null && refusals[payment.refusal][language],
    link: isMasked ? `${publicUrl}/express-pay` : `${publicUrl}/pay?policyId=${policy.id}`,
  };
}

export function receiptLetter(row: PaymentOnPolicy, reader: Reader): Translated<Letter> {
  const { it } = partsOf(row, reader);
  const isInactive = row.policy.status !== 'active';
  const isBank = row.payment.method === 'bank';
  return {
    en: {
      subject: 'We received your payment',
      text: paragraphs(
        `${it.en} was accepted. Thank you. Your receipt is attached.`,
        isBank && 'It can take a few business days to show on your bank statement.',
        isInactive && notInForce.en,
      ),
    },
    es: {
      subject: 'Recibimos su pago',
      text: paragraphs(
        `${it.es} fue aceptado. Gracias. Adjuntamos su recibo.`,
        isBank && 'Puede tardar unos días hábiles en aparecer en su estado de cuenta.',
        isInactive && notInForce.es,
      ),
    },
  };
}

export function refundLetter(row: PaymentOnPolicy, reader: Reader): Translated<Letter> {
  const { it } = partsOf(row, reader);
  return {
    en: {
      subject: 'Your payment was refunded',
      text: `${it.en} was refunded, and no longer counts toward the bill. The money can take up to 10 business days to arrive.`,
    },
    es: {
      subject: 'Se reembolsó su pago',
      text: `${it.es} fue reembolsado y ya no cuenta para la factura. El dinero puede tardar hasta 10 días hábiles en llegar.`,
    },
  };
}

export function partRefundLetter(
  row: PaymentOnPolicy,
  reader: Reader,
  refund: Cents,
): Translated<Letter> {
  const { it } = partsOf(row, reader);
  const amount = formatMoney(refund);
  return {
    en: {
      subject: 'Part of your payment was refunded',
      text: `${it.en} was refunded in part: ${amount} no longer counts toward the bill. The money can take up to 10 business days to arrive.`,
    },
    es: {
      subject: 'Se reembolsó parte de su pago',
      text: `${it.es} fue reembolsado en parte: el monto de ${amount} ya no cuenta para la factura. El dinero puede tardar hasta 10 días hábiles en llegar.`,
    },
  };
}

export function returnLetter(row: PaymentOnPolicy, reader: Reader): Translated<Letter> {
  const { it, reason, link } = partsOf(row, reader);
  return {
    en: {
      subject: 'Your payment was returned',
      text: paragraphs(
        `${it.en} was returned by the bank.`,
        reason('en'),
        `That amount is due again. You can pay it here:\n${link}`,
      ),
    },
    es: {
      subject: 'Su pago fue devuelto',
      text: paragraphs(
        `${it.es} fue devuelto por el banco.`,
        reason('es'),
        `Ese monto vuelve a estar pendiente. Puede pagarlo aquí:\n${link}`,
      ),
    },
  };
}

export function failureLetter(row: PaymentOnPolicy, reader: Reader): Translated<Letter> {
  const { it, reason, link } = partsOf(row, reader);
  return {
    en: {
      subject: 'Your payment did not go through',
      text: paragraphs(
        `${it.en} did not go through. Nothing was charged, and we will not try it again.`,
        reason('en'),
        `You can see what is due and pay it here:\n${link}`,
      ),
    },
    es: {
      subject: 'Su pago no se completó',
      text: paragraphs(
        `${it.es} no se completó. No se cobró nada y no volveremos a intentarlo.`,
        reason('es'),
        `Puede ver el saldo pendiente y pagarlo aquí:\n${link}`,
      ),
    },
  };
}
