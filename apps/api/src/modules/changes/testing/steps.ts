import { expect } from 'vitest';
import type { TestApi } from '../../../testing';
import { oldBookOf } from './old-book';

export const car = { vin: '5YJ3E1EA0PF000001', year: 2023, make: 'Tesla', model: 'Model 3' };
export const teen = {
  name: 'Test Teen',
  dob: '2008-02-29',
  licenceNumber: 'ZX-5550 1234',
  licenceState: 'CT',
};
export const home = { street: '9 New Road', city: 'Albany', state: 'NY', zip: '12207' };

/** A customer, with the steps of a change to their policy. */
export async function policyholder(api: TestApi, policyChanges = {}) {
  const customer = await api.customer(policyChanges);
  const policyId = customer.policy.id;

  const ask = (kind: string, payload: object, more = {}, options = {}) =>
    customer.post('/change-requests', { policyId, kind, payload, ...more }, options);
  const quote = (id: string, price = {}) =>
    api.integration.post(`/staff/change-requests/${id}/quote`, { premiumDelta: '50.00', ...price });
  const answer = (id: string, step: string) => customer.post(`/change-requests/${id}/${step}`);

  async function quoted(kind: string, payload: object, more = {}, price = {}) {
    const reply = await quote((await ask(kind, payload, more)).body.id, price);
    expect(reply.body).toMatchObject({ status: 'quoted' });
    return reply.body;
  }

  async function accepted(kind: string, payload: object, more = {}, price = {}) {
    const reply = await answer((await quoted(kind, payload, more, price)).id, 'accept');
    expect(reply.body).toMatchObject({ status: 'accepted' });
    return reply.body;
  }

  return {
    ...customer,
    ask,
    quote,
    answer,
    quoted,
    accepted,
    /** A new session, for after the clock has moved. */
    async later() {
      Object.assign(customer, await api.signIn(customer.user));
    },
    read: async (path = '') => (await customer.get(`/policies/${policyId}${path}`)).body,
    request: async (id: string) => (await customer.get(`/change-requests/${id}`)).body,
  };
}

export async function importOldBook(api: TestApi, policy, asOf = policy.asOf) {
  for (const [kind, csv] of oldBookOf(policy, asOf)) {
    const headers = { 'content-type': 'text/csv' };
    expect((await api.integration.post(`/imports/${kind}`, csv, { headers })).body).toHaveProperty(
      'unchanged',
    );
  }
}
