/** Getting the processor to accept a method for later payments. */
import type { DepositProof } from '@insurance/domain/bank';
import { and, eq, inArray } from 'drizzle-orm';
import type { Setup } from '../../adapters/payments';
import type { Context } from '../../context';
import { savedMethods } from '../../db/schema/payments';
import { Problem } from '../../http/problem';
import { findAuthorisation } from './authorisations';
import { ownMethod, processorCustomer, type SavedMethod } from './methods';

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

async function record({ db }: Context, method: SavedMethod, setup: Setup) {
  await db
    .update(savedMethods)
    .set({
      ...setup.instrument,
      setupId: setup.id,
      status: statusFor[setup.state],
      refusal: setup.state === 'declined' ? setup.refusal : null,
    })
    .where(and(eq(savedMethods.id, method.id), inArray(savedMethods.status, UNFINISHED)));
  return {
    ...(await ownMethod(db, method.customerId, method.id)),
    clientSecret: setup.state === 'challenge' ? setup.clientSecret : undefined,
  };
}

async function askProcessor(context: Context, saved: SavedMethod) {
  const { id, method, token, setupId } = saved;
  if (setupId) return context.processor.readSetup(setupId);
  const customer = await processorCustomer(context, saved.customerId);
  const mandate = await findAuthorisation(context.db, saved.authorisationId);
  return context.processor.saveMethod({ id, method, token, customer, mandate });
}

/** Starts a method's setup, or finds out how it stands. */
export async function advanceSetup(context: Context, method: SavedMethod) {
  if (!UNFINISHED.includes(method.status)) return method;
  return record(context, method, await orUnavailable(context, askProcessor(context, method)));
}

export async function verifyMethod(context: Context, method: SavedMethod, proof: DepositProof) {
  if (method.status !== 'verifying' || !method.setupId) return method;
  const setup = await orUnavailable(context, context.processor.verifySetup(method.setupId, proof));
  if (setup.state === 'verifying') throw new Problem('deposit_code_wrong', { field: 'proof' });
  return record(context, method, setup);
}
