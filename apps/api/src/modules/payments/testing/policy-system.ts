import { addDays, dateIn } from '@insurance/domain/dates';
import { fromDecimal, toDecimal } from '@insurance/domain/money';
import type { TestApi } from '../../../testing';
import { importBills } from '.';

/** The insurer's own books. It bills, learns of payments from the feed alone, and sends files. */
export function policySystem(api: TestApi, policies) {
  const accounts = new Map(
    policies.map((policy) => [
      policy.id,
      { policy, billed: policy.billedDue, paid: 0, dueDate: policy.dueDate },
    ]),
  );
  const files = [];
  let cursor = '0';

  async function readFeed(): Promise<Date> {
    const { body } = await api.integration.get(`/feed?cursor=${cursor}&limit=1000`);
    for (const { type, data } of body.items) {
      const account = accounts.get(data.policyId);
      if (type === 'payment.authorised') account.paid += fromDecimal(data.amount);
      if (data.reversedAmount) account.paid -= fromDecimal(data.reversedAmount);
    }
    cursor = body.nextCursor;
    return body.asOf ? new Date(body.asOf) : readFeed();
  }

  return {
    accounts,
    readFeed,

    /** Bills every policy whose due date has passed, and sends the book. */
    async sendBook(premium: number) {
      const asOf = await readFeed();
      const today = dateIn(api.context.insurer.timeZone);
      const file = [...accounts.values()].map((account) => {
        if (addDays(account.dueDate, 3) < today) {
          account.billed += premium;
          account.dueDate = addDays(today, 14);
        }
        const due = account.billed - account.paid;
        const { policy, dueDate } = account;
        return {
          policy,
          asOf,
          dueDate,
          due: toDecimal(due),
          minimum: toDecimal(Math.min(due, 4000)),
        };
      });
      files.push(file);
      await importBills(api, file);
    },

    resendOldBook: (pick: number) => importBills(api, files[pick % files.length]),
  };
}
