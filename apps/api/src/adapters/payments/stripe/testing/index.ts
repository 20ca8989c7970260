/**
 * A stand-in for the part of Stripe's API that the adapter uses, written from Stripe's documentation
 * and the SDK's types. It shows that the adapter agrees with those, not that Stripe does.
 */
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { invalid, newAccount, Rejection } from './account';
import { paymentIntents } from './payment-intents';
import { setupIntents } from './setup-intents';

/** An error is a 500, and a drop closes the connection. Either comes before or after the call takes effect. */
export type Fault = `${'error' | 'drop'} ${'before' | 'after'}` | 'hang after';
export type FakeStripe = Awaited<ReturnType<typeof startFakeStripe>>;

const SECRET_KEY = 'sk_test_made_up';
const WEBHOOK_SECRET = 'whsec_made_up';
const KEYS_KEPT_MS = 24 * 3_600_000;
const SERVER_ERROR = { status: 500, body: JSON.stringify({ error: { type: 'api_error' } }) };

/** An event as Stripe posts it. The signature is good for five minutes, so make it on sending. */
export function signEvent(event: object, secret = WEBHOOK_SECRET) {
  const body = JSON.stringify(event, null, 2);
  const time = Math.floor(Date.now() / 1000);
  const signature = createHmac('sha256', secret).update(`${time}.${body}`).digest('hex');
  const headers = {
    'content-type': 'application/json',
    'stripe-signature': `t=${time},v1=${signature}`,
  };
  return { body, headers };
}

export async function startFakeStripe() {
  const account = newAccount();
  const payments = paymentIntents(account);
  const setups = setupIntents(account);
  const routes = { ...payments.routes, ...setups.routes };
  const repliesByKey = new Map<string, { reply: typeof SERVER_ERROR; at: number }>();

  function execute(route: string, id: string | undefined, params: Record<string, string>) {
    try {
      if (!routes[route]) throw invalid('resource_missing');
      const result = { ...routes[route](params, id && account.find(id)) };
      const field = params['expand[0]'];
      if (result[field]) result[field] = account.find(result[field]);
      return { status: 200, body: JSON.stringify(result) };
    } catch (thrown) {
      if (!(thrown instanceof Rejection)) throw thrown;
      return { status: thrown.status, body: JSON.stringify({ error: thrown.error }) };
    }
  }

  /** The reply, or how there is none. */
  async function answer(request: IncomingMessage) {
    if (request.headers.authorization !== `Bearer ${SECRET_KEY}`) {
      return { ...SERVER_ERROR, status: 401 };
    }
    const { pathname, search } = new URL(request.url, 'http://stripe');
    const params = Object.fromEntries(new URLSearchParams(search || (await text(request))));
    const id = pathname.split('/')[3];
    const route = `${request.method} ${id ? pathname.replace(id, ':id') : pathname}`;

    const fault = fake.faultFor(route);
    if (fault === 'drop before') return 'drop';
    if (fault === 'error before') return SERVER_ERROR;

    // A key replays its first reply, even an error, until it is forgotten.
    const key = request.headers['idempotency-key'] as string;
    const known = repliesByKey.get(key);
    let reply = known && Date.now() - known.at < KEYS_KEPT_MS ? known.reply : undefined;
    if (!reply) {
      const result = execute(route, id, params);
      reply = fault === 'error after' ? SERVER_ERROR : result;
      if (key) repliesByKey.set(key, { reply, at: Date.now() });
    }
    if (fault === 'hang after') return 'hang';
    return fault === 'drop after' ? 'drop' : reply;
  }

  const server = createServer(async (request, response) => {
    const reply = await answer(request).catch((error) => {
      // A caller that is killed may leave a request half sent.
      if (!request.destroyed || request.complete) throw error;
      return 'drop';
    });
    if (reply === 'drop') request.socket.destroy();
    if (typeof reply === 'string') return;
    response.writeHead(reply.status, {
      'content-type': 'application/json',
      'stripe-should-retry': 'false',
    });
    response.end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const fake = {
    ...payments.world,
    find: account.find,
    /** The API's settings. */
    environment: {
      STRIPE_API_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      STRIPE_SECRET_KEY: SECRET_KEY,
      STRIPE_PUBLISHABLE_KEY: 'pk_test_made_up',
      STRIPE_WEBHOOK_SECRET: WEBHOOK_SECRET,
    },
    /** Replace it to make calls such as `POST /v1/payment_intents/:id/confirm` fail. */
    faultFor: (_route: string): Fault | undefined => undefined,
    /** The events since the last call, for the caller to sign and deliver as it likes. */
    takeEvents: () => account.events.splice(0),

    answerChallenge(clientSecret: string, passed: boolean) {
      const intent = account.find(clientSecret.split('_secret_')[0]);
      if (intent.status !== 'requires_action') return;
      (intent.object === 'setup_intent' ? setups : payments.world).answerChallenge(intent, passed);
    },

    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return fake;
}
