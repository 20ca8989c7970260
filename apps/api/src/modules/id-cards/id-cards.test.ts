import { addDays } from '@insurance/domain/dates';
import { todayIn } from '@insurance/domain/local-day';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { readPdf } from '../../adapters/pdf/testing';
import { documents } from '../../db/schema/documents';
import { policies, terms, vehicles } from '../../db/schema/policies';
import { startApi } from '../../testing';

const api = await startApi();
const inDays = (days: number) => addDays(todayIn('CT'), days);

async function holder(policyChanges = {}) {
  const customer = await api.customer(policyChanges);
  const cards = async () => (await customer.get(`/policies/${customer.policy.id}/idcards`)).body;
  return { ...customer, cards };
}

test('a card and its PDF say what the law asks for, to their holder alone', async () => {
  const { policy, cards, get } = await holder({ holderName: '王小明 Иванов' });
  const [card, ...others] = await cards();
  expect(others).toEqual([]);
  expect(card).toMatchObject({
    vehicleId: policy.vehicle.id,
    effective: policy.term.effective,
    expires: policy.term.expires,
    form: 'standard',
  });

  const pdf = await get(card.pdfUrl, { headers: { 'accept-language': 'es' } });
  const [page] = await readPdf(pdf.bytes);
  const { legalName, naic, phones } = api.context.insurer;
  const facts = ['王小明 Иванов', '5 Test Lane', policy.number, policy.vehicle.vin, 'Connecticut'];
  for (const fact of [...facts, legalName, naic, phones.claims, 'Insured / Asegurado']) {
    expect(page).toContain(fact);
  }

  const stranger = await api.customer();
  expect((await stranger.get(card.pdfUrl)).status).toBe(404);
  expect((await stranger.get(`/policies/${policy.id}/idcards`)).status).toBe(404);
  expect((await api.visitor().get(card.pdfUrl)).status).toBe(401);
});

test.each([{ idCardEligible: false }, { status: 'cancelled' }, { status: 'lapsed' }])(
  '%o withdraws the card and its PDF',
  async (change) => {
    const { policy, cards, get } = await holder();
    const [card] = await cards();
    await api.db.update(policies).set(change).where(eq(policies.id, policy.id));

    expect(await cards()).toEqual([]);
    expect((await get(card.pdfUrl)).status).toBe(404);
  },
);

test('a renewal and a car that is yet to join come early, after the card in force', async () => {
  const { policy, cards } = await holder();
  const { id: policyId, term } = policy;
  const renewal = { effective: term.expires, expires: addDays(term.expires, 180) };
  await api.db.insert(terms).values({ policyId, ...renewal });
  const car = { vin: '5YJ3E1EA7KF000002', year: 2024, make: 'Tesla', model: '3' };
  await api.db.insert(vehicles).values({ policyId, ...car, addedOn: inDays(5) });

  expect((await cards()).map((card) => [card.vehicle.name, card.effective])).toEqual([
    ['2019 Honda Accord', term.effective],
    ['2024 Tesla 3', inDays(5)],
    ['2024 Tesla 3', renewal.effective],
    ['2019 Honda Accord', renewal.effective],
  ]);
});

test('a car that is leaving has a card until its last day, and then none', async () => {
  const { policy, cards } = await holder();
  const [before] = await cards();
  const removeOn = (removedOn: string) =>
    api.db.update(vehicles).set({ removedOn }).where(eq(vehicles.id, policy.vehicle.id));

  await removeOn(inDays(3));
  const [leaving] = await cards();
  expect(leaving).toMatchObject({ id: before.id, expires: inDays(2) });
  expect(leaving.version).not.toBe(before.version);

  await removeOn(inDays(0));
  expect(await cards()).toEqual([]);
});

// At any hour, at least one of the two is on another day than the insurer.
test.each(['GU', 'AS'] as const)('a car leaves at midnight where it is kept: %s', async (state) => {
  const { policy, cards, get } = await holder({ state });
  async function countsOnLeavingIn(days: number) {
    const removedOn = addDays(todayIn(state), days);
    await api.db.update(vehicles).set({ removedOn }).where(eq(vehicles.id, policy.vehicle.id));
    return [(await cards()).length, (await get(`/policies/${policy.id}`)).body.vehicles.length];
  }
  expect(await countsOnLeavingIn(1)).toEqual([1, 1]);
  expect(await countsOnLeavingIn(0)).toEqual([0, 0]);
});

test('a card past its end stays', async () => {
  const { policy, cards } = await holder();
  await api.db
    .update(terms)
    .set({ expires: inDays(-60) })
    .where(eq(terms.policyId, policy.id));
  expect(await cards()).toMatchObject([{ expires: inDays(-60) }]);
});

test('a state’s own form is served as the insurer supplied it', async () => {
  const { policy, cards, get } = await holder({ state: 'NY' });
  const supplied = Buffer.from('%PDF-1.4 the state’s form');
  const storageKey = `documents/${policy.id}/form.pdf`;
  await api.context.files.put(storageKey, supplied, 'application/pdf');
  await api.db.insert(documents).values({
    policyId: policy.id,
    kind: 'id_card',
    title: 'ID card',
    issuedAt: inDays(0),
    storageKey,
    vehicleId: policy.vehicle.id,
    termEffective: policy.term.effective,
  });

  const [card] = await cards();
  expect(card.form).toBe('state');
  expect(card).not.toHaveProperty('storageKey');
  expect((await get(card.pdfUrl)).bytes).toEqual(supplied);
});
