import { addDays } from '@insurance/domain/dates';
import { todayIn } from '@insurance/domain/local-day';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { readPdf } from '../../adapters/pdf/testing';
import { auditEntries } from '../../db/schema/audit';
import { pushTokens } from '../../db/schema/notices';
import { coverages, policies } from '../../db/schema/policies';
import { startApi, travel } from '../../testing';
import { reviewJob } from './review';
import { car, home, importOldBook, policyholder, teen } from './testing/steps';

const api = await startApi();
const inDays = (days: number) => addDays(todayIn('CT'), days);
const vins = (cards) => cards.map((card) => card.vehicle.vin);
const staffList = async (view: string, policy) =>
  (await api.integration.get(`/staff/change-requests?view=${view}&policyNumber=${policy.number}`))
    .body.items;

async function eventsOf(id: string) {
  const { rows } = await api.db.execute(
    sql`select type from feed_events where data->>'id' = ${id} order by id`,
  );
  return rows.map(({ type }) => type.replace('change_request.', ''));
}

describe('acceptance', () => {
  test('replaces a car, its card, the bill and the documents together, and no import undoes it', async () => {
    const me = await policyholder(api);
    const { id: policyId, vehicle, term } = me.policy;
    await api.db
      .insert(coverages)
      .values({ policyId, name: 'Collision', vin: vehicle.vin, limit: 'ACV' });
    await api.db
      .insert(pushTokens)
      .values({ device: 'd', userId: me.user.id, token: 'phone', language: 'en' });

    const payload = { ...car, vin: '5yj3e1ea0-pf 000001', replaces: { vin: vehicle.vin } };
    const request = await me.quoted(
      'replaceVehicle',
      payload,
      {},
      { premiumDelta: '90.00', dueNow: '30.00' },
    );
    expect(request.quote).toMatchObject({ periodStart: inDays(0), periodEnd: term.expires });
    expect(await api.mailTo(me.policy.holderEmail)).toMatchObject([
      { title: 'Your quote is ready' },
    ]);
    expect(await api.pushesTo('phone')).toMatchObject([{ data: { changeRequestId: request.id } }]);
    expect(vins(await me.read('/idcards'))).toEqual([vehicle.vin]);

    const replies = await Promise.all([1, 2, 3, 4].map(() => me.answer(request.id, 'accept')));
    expect(replies.map(({ body }) => body.status)).toEqual(Array(4).fill('accepted'));
    await importOldBook(api, me.policy);

    expect(vins(await me.read('/idcards'))).toEqual([car.vin]);
    expect(await me.read()).toMatchObject({
      amountDue: '150.00',
      minimumDue: '70.00',
      coverages: [{ name: 'Collision', vin: car.vin }],
    });
    expect((await me.read('/documents')).items).toMatchObject([
      { id: replies[0].body.confirmationId },
    ]);
    expect(await eventsOf(request.id)).toEqual(['submitted', 'quoted', 'accepted']);
  });

  test('waits for its day, through imports before and after', async () => {
    const me = await policyholder(api);
    const effectiveDate = inDays(5);
    await me.accepted('address', home, { effectiveDate });
    await me.accepted('replaceVehicle', { ...car, replaces: me.policy.vehicle }, { effectiveDate });
    travel({ days: 2 });
    await me.later();
    const cutOff = new Date();
    await importOldBook(api, me.policy, cutOff);
    await api.runPeriodic(reviewJob);
    expect(await me.read()).toMatchObject({ city: 'Hartford' });
    expect((await me.read('/idcards'))[0].vehicle.vin).toBe(me.policy.vehicle.vin);

    travel({ days: 4 });
    await me.later();
    await api.runPeriodic(reviewJob);
    await importOldBook(api, me.policy, cutOff);
    expect(await me.read()).toMatchObject({ ...home, vehicles: [car] });
  });

  test('moves a home policy at once, credits a lower premium, and is never backdated', async () => {
    const me = await policyholder(api, { type: 'home' });
    const { id } = await me.quoted('address', home, {}, { premiumDelta: '-20.00' });
    travel({ days: 3 });
    await me.later();
    expect((await me.answer(id, 'accept')).body.effectiveDate).toBe(inDays(0));
    expect(await me.read()).toMatchObject({ ...home, amountDue: '100.00', minimumDue: '40.00' });
  });

  test('brings back a driver who was removed, as the same driver', async () => {
    const me = await policyholder(api);
    const { id, name, dob } = me.policy.driver;
    await me.accepted('addDriver', teen);
    await me.accepted('removeDriver', { name });
    await importOldBook(api, me.policy);
    expect((await me.read()).drivers).toMatchObject([{ name: teen.name }]);

    await me.accepted('addDriver', { name, dob, licenceNumber: 'T98765432', licenceState: 'CT' });
    expect((await me.read()).drivers).toMatchObject([{ id }, { name: teen.name }]);
  });

  test('adds two learners who give the same placeholder for a license', async () => {
    const me = await policyholder(api);
    for (const name of ['First Twin', 'Second Twin']) {
      await me.accepted('addDriver', { ...teen, name, licenceNumber: 'permit' });
    }
    expect((await me.read()).drivers).toHaveLength(3);
  });

  test('brings a removed car back on its day, whatever an old file says', async () => {
    const me = await policyholder(api);
    const { vin } = me.policy.vehicle;
    await me.accepted('replaceVehicle', { ...car, replaces: { vin } });
    await me.accepted('addVehicle', { ...car, vin }, { effectiveDate: inDays(30) });
    const oldFile = `policy_number,vin,year,make,model,added_on
${me.policy.number},${vin},2019,Honda,Accord,2020-01-15`;
    const headers = { 'content-type': 'text/csv' };
    expect((await api.integration.post('/imports/vehicles', oldFile, { headers })).status).toBe(
      200,
    );
    const cards = await me.read('/idcards');
    expect(cards.map(({ effective }) => effective)).toEqual([inDays(0), inDays(30)]);
  });
});

