import { describeInstrument, formatExpiry } from '@insurance/domain/instrument';
import type { Translated } from '@insurance/domain/language';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { users } from '../../db/schema/users';
import { sendMail, type Letter } from '../notices';
import type { SavedMethod } from './methods';

const linkOf = ({ publicUrl }: Context) => `${publicUrl}/payment-methods`;

export async function mailOwner(
  context: Context,
  transaction: Transaction,
  { customerId }: SavedMethod,
  letter: Translated<Letter>,
) {
  const accounts = await transaction.select().from(users).where(eq(users.customerId, customerId));
  for (const { email, language } of accounts) {
    await sendMail(context, transaction, { to: email, language, letter });
  }
}

/** Nacha's rules give the payer a copy of every debit authorization. */
export function mandateLetter(
  context: Context,
  account: SavedMethod,
  authorisation: string,
): Translated<Letter> {
  const isVerifying = account.status === 'verifying';
  const next = {
    en: isVerifying
      ? 'In a day or two, look for our small deposit on your statement. Enter what it shows within 10 days:'
      : 'To manage your payment methods:',
    es: isVerifying
      ? 'En uno o dos días, busque nuestro depósito pequeño en su estado de cuenta. Escriba lo que indica en un plazo de 10 días:'
      : 'Para administrar sus métodos de pago:',
  };
  return {
    en: {
      subject: 'You saved a bank account',
      text: `You saved ${describeInstrument(account, 'en')}. This is your copy of what you agreed to:\n\n${authorisation}\n\n${next.en}\n${linkOf(context)}`,
    },
    es: {
      subject: 'Guardó una cuenta bancaria',
      text: `Guardó esta cuenta: ${describeInstrument(account, 'es')}. Esta es su copia de lo que aceptó:\n\n${authorisation}\n\n${next.es}\n${linkOf(context)}`,
    },
  };
}

export function expiryLetter(context: Context, card: SavedMethod): Translated<Letter> {
  const expiry = formatExpiry(card.expiry ?? '');
  return {
    en: {
      subject: 'Your saved card is about to expire',
      text: `Your ${describeInstrument(card, 'en')} expires at the end of ${expiry}. Save your new card so that no payment is missed, and choose it for autopay if you use that:\n${linkOf(context)}`,
    },
    es: {
      subject: 'Su tarjeta guardada está por vencer',
      text: `Su ${describeInstrument(card, 'es')} vence al final de ${expiry}. Guarde su tarjeta nueva para que no falle ningún pago, y elíjala para el pago automático si lo usa:\n${linkOf(context)}`,
    },
  };
}

export function removalLetter(context: Context, method: SavedMethod): Translated<Letter> {
  return {
    en: {
      subject: 'We removed a payment method',
      text: `As you asked, we removed your ${describeInstrument(method, 'en')} and will start no more payments with it. One that was already charged still goes through.\n\nTo manage your payment methods:\n${linkOf(context)}`,
    },
    es: {
      subject: 'Eliminamos un método de pago',
      text: `Como lo pidió, eliminamos su ${describeInstrument(method, 'es')} y no iniciaremos más pagos con ese método. Un pago que ya se cobró sigue su curso.\n\nPara administrar sus métodos de pago:\n${linkOf(context)}`,
    },
  };
}
