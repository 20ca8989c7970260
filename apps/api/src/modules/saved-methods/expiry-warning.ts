import { addDays, dateIn } from '@insurance/domain/dates';
import {
  describeInstrument,
  EXPIRY_WARNING_DAYS,
  formatExpiry,
} from '@insurance/domain/instrument';
import { and, eq, lte, not } from 'drizzle-orm';
import type { Context } from '../../context';
import { savedMethods } from '../../db/schema/payments';
import { users } from '../../db/schema/users';
import type { Job } from '../../module';
import { sendMail } from '../notices';
import type { SavedMethod } from './methods';

function letterAbout(card: SavedMethod, link: string) {
  const expiry = formatExpiry(card.expiry ?? '');
  return {
    en: {
      subject: 'Your saved card is about to expire',
      text: `Your ${describeInstrument(card, 'en')} expires at the end of ${expiry}. Save your new card so that no payment is missed, and choose it for autopay if you use that:\n${link}`,
    },
    es: {
      subject: 'Su tarjeta guardada está por vencer',
      text: `Su ${describeInstrument(card, 'es')} vence al final de ${expiry}. Guarde su tarjeta nueva para que no falle ningún pago, y elíjala para el pago automático si lo usa:\n${link}`,
    },
  };
}

/** Says whether there was a card to warn of. */
function warnOfNextCard(context: Context, lastMonth: string) {
  const { id, status, warnedOfExpiry, expiry } = savedMethods;
  return context.db.transaction(async (transaction) => {
    const [card] = await transaction
      .select()
      .from(savedMethods)
      .where(and(eq(status, 'ready'), not(warnedOfExpiry), lte(expiry, lastMonth)))
      .limit(1)
      .for('no key update', { skipLocked: true });
    if (!card) return false;

    await transaction.update(savedMethods).set({ warnedOfExpiry: true }).where(eq(id, card.id));
    const letter = letterAbout(card, `${context.publicUrl}/payment-methods`);
    const accounts = await transaction
      .select()
      .from(users)
      .where(eq(users.customerId, card.customerId));
    for (const { email, language } of accounts) {
      await sendMail(context, transaction, { to: email, language, letter });
    }
    return true;
  });
}

export const expiryWarningJob: Job = {
  name: 'warn-of-card-expiry',
  everySeconds: 6 * 3600,
  timeLimitSeconds: 3600,
  async run(context) {
    const lastMonth = addDays(dateIn(context.insurer.timeZone), EXPIRY_WARNING_DAYS).slice(0, 7);
    while (await warnOfNextCard(context, lastMonth));
  },
};
