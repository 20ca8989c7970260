import { LARGEST_PDF_BYTES } from '@insurance/domain/documents';
import { describe, expect, test } from 'vitest';
import { renderPdf } from '../../adapters/pdf';
import { readPdf } from '../../adapters/pdf/testing';
import { startApi } from '../../testing';

const api = await startApi();
const { insurer } = api.context;
const pdf = await renderPdf({ insurer, language: 'en', title: 'A notice', blocks: [] });

function upload(
  policy,
  fields = {},
  bytes = pdf,
  { key = undefined, type = 'application/pdf' } = {},
) {
  const query = new URLSearchParams({ policyNumber: policy.number, title: 'Renewal', ...fields });
  return api.integration.post(`/staff/documents?${query}`, bytes, {
    key,
    headers: { 'content-type': type },
  });
}

const toMail = async (policy) =>
  (await api.integration.get(`/staff/documents?delivery=to_mail&policyNumber=${policy.number}`))
    .body.items;

describe('documents', () => {
  test('an upload is listed once, opens only for its holder, and waits to be mailed', async () => {
    const [me, other] = [await api.customer(), await api.customer()];
    const list = `/policies/${me.policy.id}/documents`;
    const { id, pdfUrl } = (await upload(me.policy, {}, pdf, { key: 'one' })).body;
    expect((await upload(me.policy, {}, pdf, { key: 'one' })).body.id).toBe(id);
    const older = (await upload(me.policy, { issuedAt: '2020-01-01' })).body;

    const first = (await me.get(`${list}?limit=1`)).body;
    expect(first.items).toMatchObject([{ id }]);
    expect((await me.get(`${list}?cursor=${first.nextCursor}`)).body.items).toMatchObject([
      { id: older.id },
    ]);
    expect((await me.get(pdfUrl)).bytes.equals(pdf)).toBe(true);
    for (const path of [pdfUrl, list, `/documents/${id}`]) {
      expect((await other.get(path)).status).toBe(404);
    }
    expect((await api.visitor().get(pdfUrl)).status).toBe(401);

    await api.integration.delete(`/staff/documents/${older.id}`);
    expect((await me.get(older.pdfUrl)).status).toBe(404);
    expect(await toMail(me.policy)).toMatchObject([
      { id, mailingAddress: '5 Test Lane, Hartford, CT 06103' },
    ]);
    await api.integration.post(`/staff/documents/${id}/mailed`);
    expect(await toMail(me.policy)).toEqual([]);
    expect(await api.mailTo(me.policy.holderEmail)).toEqual([]);
  });

  test('a file is judged by its bytes and its size', async () => {
    const policy = await api.addPolicy();
    for (const bytes of [Buffer.from('<html>'), Buffer.alloc(0), pdf.subarray(0, -50)]) {
      expect((await upload(policy, {}, bytes)).body.code).toBe('not_a_pdf');
    }
    const huge = Buffer.concat([pdf, Buffer.alloc(LARGEST_PDF_BYTES), pdf]);
    expect((await upload(policy, {}, huge)).body.detail).toBe('That file is larger than 20 MB.');
    expect((await upload({ number: 'NOPE' })).body.code).toBe('policy_number_unknown');
    expect((await upload(policy, {}, pdf, { type: 'text/plain' })).status).toBe(201);
  });

  test("a state's own ID card stands in for ours", async () => {
    const me = await api.customer({ state: 'NY' });
    const card = { kind: 'id_card', vin: me.policy.vehicle.vin.toLowerCase() };
    expect((await upload(me.policy, { kind: 'id_card' })).body.code).toBe('card_vehicle_unknown');
    expect((await upload(me.policy, { ...card, termEffective: '2001-01-01' })).body.code).toBe(
      'card_term_unknown',
    );
    await upload(me.policy, card);
    const [{ pdfUrl }] = (await me.get(`/policies/${me.policy.id}/idcards`)).body;
    expect((await me.get(pdfUrl)).bytes.equals(pdf)).toBe(true);
  });

  test('an active policy, a home too, gets a proof-of-insurance letter', async () => {
    const letter = (me, options = {}) =>
      me.post(
        `/policies/${me.policy.id}/letters`,
        { recipient: 'First Bank', reference: 'L-77' },
        options,
      );
    for (const [type, subject] of [
      ['auto', '1HGCV1F30KA000001'],
      ['home', '5 Test Lane'],
    ]) {
      const me = await api.customer({ type });
      const { id, pdfUrl } = (await letter(me, { key: 'k' })).body;
      const text = (await readPdf((await me.get(pdfUrl)).bytes)).join();
      for (const fact of ['First Bank', 'L-77', me.policy.number, subject]) {
        expect(text).toContain(fact);
      }
      expect((await letter(me, { key: 'k' })).body.id).toBe(id);
      expect((await api.integration.delete(`/staff/documents/${id}`)).body.code).toBe(
        'document_kept',
      );
      expect(await toMail(me.policy)).toEqual([]);
    }
    expect((await letter(await api.customer({ status: 'cancelled' }))).body.code).toBe(
      'letter_needs_cover',
    );
  });
});

test('paperless needs an email and consent, records it, and then sends notices in place of paper', async () => {
  const me = await api.customer();
  const set = async (body) => (await me.patch(`/policies/${me.policy.id}/preferences`, body)).body;
  const on = { paperless: true, deliveryEmail: ' Me@Example.com ', consentVersion: '1' };
  expect((await set({ paperless: true, consentVersion: '1' })).code).toBe(
    'delivery_email_required',
  );
  expect((await set({ ...on, deliveryEmail: 'me@' })).errors).toMatchObject([
    { code: 'email_format' },
  ]);
  expect((await set({ ...on, consentVersion: undefined })).code).toBe('consent_required');
  expect((await set({ ...on, consentVersion: '0' })).code).toBe('consent_required');
  expect(
    (await (await api.customer()).patch(`/policies/${me.policy.id}/preferences`, on)).status,
  ).toBe(404);

  await set(on);
  expect(await set(on)).toMatchObject({ paperless: true, deliveryEmail: 'me@example.com' });
  expect((await set({ deliveryEmail: null })).code).toBe('delivery_email_required');
  await set({ deliveryEmail: 'new@example.com' });
  expect((await api.mailTo('me@example.com')).map(({ title }) => title).sort()).toEqual([
    'Paperless delivery is on',
    'Your delivery email was changed',
  ]);

  const { id } = (await upload(me.policy)).body;
  expect(await api.mailTo('new@example.com')).toMatchObject([
    { body: expect.stringContaining(`/documents/${id}`), attachmentNames: [] },
  ]);
  expect(await toMail(me.policy)).toEqual([]);

  expect(await set({ paperless: false })).toMatchObject({
    paperless: false,
    deliveryEmail: 'new@example.com',
  });
  const consents = await api.integration.get(
    `/staff/paperless-consents?policyNumber=${me.policy.number}`,
  );
  expect(consents.body.items).toMatchObject([
    { agreed: false },
    { agreed: true, version: '1', userId: me.user.id, deliveryEmail: 'me@example.com' },
  ]);

  // Only a real withdrawal is free of the limit.
  let reply;
  for (let n = 0; n < 30; n++) {
    reply = await set({ paperless: false, deliveryEmail: `${n}@example.com` });
  }
  expect(reply.code).toBe('rate_limited');
});
