import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES } from '@insurance/domain/credentials';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { emailedCodes } from '../../db/schema/accounts';
import { Problem } from '../../http/problem';
import type { Job } from '../../module';

const MOST_TRIES = 5;

/**
 * A code works only on the device that asked for it. So a stranger who knows the email or the
 * policy number can neither replace the owner's code nor use up its tries.
 */
export interface CodeRequest {
  purpose: 'activation' | 'reset';
  /** The key of a policy number, or an email address. */
  subject: string;
  device: string;
}

const keyOf = ({ cipher }: Context, { purpose, subject, device }: CodeRequest) =>
  cipher.digest(JSON.stringify([purpose, subject, device]));

const wrongCode = () => new Problem('code_wrong', { field: 'code' });

export async function issueCode(
  context: Context,
  transaction: Transaction,
  request: CodeRequest,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const fresh = {
    digest: context.cipher.digest(`${code} ${email}`),
    tries: 0,
    expiresAt: new Date(Date.now() + CODE_MINUTES * 60_000),
  };
  await transaction
    .insert(emailedCodes)
    .values({ request: keyOf(context, request), ...fresh })
    .onConflictDoUpdate({ target: emailedCodes.request, set: fresh });
  return code;
}

/**
 * Refuses all but the live code that went to this recipient, in the same words whether or not
 * there is one. The code lasts until `useUp`, so that a refused password does not cost it.
 */
export async function checkCode<Recipient extends { email: string }>(
  context: Context,
  request: CodeRequest,
  code: string,
  recipient: Recipient | undefined,
) {
  const digest = context.cipher.digest(`${code} ${recipient?.email}`);
  const isThisRequest = eq(emailedCodes.request, keyOf(context, request));
  const isLive = and(gt(emailedCodes.expiresAt, new Date()), lt(emailedCodes.tries, MOST_TRIES));

  // One statement counts and compares, so that simultaneous guesses all count.
  const [tried] = await context.db
    .update(emailedCodes)
    .set({ tries: sql`${emailedCodes.tries} + (${emailedCodes.digest} <> ${digest})::int` })
    .where(and(isThisRequest, isLive))
    .returning();
  if (!recipient || tried?.digest !== digest) throw wrongCode();

  async function useUp(transaction: Transaction) {
    const used = await transaction
      .delete(emailedCodes)
      .where(and(isThisRequest, eq(emailedCodes.digest, digest)))
      .returning();
    if (used.length === 0) throw wrongCode();
  }
  return { recipient, useUp };
}

export const sweepCodesJob: Job = {
  name: 'sweep-emailed-codes',
  everySeconds: 3600,
  async run({ db }) {
    await db.delete(emailedCodes).where(lt(emailedCodes.expiresAt, new Date()));
  },
};
