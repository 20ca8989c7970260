import type { FiledReport, Item } from '../../services/outbox';

/** Where in the outbox one claim's items wait, and as whom. */
export interface Lane {
  id: string;
  accountId: string | null;
  unsent: Item[];
}

/** Leaves out those that the claim already shows, whose reply was lost or is on its way. */
export function notAmong<Unsent extends Item>(
  arrived: { idempotencyKey: string | null }[],
  items: Unsent[],
) {
  return items.filter(({ id }) => !arrived.some(({ idempotencyKey }) => idempotencyKey === id));
}

/** An account can write to a claim under its own id while the reply to its report is still lost. */
export function itemsOf(items: Item[], id: string, filed?: FiledReport): Item[] {
  const lanes = filed ? [filed.reportId, filed.claim.id] : [id];
  return items.filter(({ lane }) => lanes.includes(lane));
}
