import { formatDate, type CalendarDate } from '@insurance/domain/dates';
import { describeInstrument, type Instrument } from '@insurance/domain/instrument';
import type { Translated } from '@insurance/domain/language';
import { formatMoney, type Cents } from '@insurance/domain/money';
import type { Context } from '../../context';
import type { Balance } from '../ledger';
import type { Letter } from '../notices';
import type { PolicyRow } from '../policies';

const settingsLink = ({ publicUrl }: Context, { id }: PolicyRow) =>
  `${publicUrl}/policies/${id}/autopay`;
const payLink = ({ publicUrl }: Context, { id }: PolicyRow) => `${publicUrl}/pay?policyId=${id}`;

export function startedLetter(
  context: Context,
  policy: PolicyRow,
  authorisation: string,
): Translated<Letter> {
  const link = settingsLink(context, policy);
  return {
    en: {
      subject: 'Autopay is on',
      text: `Autopay is on for policy ${policy.number}. This is your copy of what you agreed to:\n\n${authorisation}\n\nTo change or cancel it:\n${link}`,
    },
    es: {
      subject: 'El pago automático está activado',
      text: `El pago automático está activado para la póliza ${policy.number}. Esta es su copia de lo que aceptó:\n\n${authorisation}\n\nPara cambiarlo o cancelarlo:\n${link}`,
    },
  };
}

export function stoppedLetter(
  context: Context,
  policy: PolicyRow,
  why: 'cancelled' | 'unusable',
): Translated<Letter> {
  const link = payLink(context, policy);
  const isUnusable = why === 'unusable';
  return {
    en: {
      subject: 'Autopay is off',
      text: `Autopay is off for policy ${policy.number}${isUnusable ? ', because its payment method can no longer be used' : ''}. From now on, please pay each bill by its due date:\n${link}`,
    },
    es: {
      subject: 'El pago automático está desactivado',
      text: `El pago automático está desactivado para la póliza ${policy.number}${isUnusable ? ', porque su método de pago ya no se puede usar' : ''}. De ahora en adelante, pague cada factura a más tardar en su fecha de vencimiento:\n${link}`,
    },
  };
}

export function noticeLetter(
  context: Context,
  policy: PolicyRow,
  method: Instrument,
  { amount, chargeOn, dueDate }: { amount: Cents; chargeOn: CalendarDate; dueDate: CalendarDate },
): Translated<Letter> {
  const link = settingsLink(context, policy);
  const late = {
    en: ` That is after the due date, ${formatDate(dueDate, 'en')}, because we must give you notice first. To avoid being late, pay now:\n${payLink(context, policy)}`,
    es: ` Eso es después del vencimiento, el ${formatDate(dueDate, 'es')}, porque debemos avisarle antes. Para no atrasarse, pague ahora:\n${payLink(context, policy)}`,
  };
  const isLate = chargeOn > dueDate;
  return {
    en: {
      subject: 'Your automatic payment is coming up',
      text: `On ${formatDate(chargeOn, 'en')} we will charge ${formatMoney(amount)} to your ${describeInstrument(method, 'en')} for policy ${policy.number}.${isLate ? late.en : ''}\n\nIf less is due by then, we will charge less. To change or cancel autopay:\n${link}`,
    },
    es: {
      subject: 'Se acerca su pago automático',
      text: `El ${formatDate(chargeOn, 'es')} cobraremos ${formatMoney(amount)} a su ${describeInstrument(method, 'es')} por la póliza ${policy.number}.${isLate ? late.es : ''}\n\nSi para entonces debe menos, cobraremos menos. Para cambiar o cancelar el pago automático:\n${link}`,
    },
  };
}

export function reminderLetter(
  context: Context,
  policy: PolicyRow,
  { amountDue, minimumDue }: Balance,
  dueDate: CalendarDate,
): Translated<Letter> {
  const link = payLink(context, policy);
  const [due, minimum] = [formatMoney(amountDue), formatMoney(minimumDue)];
  return {
    en: {
      subject: 'Your payment is due soon',
      text: `Policy ${policy.number} has ${due} due on ${formatDate(dueDate, 'en')}. The minimum is ${minimum}. You can pay here:\n${link}\n\nYou can turn these reminders off in the app’s Settings.`,
    },
    es: {
      subject: 'Su pago vence pronto',
      text: `La póliza ${policy.number} tiene un saldo pendiente de ${due} que vence el ${formatDate(dueDate, 'es')}. El pago mínimo es de ${minimum}. Puede pagar aquí:\n${link}\n\nPuede desactivar estos recordatorios en la Configuración de la aplicación.`,
    },
  };
}
