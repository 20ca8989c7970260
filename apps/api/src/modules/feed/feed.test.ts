import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { ledgerEntries } from '../../db/schema/ledger';
import { startApi, travel } from '../../testing';
import { appendEntry } from '../ledger';
import { publish } from './publish';

const api = await startApi();
const policy = await api.addPolicy();

/** A payment whose transaction stays open for some turns of the event loop. */
function pay(turns = 0) {
  const sourceId = randomUUID();
  return api.db.transaction(async (transaction) => {
    await appendEntry(transaction, {
      policyId: policy.id,
      kind: 'payment',
      sourceId,
      amount: -1,
      minimum: -1,
    });
    await publish(transaction, 'payment.authorised', { id: sourceId });
    for (let turn = 0; turn < turns; turn++) await setImmediate();
  });
}

const reader = {
  cursor: '0',
  seen: [],
  cutOffs: [],
  async read(limit = 7) {
    const { body } = await api.integration.get(`/feed?cursor=${this.cursor}&limit=${limit}`);
    this.cursor = body.nextCursor;
    this.seen.push(...body.items.map((event) => event.data.id));
    if (body.asOf) this.cutOffs.push({ asOf: new Date(body.asOf), seen: [...this.seen] });
    return body;
  },
  async expectEveryCutOffExact() {
    while (!(await this.read()).asOf);
    const entries = await api.db.select().from(ledgerEntries);
    expect(this.seen.toSorted()).toEqual(entries.map((entry) => entry.sourceId).toSorted());
    for (const { asOf, seen } of this.cutOffs) {
      const before = entries.filter((entry) => entry.at < asOf).map((entry) => entry.sourceId);
      expect(seen.toSorted()).toEqual(before.toSorted());
    }
  },
};

test('skips nothing when transactions commit out of order, and asOf matches what was read', async () => {
  let isWriting = true;
  const writers = Array.from({ length: 5 }, async (_, writer) => {
    for (let round = 0; round < 12; round++) await pay(((writer * 7 + round * 13) % 10) * 300);
  });
  const written = Promise.all(writers).finally(() => (isWriting = false));
  while (isWriting) await reader.read();
  await written;

  await reader.expectEveryCutOffExact();
  expect(reader.seen).toHaveLength(60);
});

test("asOf stays exact when one process's clock is behind another's", async () => {
  travel({ seconds: 30 });
  await pay();
  vi.useRealTimers();
  await reader.read();
  await pay();
  await reader.expectEveryCutOffExact();
});

test('gives no asOf while pages wait, and the same page for the same cursor', async () => {
  const first = await api.integration.get('/feed?limit=2');
  expect(first.body).toMatchObject({ nextCursor: '2', asOf: null });
  expect((await api.integration.get('/feed?limit=2')).body).toEqual(first.body);
});

test('refuses a cursor past the end', async () => {
  expect((await api.integration.get('/feed?cursor=99999')).body.code).toBe('feed_cursor_ahead');
});
