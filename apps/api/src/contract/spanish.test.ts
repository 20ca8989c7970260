import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { demoPassword } from '@insurance/domain/demo';
import { describeProblem } from '@insurance/domain/problems';
import { expect, test } from 'vitest';
import { readPdf } from '../adapters/pdf/testing';
import { demoTexts } from '../demo-texts';
import { guestClaim, guestReport } from '../modules/claims/testing/claims';
import { startApi } from '../testing';

const api = await startApi({ demo: true });
const inSpanish = { headers: { 'accept-language': 'es-US' } };

const device = api.visitor();
const credentials = { email: 'driver@example.com', password: demoPassword };
const driver = device.withToken((await device.post('/auth/sign-in', credentials)).body.accessToken);
const [auto] = (await driver.get('/policies')).body;
const textOf = async (pdfUrl: string) => (await readPdf((await driver.get(pdfUrl)).bytes)).join();

test('what the demo’s people wrote follows the reader, in a poll too', async () => {
  const [claim] = (await driver.get('/claims')).body.items;
  const paths = [`/claims/${claim.id}`, '/change-requests', '/payment-methods'];
  const readAll = async (options = {}) =>
    JSON.stringify(
      await Promise.all(paths.map(async (path) => (await driver.get(path, options)).body)),
    );

  const [english, spanish] = [await readAll(), await readAll(inSpanish)];
  for (const { en, es } of Object.values(demoTexts)) {
    expect(english).toContain(en);
    expect(spanish).toContain(es);
    expect(spanish).not.toContain(en);
  }
  const { etag } = (await driver.get(paths[0])).headers;
  const poll = await driver.get(paths[0], {
    headers: { ...inSpanish.headers, 'if-none-match': etag },
  });
  expect(poll.status).toBe(200);
});

test('a document that is written here follows a later switch, with its PDF', async () => {
  const [request] = (await driver.get('/change-requests')).body.items;
  await driver.post(`/change-requests/${request.id}/accept`, {});
  await driver.post(`/policies/${auto.id}/letters`, { recipient: 'First Bank' });

  const { items } = (await driver.get(`/policies/${auto.id}/documents`, inSpanish)).body;
  expect(items.map(({ title }) => title)).toEqual([
    'Comprobante de seguro: First Bank',
    'Confirmación de cambio: Sample Teen',
    'Declaraciones: póliza de auto',
    'Le damos la bienvenida',
  ]);
  const [letter, confirmation] = items;
  expect(await textOf(letter.pdfUrl)).toContain('$40 por día, 30 días');
  expect(await textOf(letter.copies.en.pdfUrl)).toContain('$40 a day, 30 days');
  expect(await textOf(confirmation.pdfUrl)).toContain(demoTexts.quoteNote.es);
  expect((await driver.get(confirmation.pdfUrl)).headers['content-disposition']).toContain(
    'Confirmacion-de-cambio-Sample-Teen.pdf',
  );
});

test('the first release’s documents get their titles in both languages', async () => {
  const { number } = await api.addPolicy();
  const id = randomUUID();
  await api.db.execute(
    `insert into documents (id, policy_id, kind, title, issued_at, storage_key, created_at)
     select '${id}', id, 'letter', 'Comprobante de seguro: A: B', '2026-01-01', 'old.pdf', now()
     from policies where number = '${number}'`,
  );
  const migration = new URL('../../migrations/0002_languages.sql', import.meta.url);
  await api.db.execute(readFileSync(migration, 'utf8').split('statement-breakpoint').at(-1));

  const pdfUrl = `/api/v1/documents/${id}/pdf`;
  const { items } = (await api.integration.get(`/staff/documents?policyNumber=${number}`)).body;
  expect(items[0].copies).toEqual({
    en: { title: 'Proof of insurance: A: B', pdfUrl },
    es: { title: 'Comprobante de seguro: A: B', pdfUrl },
  });
});

test('staff learn the language of an account as it is now, and of a guest as they last wrote', async () => {
  const languageAt = async (path: string) =>
    (await api.integration.get(`/staff${path}`)).body.language;
  const tow = {
    kind: 'roadside',
    subtype: 'tow',
    locationText: 'Hartford, CT',
    reporterName: 'Pat',
    reporterPhone: '860-555-0123',
  };
  const asked = async (caller, options = {}) =>
    `/service-requests/${(await caller.post('/service-requests', tow, options)).body.id}`;

  const { guest, path } = await guestClaim(api);
  expect(await languageAt(path)).toBe('en');
  await guest.post(`${path}/messages`, { body: 'Hola' }, inSpanish);
  expect(await languageAt(path)).toBe('es');
  expect(await languageAt(await asked(api.visitor(), inSpanish))).toBe('es');

  const firstOf = async (list: string) => `${list}/${(await driver.get(list)).body.items[0].id}`;
  const own = [await asked(driver), await firstOf('/claims'), await firstOf('/change-requests')];
  expect(await Promise.all(own.map(languageAt))).toEqual(['en', 'en', 'en']);
  await driver.patch('/me', { language: 'es' });
  expect(await Promise.all(own.map(languageAt))).toEqual(['es', 'es', 'es']);
  const { items } = (await api.integration.get(`/staff/documents?policyNumber=${auto.number}`))
    .body;
  expect(items[0].language).toBe('es');
});

test('a refusal is worded for its reader, since an older app may not know its code', async () => {
  const { body } = await api.visitor().get('/policies', inSpanish);
  expect(body).toMatchObject({ code: 'unauthorized', detail: 'Inicie sesión para continuar.' });
});

test('a field at fault is explained in the reader’s language', async () => {
  const { body } = await device.post('/claims', guestReport({ reporterPhone: '12' }), inSpanish);
  const [{ field, code, message }] = body.errors;
  expect(field).toBe('reporterPhone');
  expect(message).toBe(describeProblem(code, 'es'));
});
