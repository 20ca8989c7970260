import { addDays, dateIn } from '@insurance/domain/dates';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { claims } from '../../db/schema/claims';
import { startApi } from '../../testing';
import { searchWords } from './search';
import { guestClaim } from './testing/claims';

const api = await startApi();
const [handler, admin] = [await api.handler(), await api.admin()];
const { number: policyNumber } = await api.addPolicy({
  number: 'PA-0041207',
  holderName: 'José Peña',
});

async function queue(query: string, caller = handler) {
  const found: string[] = [];
  for (let cursor = ''; ;) {
    const { body } = await caller.get(`/staff/claims?limit=2&${query}${cursor}`);
    found.push(...body.items.map((claim) => claim.id));
    if (!body.nextCursor) return found;
    cursor = `&cursor=${body.nextCursor}`;
  }
}

test('the queue has injuries, unmatched reports and unanswered messages first', async () => {
  const add = (changes) =>
    guestClaim(api, { policyNumber, locationText: 'Queueville', ...changes });
  const [plain, unanswered] = [await add({}), await add({})];
  const [unmatched, injured] = [await add({ policyNumber: 'X' }), await add({ injuries: true })];
  const idsOf = (...added) => added.map(({ claim }) => claim.id);
  const view = (name, caller?) => queue(`q=queueville&view=${name}`, caller);
  const write = async () =>
    (await unanswered.guest.post(`${unanswered.path}/messages`, { body: 'Hi' })).body.id;

  const [first, second] = [await write(), await write()];
  expect(await view('open')).toEqual(idsOf(injured, unmatched, unanswered, plain));
  await handler.post(`/staff${unanswered.path}/answered`, { upTo: first });
  expect(await view('open')).toEqual(idsOf(injured, unmatched, unanswered, plain));
  await handler.post(`/staff${unanswered.path}/answered`, { upTo: second });
  const withdrawn = { status: 'closed', outcome: 'withdrawn', note: 'As you asked' };
  await handler.post(`/staff${unanswered.path}/events`, withdrawn);
  expect(await view('open')).toEqual(idsOf(injured, unmatched, plain));
  await write();
  expect(await view('open')).toEqual(idsOf(injured, unmatched, unanswered, plain));

  await admin.put(`/staff${plain.path}/handler`, { handlerId: handler.user.id });
  expect(await view('mine')).toEqual(idsOf(plain));
  expect(await view('mine', admin)).toEqual([]);
  expect(await view('new')).toEqual(idsOf(injured, unmatched));
  expect((await view('all')).toSorted()).toEqual(
    idsOf(plain, unanswered, unmatched, injured).toSorted(),
  );
});

test('search takes numbers and names as people type them, and any text as text', async () => {
  const scene = { otherParties: [{ plate: '7ABC-123' }] };
  const reporter = { reporterName: "Siobhán O'Brien-王", reporterPhone: '+1 (959) 555-0177' };
  const { claim } = await guestClaim(api, { policyNumber: 'pa 0041207', scene, ...reporter });
  const search = (q) => queue(`view=all&q=${encodeURIComponent(q)}`);

  const numbers = [
    claim.number,
    claim.number.replace(/\D/g, ''),
    'PA-0041207',
    'pa0041',
    '0041207',
  ];
  const others = [
    '9595550177',
    '959-555-0177',
    '555 0177',
    '7abc123',
    'siobhan',
    "o'brien",
    '王',
    'PEÑA jos',
  ];
  for (const q of [...numbers, ...others]) expect(await search(q), q).toContain(claim.id);
  for (const q of ['siobhan smith', "') | a:* --"]) {
    expect(await search(q), q).not.toContain(claim.id);
  }

  const anyText = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 30 })
    .filter((text) => text.trim() !== '' && !text.includes('\0'));
  await fc.assert(
    fc.asyncProperty(anyText, async (text) => {
      await guestClaim(api, { locationText: text });
      const { status } = await handler.get(`/staff/claims?q=${encodeURIComponent(text)}`);
      expect(status).toBe(200);
    }),
    { numRuns: 15 },
  );
});

test('a search finds the same claims whether its words are rare or on every claim', async () => {
  const { claim } = await guestClaim(api);
  const [row] = await api.db.select().from(claims).where(eq(claims.id, claim.id));
  const copies = Array.from({ length: 1000 }, (_, n) => ({
    ...row,
    id: undefined,
    number: `ZQ-${7000 + n}`,
    status: 'closed',
    createdAt: new Date(n),
    searchWords: searchWords({ numbers: [`ZQ-${7000 + n}`], names: ['Hailford'] }),
  }));
  await api.db.insert(claims).values(copies);
  const numbersFor = async (q: string) =>
    (await handler.get(`/staff/claims?view=all&limit=2&q=${q}`)).body.items.map(
      ({ number }) => number,
    );

  for (const q of ['z', 'ZQ-7', 'hail zq']) {
    expect(await numbersFor(q), q).toEqual(['ZQ-7999', 'ZQ-7998']);
  }
  expect(await numbersFor('ZQ-704')).toEqual(['ZQ-7049', 'ZQ-7048']);
  expect(await numbersFor('h z 7041')).toEqual(['ZQ-7041']);
});

