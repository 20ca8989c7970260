import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ledgerEntries } from '../../db/schema/ledger';
import { startApi } from '../../testing';
import { appendEntry } from '../ledger';

const api = await startApi();

function pay(policy, amount, at = new Date()) {
  const entry = { kind: 'payment', sourceId: randomUUID(), amount: -amount, minimum: -amount, at };
  return api.db.transaction((transaction) =>
    appendEntry(transaction, { policyId: policy.id, ...entry }),
  );
}

test('a customer sees their own policies and no others', async () => {
  const customer = await api.customer();
  const home = await api.addPolicy({ customerId: customer.policy.customerId, type: 'home' });
  const stranger = await api.customer();

  const { body } = await customer.get('/policies');
  expect(body.map((policy) => policy.id)).toEqual([customer.policy.id, home.id]);
  expect(body[0]).toMatchObject({
    amountDue: '120.00',
    minimumDue: '40.00',
    dueDate: customer.policy.dueDate,
  });
  expect((await stranger.get(`/policies/${home.id}`)).status).toBe(404);
  expect((await customer.get('/policies/no-such-id')).status).toBe(404);
});

test('in a crowd, each caller gets their own policies, and a dead token spoils no other', async () => {
  const customers = [await api.customer(), await api.customer(), await api.customer()];
  const crowd = Array.from({ length: 45 }, (_, turn) => customers[turn % customers.length]);
  const stranger = api.visitor().withToken('access_unknown');

  const [refusal, ...replies] = await Promise.all(
    [stranger, ...crowd].map((caller) => caller.get('/policies')),
  );
  expect(refusal.status).toBe(401);
  expect(replies.map(({ body }) => body)).toMatchObject(
    crowd.map(({ policy }) => [{ id: policy.id }]),
  );
});

test('the detail masks licence numbers', async () => {
  const customer = await api.customer();
  const { body } = await customer.get(`/policies/${customer.policy.id}`);
  expect(body.vehicles).toMatchObject([{ make: 'Honda' }]);
  expect(body.drivers).toMatchObject([{ licenceNumber: '••••5432' }]);
  expect(JSON.stringify(body)).not.toMatch(/T98765432|licenceSealed/);
});

test('only entries from the cut-off on change what is due, and the minimum stops at zero', async () => {
  const customer = await api.customer();
  const { policy } = customer;
  await pay(policy, 999, new Date(policy.asOf.getTime() - 1));
  await pay(policy, 2500, policy.asOf);
  expect((await customer.get('/policies')).body).toMatchObject([
    { amountDue: '95.00', minimumDue: '15.00' },
  ]);

  await pay(policy, 2500);
  expect((await customer.get('/policies')).body).toMatchObject([
    { amountDue: '70.00', minimumDue: '0.00' },
  ]);
});

test('the ledger cannot be rewritten', async () => {
  const refusal = { cause: { message: 'ledger_entries is append-only' } };
  await expect(api.db.delete(ledgerEntries)).rejects.toMatchObject(refusal);
  await expect(api.db.update(ledgerEntries).set({ amount: 0 })).rejects.toMatchObject(refusal);
});
