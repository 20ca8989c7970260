import { addDays, dateIn } from '@insurance/domain/dates';
import { EXPIRY_WARNING_DAYS } from '@insurance/domain/instrument';
import { and, eq, lte, not } from 'drizzle-orm';
import type { Context } from '../../context';
import { savedMethods } from '../../db/schema/payments';
import type { Job } from '../../module';
import { expiryLetter, mailOwner } from './letters';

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
    await mailOwner(context, transaction, card, expiryLetter(context, card));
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
