import { randomUUID } from 'node:crypto';
import { demoNewcomer, demoPolicies } from '@insurance/domain/demo';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { places } from '../../db/schema/places';
import { drivers, policies, vehicles } from '../../db/schema/policies';
import { startApi, travel } from '../../testing';
import { appendEntry } from '../ledger';
import { lockPolicy } from '../policies';
import { seedDemoBook } from './demo';
import { counts, importer, policyRow } from './testing/files';

const api = await startApi();
const { send, faultsIn, stored } = importer(api);
const VIN = '1HGCV1F30KA000002';

async function imported(changes = {}) {
  const row = policyRow(changes);
  expect(await send('policies', [row])).toEqual(counts(1, 0, 0));
  return { row, policy_number: row.policy_number, id: (await stored(row.policy_number)).id };
}

function pay(policyId: string, amount: number) {
  return api.db.transaction(async (transaction) => {
    await lockPolicy(transaction, policyId);
    const entry = { kind: 'payment', sourceId: randomUUID(), amount: -amount, minimum: -amount };
    await appendEntry(transaction, { policyId, ...entry });
  });
}

describe('policies', () => {
  test('a repeated or stale file never brings back a paid bill', async () => {
    const { row, id, policy_number } = await imported();
    await pay(id, 11900);
    expect(await send('policies', [row])).toEqual(counts(0, 0, 1));
    expect(await stored(policy_number)).toMatchObject({ amountDue: '119.00', minimumDue: '0.00' });

    travel({ minutes: 1 });
    const posted = { ...row, amount_due: '119.00', as_of: new Date().toISOString() };
    expect(await send('policies', [posted])).toEqual(counts(0, 1, 0));
    expect(await send('policies', [{ ...row, premium: '5.00' }])).toEqual(counts(0, 0, 1));
    expect(await stored(policy_number)).toMatchObject({
      amountDue: '119.00',
      terms: [{ premium: '1200.50' }],
    });
  });

  test('a renewal adds a term, and columns that it leaves out stay', async () => {
    const { row, policy_number } = await imported();
    const renewal = { ...row, effective_date: '2025-01-15', expiry_date: '2026-01-15' };
    for (const column of ['account_number', 'holder_phone', 'premium']) delete renewal[column];
    expect(await send('policies', [renewal])).toEqual(counts(0, 1, 0));
    expect(await stored(policy_number)).toMatchObject({
      accountNumber: '00123456',
      holderPhone: row.holder_phone,
      terms: [{ expires: '2025-01-15', premium: '1200.50' }, { expires: '2026-01-15' }],
    });
  });

  test('of two terms in one file, the later as_of speaks for the policy', async () => {
    const row = policyRow();
    const term = { effective_date: '2025-01-15', expiry_date: '2026-01-15' };
    const rows = [{ ...row, ...term, amount_due: '7.00', as_of: '2024-12-01' }, row];
    await send('policies', rows);
    expect(await stored(row.policy_number)).toMatchObject({ amountDue: '7.00', terms: [{}, {}] });
    expect(await send('policies', rows)).toEqual(counts(0, 0, 2));
  });

  test('an address changed here stays until a later as_of', async () => {
    const { row, id, policy_number } = await imported();
    const moved = { street: '1 New St', addressChangedAt: new Date('2024-03-01T05:00:00Z') };
    await api.db.update(policies).set(moved).where(eq(policies.id, id));
    await send('policies', [{ ...row, as_of: '2024-03-01', status: 'lapsed' }]);
    expect(await stored(policy_number)).toMatchObject({ street: '1 New St', status: 'lapsed' });
    await send('policies', [{ ...row, as_of: '2024-03-02' }]);
    expect(await stored(policy_number)).toMatchObject({ street: row.street });
  });

  test('imports and payments at the same time all go through', async () => {
    const book = await Promise.all([imported(), imported(), imported()]);
    const rows = (day) => book.map(({ row }) => ({ ...row, as_of: `2024-04-0${day}` }));
    const [results] = await Promise.all([
      Promise.all([send('policies', rows(1)), send('policies', rows(2).reverse())]),
      ...book.flatMap(({ id }) => [pay(id, 100), pay(id, 100)]),
    ]);
    for (const result of results) expect(result.created).toBe(0);
    for (const { policy_number } of book) {
      expect((await stored(policy_number)).amountDue).toBe('236.00');
    }
  });
});

