import { randomUUID } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { claimMessages, claimPhotos, claims } from '../apps/api/src/db/schema/claims';
import { feedback } from '../apps/api/src/db/schema/feedback';
import { rateLimits } from '../apps/api/src/db/schema/requests';
import { isFullSize, startApi } from '../apps/api/src/testing';
import { createPhone, mishaps } from './support/outbox-phone';

const api = await startApi();
const { db } = api;
const customers = [await api.customer(), await api.customer()];
const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

/** One in six is something that the API refuses for good. */
const isBad = fc.nat(5).map((number) => number === 5);
const event = (name: string, weight: number, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }, { noNullPrototype: true }),
});

const schedule = fc.array(
  fc.oneof(
    event('report', 4, { isBad, photos: fc.array(isBad, { maxLength: 2 }) }),
    event('message', 5, { isBad, claim: fc.nat(9) }),
    event('photo', 2, { isBad, claim: fc.nat(9) }),
    event('feedback', 1),
    event('flush', 5, { twice: fc.boolean() }),
    event('mishaps', 4, {
      list: fc.array(fc.constantFrom(...mishaps), { minLength: 1, maxLength: 8 }),
    }),
    event('signal', 2, { online: fc.boolean() }),
    event('kill', 3, { steps: fc.nat(40) }),
    event('user', 2, { customer: fc.constantFrom(0, 1, null) }),
  ),
  { minLength: 10, maxLength: 30, size: 'max' },
);

async function play(events) {
  const phone = createPhone(api);
  /** Everything that the app took, in order. */
  const written = [];
  const everParked = new Set<string>();

  function become(customer) {
    phone.session = customer && { accountId: customer.user.id, token: customer.token };
  }

  function newItem(kind: string, lane: string | null, bad: boolean) {
    const id = randomUUID();
    const accountId = phone.session?.accountId ?? null;
    const customer = customers.find(({ user }) => user.id === accountId);
    if (kind === 'photo') phone.photos.set(id, bad ? Buffer.from('no photo') : jpeg);
    const body = {
      photo: null,
      message: { body: bad ? '' : id },
      feedback: { rating: 3, topic: 'app', comment: id },
      report: {
        policyNumber: (customer ?? customers[0]).policy.number,
        lossAt: new Date(Date.now() + (bad ? 1 : -1) * 86_400_000).toISOString(),
        locationText: 'Hartford',
        description: id,
        injuries: false,
        ...(!customer && { reporterName: 'A Guest', reporterPhone: '555-0100' }),
      },
    }[kind];
    return { id, kind, lane: lane ?? id, accountId, body, bad, customer };
  }

  async function write(...items) {
    await phone.run((outbox) => outbox.add(...items));
    // An app that is killed while saving keeps all of it or none.
    const kept = items.filter(({ id }) => phone.queued().some((row) => row.id === id));
    expect([0, items.length]).toContain(kept.length);
    written.push(...kept);
  }

  async function flush(twice = false) {
    await phone.run((outbox) => Promise.all([outbox.flush(), twice && outbox.flush()]));
    for (const { id, parked } of phone.queued()) if (parked) everParked.add(id);
  }

  async function addToClaim(kind: string, { claim, isBad }) {
    const accountId = phone.session?.accountId ?? null;
    const own = written.filter((item) => item.kind === 'report' && item.accountId === accountId);
    const lane = own[claim % own.length]?.id;
    const photos = written.filter((item) => item.kind === 'photo' && item.lane === lane);
    if (lane && photos.length < 10) await write(newItem(kind, lane, isBad));
  }

  const handlers = {
    report({ isBad, photos }) {
      const report = newItem('report', null, isBad);
      return write(report, ...photos.map((bad) => newItem('photo', report.id, bad)));
    },
    message: (details) => addToClaim('message', details),
    photo: (details) => addToClaim('photo', details),
    feedback: () => phone.session && write(newItem('feedback', null, false)),
    flush: ({ twice }) => flush(twice),
    mishaps: ({ list }) => phone.mishaps.push(...list),
    signal: ({ online }) => (phone.online = online),
    kill: ({ steps }) => (phone.stepsToLive = steps),
    user: ({ customer }) => become(customers[customer] ?? null),
  };
  for (const details of events) await handlers[details.name](details);

  /** The network is well again, and each user comes back in turn. */
  async function recover() {
    Object.assign(phone, { online: true, mishaps: [], stepsToLive: Infinity });
    await phone.quiet();
    await db.delete(rateLimits);
    for (const customer of customers) {
      become(customer);
      await flush();
    }
  }

  return { phone, written, everParked, recover };
}