test('a claim moves one step at a time, and each step is audited and in the feed', async () => {
  const { claim, guest, path } = await guestClaim(api, { policyNumber: 'pa0041207' });
  const move = async (update, options?) =>
    (await handler.post(`/staff${path}/events`, update, options)).body;
  const expectedOn = addDays(dateIn(), 5);

  expect((await move({ status: 'inspecting' })).code).toBe('claim_status_order');
  expect((await move({ status: 'closed' })).code).toBe('claim_status_order');
  expect((await guest.post(`/staff${path}/events`, { status: 'assigned' })).status).toBe(403);
  expect(await move({ status: 'assigned' })).toMatchObject({
    handlerName: 'Test Handler',
    handlerPhone: '800-555-0111',
  });

  const inspecting = { status: 'inspecting', nextStep: 'An estimate', expectedOn };
  expect((await move({ ...inspecting, expectedOn: '2020-01-01' })).code).toBe('expected_date_past');
  await Promise.all([move(inspecting, { key: 'once' }), move(inspecting, { key: 'once' })]);
  expect(await move({ status: 'inspecting', note: 'Parts are late' })).toMatchObject(inspecting);
  expect((await move({ status: 'assigned' })).code).toBe('claim_status_order');

  expect((await move({ status: 'settled' })).errors[0].field).toBe('amountPaid');
  expect((await move({ status: 'settled', amountPaid: '-5.00' })).errors[0].field).toBe(
    'amountPaid',
  );
  await move({ status: 'settled', amountPaid: '1659.84' });
  expect((await move({ status: 'closed', outcome: 'denied', note: 'No' })).code).toBe(
    'claim_status_order',
  );
  await move({ status: 'closed' });
  expect((await move({ status: 'closed', note: 'More' })).code).toBe('claim_closed');

  const { body: seen } = await guest.get(path);
  expect(seen).toMatchObject({
    outcome: 'paid',
    amountPaid: '1659.84',
    nextStep: null,
    expectedOn: null,
  });
  const statuses = ['reported', 'assigned', 'inspecting', 'inspecting', 'settled', 'closed'];
  expect(seen.events.map((event) => event.status)).toEqual(statuses);

  const { body: trail } = await admin.get(`/staff/audit?subjectId=${claim.id}`);
  expect(trail.items.map((entry) => entry.detail.status).toSorted()).toEqual(
    statuses.slice(1).toSorted(),
  );
  const { body: feed } = await api.integration.get('/feed');
  const published = feed.items.map((event) => event.data).filter(({ id }) => id === claim.id);
  expect(published.map((data) => data.status)).toEqual(statuses);
  expect(published.at(-1)).toMatchObject({ policyNumber, matched: true, amountPaid: '1659.84' });
  expect(published[0]).not.toHaveProperty('device');
});

test('closing early needs a reason, and two handlers cannot both end a claim', async () => {
  const { guest, path } = await guestClaim(api);
  const close = (staff, outcome, note?) =>
    staff.post(`/staff${path}/events`, { status: 'closed', outcome, note });
  expect((await close(handler, 'denied')).body.errors[0].field).toBe('note');

  const replies = await Promise.all([
    close(handler, 'denied', 'denied'),
    close(admin, 'duplicate', 'duplicate'),
  ]);
  expect(replies.map((reply) => reply.status).toSorted()).toEqual([201, 409]);
  const { body: seen } = await guest.get(path);
  expect(seen.events.map((event) => event.note)).toEqual(['', seen.outcome]);
});

test("the insurer's own software can handle a claim with no console", async () => {
  const { guest, path } = await guestClaim(api);
  const post = (what, body) => api.integration.post(`/staff${path}/${what}`, body);
  expect((await post('events', { status: 'assigned' })).body.errors[0].field).toBe('handlerName');

  await post('events', { status: 'assigned', handlerName: 'Their Own', handlerPhone: '555-0100' });
  await post('messages', { body: 'Hello' });
  await post('events', { status: 'inspecting' });
  await post('events', { status: 'settled', amountPaid: '0.00' });
  expect((await guest.get(path)).body).toMatchObject({
    handlerPhone: '555-0100',
    outcome: 'no_payment',
    messages: [{ authorName: 'Their Own', fromHandler: true }],
  });
});
