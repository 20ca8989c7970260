import { demoPolicies } from '@insurance/domain/demo';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { spawnServer } from '../../../../../scripts/server-process';
import { startFakeStripe } from '../../adapters/payments/stripe/testing';
import { payments } from '../../db/schema/payments';
import { startServer } from '../../server';
import { readSettings } from '../../settings';
import { emptyDatabase } from '../../testing/database';

const FROM_SOURCE = [process.execPath, '--import', 'tsx', 'apps/api/src/cli.ts'];

function post(url: string, path: string, body: object, token?: string) {
  const headers = {
    'content-type': 'application/json',
    'x-device-id': 'a device of this test',
    'idempotency-key': 'one payment',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  return fetch(`${url}/api/v1${path}`, {
    method: 'POST',
    headers,
    body: JSON.stringify(body),
  }).then((reply) => reply.json());
}

test('killing the API between the charge and its record ends, after a restart, in one authorised payment', async () => {
  const [stripe, database] = [await startFakeStripe(), await emptyDatabase()];
  onTestFinished(database.drop);
  onTestFinished(stripe.close);
  const environment = { ...database.environment, ...stripe.environment, LOG_LEVEL: 'error' };
  const lookup = { policyNumber: demoPolicies.auto.number, zip: demoPolicies.auto.zip };

  const first = await spawnServer(environment, FROM_SOURCE);
  onTestFinished(() => first.stop('SIGKILL'));
  const { token, bills } = await post(first.url, '/express-pay/lookup', lookup);
  const order = {
    policyId: bills[0].policyId,
    amount: '50.00',
    method: 'card',
    paymentToken: 'pm_card_visa',
  };
  stripe.faultFor = (route) => {
    if (!route.endsWith('/confirm')) return;
    void first.stop('SIGKILL');
    return 'hang after';
  };
  await expect(post(first.url, '/payments', order, token)).rejects.toThrow();
  await first.stop('SIGKILL');
  expect(stripe.takings()).toHaveLength(1);

  stripe.faultFor = () => undefined;
  const { context, close } = await startServer(readSettings({ ...environment, PORT: '0' }));
  onTestFinished(close);
  const stages = () =>
    context.db
      .select({ stage: payments.stage })
      .from(payments)
      .where(eq(payments.policyId, order.policyId));
  // Nobody asks and no webhook comes: the resolver alone has to finish it.
  await vi.waitFor(async () => expect(await stages()).toEqual([{ stage: 'authorised' }]), {
    timeout: 60_000,
    interval: 200,
  });

  const { reference, status } = await post(context.publicUrl, '/payments', order, token);
  expect(status).toBe('authorised');
  expect(stripe.takings()).toMatchObject([{ reference, kept: 5000 }]);
  expect((await post(context.publicUrl, '/express-pay/lookup', lookup)).bills[0].amountDue).toBe(
    '70.00',
  );
});
