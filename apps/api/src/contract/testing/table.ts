import { IDLE_LIMIT_MS } from '@insurance/domain/session';
import { eq } from 'drizzle-orm';
import { afterAll } from 'vitest';
import { openProcessor } from '../../adapters/payments';
import { startFakeStripe } from '../../adapters/payments/stripe/testing';
import { sessions } from '../../db/schema/users';
import { hashOf } from '../../http/caller';
import { guestFor } from '../../modules/payments/testing';
import { readSettings } from '../../settings';
import { startApi, type TestClient } from '../../testing';
import { YES, type Answers } from './answers';
import type { Request, Row } from './request';
import { accountRows } from './rows/accounts';
import { billingRows } from './rows/billing';
import { claimRows } from './rows/claims';
import { openRows, policyRows } from './rows/policies';
import { newScene, type Scene } from './scene';

export const table: Row[] = [
  ...accountRows,
  ...policyRows,
  ...claimRows,
  ...billingRows,
  ...openRows,
];

export type Who = keyof Answers;
export const roadsideKey = 'a-made-up-key-for-a-made-up-towing-firm';

export const firstAllowed = ([, answers]: Row) =>
  (Object.keys(answers) as Who[]).find((who) => answers[who] === YES);

/** The API, with every kind of caller at hand. */
export async function startWithCallers() {
  const api = await startApi({ environment: { ROADSIDE_API_KEY: roadsideKey } });

  // The test gateway lacks these two, and their routes would refuse everyone alike.
  const stripe = await startFakeStripe();
  afterAll(stripe.close);
  const { readWebhook, startBankLogin } = await openProcessor(
    readSettings(stripe.environment),
    api.db,
  );
  Object.assign(api.context.processor, { readWebhook, startBankLogin });

  const elsewhere = await newScene(api);
  const tokens = {
    claim: (await elsewhere.guestClaim()).token,
    tow: (await elsewhere.guestTow()).token,
    bill: (await guestFor(api, elsewhere.policy())).token,
  };
  const withToken = (token: string) => api.visitor().withToken(token);

  async function expired({ user }: Scene) {
    const session = await api.signIn(user);
    await api.db
      .update(sessions)
      .set({ lastActiveAt: new Date(Date.now() - IDLE_LIMIT_MS) })
      .where(eq(sessions.accessHash, hashOf(session.token)));
    return session;
  }

  const callers: Record<Who, (scene: Scene, request: Request) => TestClient | Promise<TestClient>> =
    {
      owner: (scene, request) => request.guest ?? scene.customer,
      nobody: () => api.visitor(),
      claimGuest: () => withToken(tokens.claim),
      billGuest: () => withToken(tokens.bill),
      towGuest: () => withToken(tokens.tow),
      otherCustomer: () => api.customer(),
      expired,
      handler: () => api.handler(),
      admin: () => api.admin(),
      integration: () => withToken(api.context.integrationKey),
      roadside: () => withToken(roadsideKey),
    };

  /** New records for a row, and its request on them. */
  async function prepare([, , prepareRequest]: Row) {
    const scene = await newScene(api);
    const request = (await prepareRequest?.(scene)) ?? {};
    return { scene, request, as: async (who: Who) => callers[who](scene, request) };
  }

  return { api, prepare };
}
