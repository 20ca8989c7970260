/**
 * What the user has written and the insurer does not have yet. An item leaves the disk only once
 * the API has answered for it, and its id makes any repeat harmless.
 */
import { createStore } from 'zustand/vanilla';
import type { Query } from '../storage';
import { deliver, standingAfter, type Connection, type Delivered } from './delivery';
import type { Content, Contents, FiledReport, Item, NewItem } from './items';
import { outboxTables } from './tables';

interface Device extends Connection {
  query: Query;
  removePhoto(id: string): Promise<void>;
}

type DeliveryListener = (delivered: Delivered, item: Item) => void;

export function createOutbox(device: Device) {
  const tables = outboxTables(device.query);
  /** A copy of the tables for screens to read. Null until they have been read. */
  const contents = createStore<Contents | null>(() => null);
  const listeners = new Set<DeliveryListener>();
  const sending = new Map<string, Promise<void>>();

  const load = async () => contents.setState(await tables.read(), true);
  const itemsIn = (lane: string) =>
    contents.getState()?.items.filter((item) => item.lane === lane) ?? [];
  const filedAs = (lane: string) =>
    contents.getState()?.filed.find(({ reportId }) => reportId === lane);

  /** A parked photo steps aside. Any other parked item holds up those behind it. */
  function nextIn(lane: string): Item | undefined {
    const first = itemsIn(lane).find((item) => !(item.parked && item.kind === 'photo'));
    return first?.parked ? undefined : first;
  }

  async function remove(item: Item) {
    await tables.remove(item.id);
    if (item.kind === 'photo') await device.removePhoto(item.id);
  }

  /** False if the lane has to wait. */
  async function send(item: Item): Promise<boolean> {
    let delivered: Delivered;
    try {
      delivered = await deliver(device, item, filedAs(item.lane));
    } catch (error) {
      const standing = await standingAfter(device, item, error);
      if (!standing) return false;
      await tables.setStanding(item.id, standing);
      await load();
      return standing.parked;
    }

    if (delivered.kind === 'report') {
      const { claim, token } = delivered;
      await tables.file({ reportId: item.id, accountId: item.accountId, token, claim });
    }
    for (const listener of listeners) listener(delivered, item);
    await remove(item);
    await load();
    return true;
  }

  async function sendLane(lane: string) {
    let item = nextIn(lane);
    while (item && (await send(item))) item = nextIn(lane);
  }

  /** Sends what it can. Lanes run side by side, so that one that is stuck holds up no other. */
  async function flush(): Promise<void> {
    await load();
    for (const { lane } of contents.getState()?.items ?? []) {
      if (sending.has(lane)) continue;
      sending.set(
        lane,
        sendLane(lane).finally(() => sending.delete(lane)),
      );
    }
    await Promise.allSettled(sending.values());
  }

  async function retry(id: string) {
    await tables.setStanding(id, { failures: 0, parked: false, refusal: null });
    await load();
  }

  return {
    contents,
    load,
    flush,
    retry,

    /** Whether a report is waiting here, or has already arrived. */
    knows(reportId: string): boolean {
      return itemsIn(reportId).length > 0 || filedAs(reportId) !== undefined;
    },

    /** Resolves once the items are on disk. */
    async add(...items: NewItem[]) {
      if (items.length > 0) await tables.insert(items);
      await load();
    },

    /** Corrects a refused item in its place. A refusal leaves its key unused. */
    async revise(id: string, body: Content['body']) {
      await tables.setBody(id, body);
      await retry(id);
    },

    /** A report takes along whatever waited for it. */
    async discard(item: Item) {
      // Last first, so that nothing is ever left without its report.
      const items = item.kind === 'report' ? itemsIn(item.lane).reverse() : [item];
      for (const each of items) await remove(each);
      await load();
    },

    async refile(report: FiledReport) {
      await tables.refile(report);
      await load();
    },

    async unfile(reportId: string) {
      await tables.unfile(reportId);
      await load();
    },

    async forget(accountId: string) {
      const { items, filed } = await tables.read();
      for (const item of items) if (item.accountId === accountId) await remove(item);
      for (const report of filed) {
        if (report.accountId === accountId) await tables.unfile(report.reportId);
      }
      await load();
    },

    onDelivered(listener: DeliveryListener) {
      listeners.add(listener);
    },
  };
}
