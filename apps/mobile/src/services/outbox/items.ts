import type { paths, ProblemDocument, Schemas } from '@insurance/api-client';

type BodyOf<Path extends '/claims' | '/claims/{id}/messages' | '/feedback'> =
  paths[Path]['post']['requestBody']['content']['application/json'];

export type ReportBody = BodyOf<'/claims'>;

/** What can wait in the outbox. A photo's bytes are in a file named by the item's id. */
export type Content =
  | { kind: 'report'; body: ReportBody }
  | { kind: 'message'; body: BodyOf<'/claims/{id}/messages'> }
  | { kind: 'photo'; body: null }
  | { kind: 'feedback'; body: BodyOf<'/feedback'> };

export type NewItem = Content & {
  /** Also its idempotency key. */
  id: string;
  /** Who queued it. Null for a guest. */
  accountId: string | null;
  /**
   * Items of one lane are sent in order. A claim's lane is the id of its report if that was made
   * on this device, and otherwise the claim's own id.
   */
  lane: string;
};

export type Item = NewItem & {
  queuedAt: string;
  failures: number;
  /** It waits for the user to retry, edit or discard it. */
  parked: boolean;
  /** Why, unless it is a photo that only ran out of tries. */
  refusal: ProblemDocument | null;
};

export type ItemOf<Kind extends Item['kind']> = Extract<Item, { kind: Kind }>;

/** A report that has arrived, and the claim that it became. */
export interface FiledReport {
  reportId: string;
  accountId: string | null;
  /** What lets a guest follow the claim, until it joins an account. */
  token: string | null;
  /** As last seen. */
  claim: Schemas['ClaimDetail'];
}

export interface Contents {
  /** Oldest first. */
  items: Item[];
  filed: FiledReport[];
}