/** Each record that the API made of these items: the item's id, its claim's report, and its owner. */
async function recordsOf(items) {
  const ids = items.map(({ id }) => id);
  const inClaim = (table) =>
    db
      .select({ id: table.idempotencyKey, lane: claims.idempotencyKey, owner: claims.customerId })
      .from(table)
      .innerJoin(claims, eq(claims.id, table.claimId))
      .where(inArray(table.idempotencyKey, ids));
  const opinions = await db.select().from(feedback).where(inArray(feedback.comment, ids));
  return [
    ...(await db
      .select({ id: claims.description, lane: claims.idempotencyKey, owner: claims.customerId })
      .from(claims)
      .where(inArray(claims.description, ids))),
    ...(await inClaim(claimMessages)),
    ...(await inClaim(claimPhotos)),
    ...opinions.map(({ comment, userId }) => ({
      id: comment,
      lane: comment,
      owner: customers.find(({ user }) => user.id === userId).user.customerId,
    })),
  ];
}

const byId = (a, b) => a.id.localeCompare(b.id);

test('every item arrives exactly once, in order within its claim, or is visibly parked', async () => {
  const totals = { arrived: 0, parked: 0 };

  await fc.assert(
    fc.asyncProperty(schedule, async (events) => {
      const { phone, written, everParked, recover } = await play(events);
      await recover();

      // Whatever is left is parked, or stands behind a parked report or message of its own claim.
      const left = phone.queued();
      left.forEach(({ parked, lane }, index) => {
        const ahead = left.slice(0, index).filter((row) => row.lane === lane);
        expect(parked || ahead.some((row) => row.parked && row.kind !== 'photo')).toBeTruthy();
      });
      totals.parked += left.filter(({ parked }) => parked).length;

      // The user then corrects reports and messages, and retries or discards photos.
      const discarded = new Set<string>();
      while (phone.queued().length > 0) {
        const { outbox } = phone.app;
        const parked = outbox.contents.getState().items.filter((item) => item.parked);
        expect(parked).not.toEqual([]);
        for (const item of parked) {
          const { id, kind, body } = item;
          const { bad } = written.find((each) => each.id === id);
          expect(bad || (kind === 'photo' && item.failures === 4)).toBe(true);
          if (kind === 'message') await outbox.revise(id, { body: id });
          else if (kind === 'report')
            await outbox.revise(id, { ...body, lossAt: new Date().toISOString() });
          else if (bad) await outbox.discard(item).then(() => discarded.add(id));
          else await outbox.retry(id);
        }
        await recover();
      }

      const sent = written.filter(({ id }) => !discarded.has(id));
      const expected = sent.map(({ id, lane, customer }) => ({
        id,
        lane,
        owner: customer?.user.customerId ?? null,
      }));
      expect((await recordsOf(written)).sort(byId)).toEqual(expected.sort(byId));
      totals.arrived += sent.length;

      // Only a parked photo gives up its place in line.
      const inLine = sent.filter(({ id, kind }) => !(kind === 'photo' && everParked.has(id)));
      for (const lane of new Set(inLine.map((item) => item.lane))) {
        const order = inLine.filter((item) => item.lane === lane).map(({ id }) => id);
        expect([...phone.arrivals].filter((id) => order.includes(id))).toEqual(order);
      }
    }),
    { numRuns: isFullSize ? 1000 : 25 },
  );

  expect(totals.arrived).toBeGreaterThan(100);
  expect(totals.parked).toBeGreaterThan(10);
});