describe('a quote', () => {
  test('goes stale when the policy changes, and returns to the queue', async () => {
    const me = await policyholder(api);
    const first = await me.quoted('addDriver', teen);
    await importOldBook(api, me.policy);
    expect(await me.request(first.id)).toMatchObject({ isStale: false });

    await me.accepted('addVehicle', car);
    expect((await me.answer(first.id, 'accept')).body.code).toBe('quote_stale');
    expect(await staffList('waiting', me.policy)).toMatchObject([{ id: first.id, isStale: true }]);

    await me.quote(first.id, { premiumDelta: '75.00' });
    expect((await me.answer(first.id, `accept?quoteId=${first.quote.id}`)).body.code).toBe(
      'quote_replaced',
    );

    await api.db.update(policies).set({ zip: '06106' }).where(eq(policies.id, me.policy.id));
    expect((await me.answer(first.id, 'accept')).body.code).toBe('quote_stale');
    await api.runPeriodic(reviewJob);
    expect(await eventsOf(first.id)).toEqual(['submitted', 'quoted', 'stale', 'quoted', 'stale']);
  });

  test('of two that are accepted at once, one wins, so the last car cannot slip away', async () => {
    const me = await policyholder(api);
    await me.accepted('addVehicle', car);
    const both = [
      await me.quoted('removeVehicle', car),
      await me.quoted('removeVehicle', me.policy.vehicle),
    ];
    const replies = await Promise.all(both.map(({ id }) => me.answer(id, 'accept')));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await me.read()).vehicles).toHaveLength(1);
  });

  test('expires', async () => {
    const me = await policyholder(api);
    const { id } = await me.quoted('addVehicle', car);
    travel({ days: 9 });
    await me.later();
    expect((await me.answer(id, 'accept')).body.code).toBe('quote_expired');
    await api.runPeriodic(reviewJob);
    expect(await staffList('rejected', me.policy)).toMatchObject([{ id, outcome: 'expired' }]);
  });

  test('must make sense', async () => {
    const me = await policyholder(api);
    const { id } = (await me.ask('addVehicle', car, { effectiveDate: inDays(300) })).body;
    const periodEnd = inDays(400);
    expect((await me.answer(id, 'accept')).body.code).toBe('change_not_quoted');
    expect((await me.quote(id)).body.code).toBe('quote_period');
    expect((await me.quote(id, { periodEnd, dueNow: '50.01' })).body.code).toBe('due_now_range');
    expect((await me.quote(id, { premiumDelta: '999999999999' })).body.errors[0].code).toBe(
      'quote_too_large',
    );
    expect((await me.quote(id, { periodEnd })).body.premiumDelta).toBe('50.00');
  });
});

