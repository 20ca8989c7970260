/** Getting the processor to accept a method for later payments. */
import type { DepositProof } from '@insurance/domain/bank';
import { eq } from 'drizzle-orm';
import type { Setup } from '../../adapters/payments';
import type { Context } from '../../context';
import { only } from '../../db/engine';
import { savedMethods } from '../../db/schema/payments';
import { Problem } from '../../http/problem';
import type { Job } from '../../module';
import { findAuthorisation } from './authorisations';
import { mailOwner, mandateLetter } from './letters';
import { processorCustomer, type SavedMethod } from './methods';

const UNFINISHED: SavedMethod['status'][] = ['pending', 'verifying'];

const statusFor = {
  processing: 'pending',
  challenge: 'pending',
  verifying: 'verifying',
  ready: 'ready',
  declined: 'refused',
} as const;

/** For a call that moves no money, so that the customer can simply try again. */
export function orUnavailable<Result>({ log }: Context, call: Promise<Result>): Promise<Result> {
  return call.catch((err: unknown) => {
    log.warn({ err }, 'the payment processor did not answer');
    throw new Problem('processor_unavailable');
  });
}

async function record(context: Context, { id }: SavedMethod, setup: Setup) {
  const isIt = eq(savedMethods.id, id);
  const method = await context.db.transaction(async (transaction) => {
    const before = only(
      await transaction.select().from(savedMethods).where(isIt).for('no key update'),
    );
    if (!UNFINISHED.includes(before.status)) return before;

    const refusal = setup.state === 'declined' ? setup.refusal : null;
    const change = {
      ...setup.instrument,
      setupId: setup.id,
      status: statusFor[setup.state],
      refusal,
    };
    const after = only(await transaction.update(savedMethods).set(change).where(isIt).returning());
    const isAccepted = before.status === 'pending' && ['ready', 'verifying'].includes(after.status);
    const authorisation =
      isAccepted && (await findAuthorisation(transaction, after.authorisationId));
    if (authorisation) {
      await mailOwner(
        context,
        transaction,
        after,
        mandateLetter(context, after, authorisation.text),
      );
    }
    return after;
  });
  return { ...method, clientSecret: setup.state === 'challenge' ? setup.clientSecret : undefined };
}

async function askProcessor(context: Context, saved: SavedMethod, returnUrl?: string) {
  const { method, token, setupId } = saved;
  if (setupId) return context.processor.readSetup(setupId);
  const customer = await processorCustomer(context, saved.customerId);
  const mandate = await findAuthorisation(context.db, saved.authorisationId);
  return context.processor.saveMethod({ method, token, customer, mandate, returnUrl });
}

/** Starts a method's setup, or finds out how it stands. */
export async function advanceSetup(context: Context, method: SavedMethod, returnUrl?: string) {
  if (!UNFINISHED.includes(method.status)) return method;
  const setup = await orUnavailable(context, askProcessor(context, method, returnUrl));
  return record(context, method, setup);
}

export async function verifyMethod(context: Context, method: SavedMethod, proof: DepositProof) {
  if (method.status !== 'verifying' || !method.setupId) return method;
  const setup = await orUnavailable(context, context.processor.verifySetup(method.setupId, proof));
  if (setup.state === 'verifying') throw new Problem('deposit_code_wrong', { field: 'proof' });
  return record(context, method, setup);
}

/** Queued by a webhook, as when an account was verified on the processor's own page. */
export const setupNewsJob: Job<{ setupId: string }> = {
  name: 'read-setup-news',
  async run(context, { setupId }) {
    const [method] = await context.db
      .select()
      .from(savedMethods)
      .where(eq(savedMethods.setupId, setupId));
    if (method) await advanceSetup(context, method);
  },
};
