import type { Language } from '@insurance/domain/language';
import type { Context } from '../../context';
import { spend, type Limit } from '../../http/limits';
import type { Job } from '../../module';
import { sendMail } from '../notices';
import { findCustomer, findHolder, isEmailTaken } from './accounts';
import { issueCode, type CodeRequest } from './codes';
import { letters } from './letters';

const byAddress: Limit = { name: 'code-address', tries: 60, minutes: 60 };
/** Lower than the next, so that one network cannot use up what the owner may ask for. */
const bySubjectAndAddress: Limit = { name: 'code-subject-address', tries: 3, minutes: 15 };
const bySubject: Limit = { name: 'code-subject', tries: 10, minutes: 15 };

type Order = CodeRequest & { language: Language };

export const sendCodeJob: Job<{ sealed: string }> = {
  name: 'send-code',
  async run(context, { sealed }) {
    const { db, cipher } = context;
    const order = JSON.parse(cipher.open(sealed)) as Order;
    const { purpose, subject, language } = order;

    const holder = purpose === 'activation' ? await findHolder(db, subject) : undefined;
    const to = (purpose === 'reset' ? await findCustomer(db, subject) : holder)?.email;
    if (!to) return;
    const isTaken = holder && (await isEmailTaken(db, holder));

    await db.transaction(async (transaction) => {
      const letter = isTaken
        ? letters.emailTaken
        : letters[purpose](await issueCode(context, transaction, order, to));
      await sendMail(context, transaction, { to, language, letter });
    });
  },
};

/** Looks nothing up, so that neither the answer nor its timing can say whether the subject exists. */
export async function requestCode(context: Context, order: Order, address: string): Promise<void> {
  const { db, cipher, jobs } = context;
  await spend(db, byAddress, address);
  await spend(db, bySubjectAndAddress, `${order.subject} ${address}`);
  await spend(db, bySubject, order.subject);

  const sealed = cipher.seal(JSON.stringify(order));
  await db.transaction((transaction) => jobs.enqueue(transaction, sendCodeJob, { sealed }));
}