test('a request that is declined, withdrawn or rejected changes nothing and stays ended', async () => {
  const me = await policyholder(api);
  const staff = await api.handler();
  const endings = {
    declined: (id) => me.answer(id, 'decline'),
    withdrawn: (id) => me.answer(id, 'withdraw'),
    denied: (id) =>
      staff.post(`/staff/change-requests/${id}/reject`, { reason: 'A salvage title' }),
  };
  for (const [outcome, end] of Object.entries(endings)) {
    const { id } = await me.quoted('addVehicle', car);
    await end(id);
    expect((await end(id)).body).toMatchObject({ status: 'rejected', outcome });
    expect((await me.answer(id, 'accept')).body.code).toBe('change_closed');
    expect((await me.quote(id)).body.code).toBe('change_closed');
  }
  expect(await me.read()).toMatchObject({ amountDue: '120.00', vehicles: [{ make: 'Honda' }] });
  expect((await me.get('/change-requests?limit=1')).body.items).toMatchObject([
    { reason: 'A salvage title' },
  ]);
});

test('refusals give a reason and a number to call', async () => {
  const me = await policyholder(api);
  const lapsed = await policyholder(api, { status: 'lapsed' });
  const house = await policyholder(api, { type: 'home' });
  const refusals = {
    last_vehicle: me.ask('removeVehicle', { id: me.policy.vehicle.id }),
    last_driver: me.ask('removeDriver', { id: me.policy.driver.id }),
    vin_on_policy: me.ask('addVehicle', me.policy.vehicle),
    not_on_policy: me.ask('removeVehicle', { id: lapsed.policy.vehicle.id }),
    driver_too_young: me.ask('addDriver', { ...teen, dob: inDays(-14 * 365) }),
    change_policy_inactive: lapsed.ask('address', home),
    change_needs_auto_policy: house.ask('addVehicle', car),
  };
  for (const [code, reply] of Object.entries(refusals)) {
    expect((await reply).body).toMatchObject({
      code,
      detail: expect.stringContaining('800-555-0100'),
    });
  }
  expect((await me.ask('address', home, { effectiveDate: inDays(-1) })).body.code).toBe(
    'effective_date_past',
  );
  expect((await me.ask('addVehicle', { ...car, vin: car.vin.slice(1) })).body.errors).toMatchObject(
    [{ field: 'payload.vin', code: 'vin_format' }],
  );
});

test("a repeat is the same request, and another customer's is not found", async () => {
  const [me, other] = [await policyholder(api), await policyholder(api)];
  const { id } = (await me.ask('addVehicle', car, {}, { key: 'k' })).body;
  await me.quote(id);
  expect((await other.get(`/change-requests/${id}`)).status).toBe(404);
  for (const step of ['accept', 'decline', 'withdraw']) {
    expect((await other.answer(id, step)).status).toBe(404);
  }
  expect((await other.ask('address', home, { policyId: me.policy.id })).status).toBe(404);
  expect((await other.get(`/change-requests?policyId=${me.policy.id}`)).body.items).toEqual([]);
  expect((await me.post(`/staff/change-requests/${id}/quote`, { premiumDelta: '0' })).status).toBe(
    403,
  );

  await me.answer(id, 'accept');
  expect((await me.ask('addVehicle', car, {}, { key: 'k' })).body).toMatchObject({
    id,
    status: 'accepted',
  });
});

test('a licence number is in no table, log, reply or PDF, and revealing it is audited', async () => {
  const me = await policyholder(api);
  const staff = await api.handler();
  const { id } = (await me.ask('addDriver', teen, {}, { key: 'k' })).body;
  await me.quote(id);
  const { confirmationId, payload } = (await me.answer(id, 'accept')).body;
  const pdf = (await readPdf((await me.get(`/documents/${confirmationId}/pdf`)).bytes)).join();
  expect(payload.licenceNumber).toBe('••••1234');
  expect(pdf).toContain('1234');

  const driver = (await me.read()).drivers.find(({ name }) => name === teen.name);
  for (const [path, subject] of [
    ['change-requests', id],
    ['drivers', driver.id],
  ]) {
    const url = `/staff/${path}/${subject}/reveal-licence`;
    expect((await me.post(url)).status).toBe(403);
    expect((await staff.post(url)).body).toEqual({ licenceNumber: teen.licenceNumber });
    const trail = await api.db
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.subjectId, subject));
    expect(trail).toContainEqual(
      expect.objectContaining({ action: 'licence.revealed', actorId: staff.user.id }),
    );
  }

  const { rows } = await api.db.execute(sql`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), true, false, '')::text
    from pg_tables where schemaname in ('public', 'pgboss')`);
  const everything = JSON.stringify([
    rows,
    api.logLines,
    pdf,
    (await staff.get(`/staff/change-requests/${id}`)).body,
  ]);
  expect(everything).toContain(teen.name);
  expect(everything).not.toMatch(/ZX-?5550/);
});
