export interface Push {
  token: string;
  /** Shows on a locked screen, so it holds nothing personal. */
  title: string;
  data: Record<string, string>;
}

/** What became of one push. One that is still `accepted` has a receipt to ask for later. */
export type Delivery =
  | { fate: 'accepted'; receiptId: string }
  | { fate: 'delivered' | 'unregistered' | 'try_again' }
  | { fate: 'refused'; reason: string };

export interface Pusher {
  /** One delivery for each push, in their order. Throws if all should be tried again later. */
  send(pushes: Push[]): Promise<Delivery[]>;
  /** One delivery for each receipt, in their order. Throws if the service cannot be asked. */
  readReceipts(receiptIds: string[]): Promise<Delivery[]>;
}