describe('what is on a policy', () => {
  test('a removed car comes back only with a later added_on', async () => {
    const { id, policy_number } = await imported();
    const car = { policy_number, vin: VIN, year: 2019, make: 'Honda', model: 'Accord' };
    const carsAfter = async (stay) => {
      await send('vehicles', [{ ...car, ...stay }]);
      return (await stored(policy_number)).vehicles.length;
    };
    expect(await carsAfter({})).toBe(1);
    const removal = { removedOn: '2024-06-01', removedHere: true };
    await api.db.update(vehicles).set(removal).where(eq(vehicles.policyId, id));

    expect(await carsAfter({ added_on: '2024-06-01', removed_on: '' })).toBe(0);
    expect(await carsAfter({ removed_on: '2999-01-01' })).toBe(0);
    expect(await carsAfter({ added_on: '2024-06-02' })).toBe(1);
    expect(await carsAfter({ added_on: '2024-01-15', removed_on: '2024-06-01' })).toBe(1);
    expect(await carsAfter({ removed_on: '2024-08-01' })).toBe(0);
    expect(await carsAfter({ removed_on: '' })).toBe(0);
  });

  test('only a car from before 1981 has a short VIN, and a coverage needs its car', async () => {
    const { policy_number } = await imported();
    const car = { policy_number, vin: '124379N500001', make: 'Chevrolet', model: 'Camaro' };
    const coverage = {
      policy_number,
      name: 'Collision',
      limit: 'Agreed',
      deductible: 500,
      vin: car.vin,
    };
    expect(await faultsIn('vehicles', [{ ...car, year: 1981 }])).toEqual(['2 vin']);
    expect(await faultsIn('coverages', [coverage])).toEqual(['2 vin']);
    expect(await send('vehicles', [{ ...car, year: 1980 }])).toEqual(counts(1, 0, 0));
    expect(await send('coverages', [coverage])).toEqual(counts(1, 0, 0));
    expect(await send('coverages', [{ ...coverage, deductible: 250 }])).toEqual(counts(0, 1, 0));
    expect((await stored(policy_number)).coverages).toMatchObject([{ deductible: '250.00' }]);
  });

  test('a driver is followed through a new name or license, which is never shown', async () => {
    const { id, policy_number } = await imported();
    const ann = {
      policy_number,
      name: 'Ann Roe',
      dob: '1990-04-04',
      licence_number: 'K55501234',
      licence_state: 'CT',
    };
    const twin = { ...ann, name: 'Bea Roe' };
    expect(await send('drivers', [ann])).toEqual(counts(1, 0, 0));
    expect(await send('drivers', [twin, ann])).toEqual(counts(1, 0, 1));
    const later = [
      { ...ann, licence_number: 'Z77709876' },
      { ...twin, name: 'Bea Poe' },
    ];
    expect(await send('drivers', later)).toEqual(counts(0, 2, 0));

    const rows = await api.db
      .select()
      .from(drivers)
      .where(eq(drivers.policyId, id))
      .orderBy(drivers.name);
    expect(rows.map((row) => api.context.cipher.open(row.licenceSealed))).toEqual([
      'Z77709876',
      'K55501234',
    ]);
    const refusal = await send('drivers', [{ ...ann, dob: ann.licence_number }]);
    expect(refusal.errors).toMatchObject([{ column: 'dob' }]);
    expect(JSON.stringify([rows, refusal, api.logLines])).not.toContain('K55501234');
  });
});

test('a place closes by removed_on, and stays closed when the column is left out', async () => {
  const place = {
    id: 'P-1',
    kind: 'Repair',
    name: 'Dents',
    phone: '860-555-0100',
    lat: '41,5',
    lng: -72,
    address: 'Here',
  };
  expect(await send('places', [{ ...place, removed_on: '2024-05-05' }])).toEqual(counts(1, 0, 0));
  expect(await send('places', [place])).toEqual(counts(0, 0, 1));
  expect(await api.db.select().from(places)).toMatchObject([
    { lat: 41.5, removedOn: '2024-05-05' },
  ]);
});

test("the demo's book is as its screens describe it", async () => {
  await seedDemoBook(api.context);
  expect(await stored(demoPolicies.auto.number)).toMatchObject({
    amountDue: '120.00',
    vehicles: [{}, {}],
  });
  expect(await stored(demoPolicies.home.number)).toMatchObject({
    type: 'home',
    customerId: 'C-1001',
  });
  expect(await stored(demoPolicies.paper.number)).toMatchObject({
    idCardEligible: false,
    deliveryEmail: null,
  });
  expect(await stored(demoNewcomer.policyNumber)).toMatchObject({
    holderEmail: demoNewcomer.email,
  });
});

test("new policies' ids rise with the file's lines, so that indexes fill in order", async () => {
  const rows = Array.from({ length: 20 }, () => policyRow());
  await send('policies', rows);
  const ids = await Promise.all(rows.map(async (row) => (await stored(row.policy_number)).id));
  expect(ids).toEqual(ids.toSorted());
});
