import { readdirSync, readFileSync } from 'node:fs';
import { demoPassword } from '@insurance/domain/demo';
import { describe, expect, test } from 'vitest';
import { startApi } from '../testing';

const folder = new URL('testing/releases/', import.meta.url);

describe.each(readdirSync(folder))('the database of release %s', async (file) => {
  const api = await startApi({ dump: readFileSync(new URL(file, folder), 'utf8') });

  test('opens whole, and takes new work', async () => {
    const device = api.visitor();
    const session = await device.post('/auth/sign-in', {
      email: 'driver@example.com',
      password: demoPassword,
    });
    const customer = device.withToken(session.body.accessToken);
    const read = async (path: string) => (await customer.get(path)).body;

    const [auto, home] = await read('/policies');
    expect([auto, home]).toMatchObject([{ type: 'auto', amountDue: '120.00' }, { type: 'home' }]);
    const { vehicles, drivers } = await read(`/policies/${auto.id}`);
    expect(vehicles).toHaveLength(2);
    const revealed = await api.integration.post(`/staff/drivers/${drivers[0].id}/reveal-licence`);
    expect(revealed.body.licenceNumber.slice(-3)).toBe(drivers[0].licenceNumber.slice(-3));

    const lists = [
      '/claims',
      '/change-requests',
      `/policies/${auto.id}/documents`,
      `/policies/${auto.id}/billing-history`,
    ];
    for (const path of lists) expect((await read(path)).items, path).not.toHaveLength(0);
    const [claim] = (await read('/claims')).items;
    expect((await read(`/claims/${claim.id}`)).messages).not.toHaveLength(0);

    const { nextCursor } = (await api.integration.get('/feed')).body;
    const payment = {
      policyId: auto.id,
      amount: '20.00',
      method: 'card',
      paymentToken: 'test_approved',
    };
    expect((await customer.post('/payments', payment, { key: 'new' })).body.status).toBe(
      'authorised',
    );
    expect((await read('/policies'))[0].amountDue).toBe('100.00');
    const { items } = (await api.integration.get(`/feed?cursor=${nextCursor}`)).body;
    expect(items.at(-1).type).toBe('payment.authorised');
  });
});
