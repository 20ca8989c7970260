import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { teen } from '../../modules/changes/testing/steps';
import { guestReport, report } from '../../modules/claims/testing/claims';
import { guestFor, pay } from '../../modules/payments/testing';
import { paths } from '../../paths';
import type { TestApi, TestClient } from '../../testing';

export type Scene = Awaited<ReturnType<typeof newScene>>;

export const pdfUpload = {
  body: Buffer.from('%PDF-1.4\n%%EOF\n'),
  headers: { 'content-type': 'application/pdf' },
};

export const photoUpload = {
  body: Buffer.concat([
    Buffer.from('--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'),
    readFileSync(join(paths.data, 'demo-car.webp')),
    Buffer.from('\r\n--edge--\r\n'),
  ]),
  headers: { 'content-type': 'multipart/form-data; boundary=edge' },
};

export const towOrder = {
  kind: 'roadside',
  subtype: 'tow',
  locationText: 'Elm St, Hartford, CT',
  reporterName: 'Test Caller',
  reporterPhone: '860-555-0123',
};

/** A customer with a policy, and the means to give them any other record, through the API. */
export async function newScene(api: TestApi) {
  const customer = await api.customer({
    holderName: 'Philippa Quill',
    holderPhone: '860-555-0177',
  });
  const { policy, user } = customer;
  const policyNumber = policy.number;
  /** What nobody else may ever read. The policy number is left out, as guests type it. */
  const secrets = [policy.id, policy.holderName, policy.holderPhone, user.id, user.email];

  async function made(call: ReturnType<TestClient['post']>) {
    const { status, body } = await call;
    expect(status, JSON.stringify(body)).toBeLessThan(300);
    if (body.id) secrets.push(body.id);
    return body;
  }

  async function madeByGuest(call: (device: TestClient) => ReturnType<TestClient['post']>) {
    const device = api.visitor();
    const record = await made(call(device));
    return { ...record, guest: device.withToken(record.token) };
  }

  const asInsured = () => guestReport({ policyNumber, reporterRole: 'insured' });
  const saveMethod = (method: string, paymentToken: string) =>
    made(customer.post('/payment-methods', { method, paymentToken }));

  const scene = {
    api,
    customer,
    user,
    policyNumber,
    secrets,
    made,
    policy: () => policy,

    claim: () => made(customer.post('/claims', report({ policyNumber }))),
    guestClaim: () => madeByGuest((device) => device.post('/claims', asInsured())),
    /** Reported on the customer's own device, before they signed in. */
    joinableClaim: () => made(customer.withToken().post('/claims', asInsured())),

    tow: () => made(customer.post('/service-requests', { ...towOrder, policyNumber })),
    guestTow: () =>
      madeByGuest((device) => device.post('/service-requests', { ...towOrder, policyNumber })),

    payment: () => made(pay(customer)),
    challengedPayment: () => made(pay(customer, { paymentToken: 'test_challenge' })),
    guestPayment: () => madeByGuest(async (device) => pay(await guestFor(api, policy, device))),
    card: () => saveMethod('card', 'test_approved'),
    unverifiedBank: () => saveMethod('bank', 'test_bank_unverified'),

    change: () =>
      made(
        customer.post('/change-requests', {
          policyId: policy.id,
          kind: 'addDriver',
          payload: teen,
        }),
      ),
    async quotedChange() {
      const path = `/staff/change-requests/${(await scene.change()).id}/quote`;
      return made(api.integration.post(path, { premiumDelta: '50.00' }));
    },

    document() {
      const path = `/staff/documents?policyNumber=${policyNumber}&title=Declarations`;
      return made(api.integration.post(path, pdfUpload.body, pdfUpload));
    },
    feedback: () => made(customer.post('/feedback', { rating: 4, topic: 'app' })),

    async invitedMember() {
      const member = { name: 'New Hire', role: 'handler', email: `${randomUUID()}@example.com` };
      return made((await api.admin()).post('/staff/members', member));
    },
  };
  return scene;
}
