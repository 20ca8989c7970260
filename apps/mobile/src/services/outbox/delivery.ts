/** One attempt at sending one item, and what its failure means. */
import { problemOf, unwrap, type ApiClient, type Schemas } from '@insurance/api-client';
import type { Caller } from '../api';
import type { FiledReport, Item } from './items';

const PHOTO_RETRIES = 3;
const PHOTO_TIMEOUT_MS = 120_000;

export interface Connection {
  apiAs(caller: Caller, options?: { timeoutMs?: number }): ApiClient;
  readPhoto(id: string): Promise<Blob>;
}

export type Delivered =
  | { kind: 'report'; claim: Schemas['ClaimDetail']; token: string | null }
  | { kind: 'message'; claimId: string; message: Schemas['ClaimMessage'] }
  | { kind: 'photo'; claimId: string; photo: Schemas['ClaimPhoto'] }
  | { kind: 'feedback' };

/** `filed` is the report that began the item's lane, once that has arrived. */
export async function deliver(
  { apiAs, readPhoto }: Connection,
  item: Item,
  filed: FiledReport | undefined,
): Promise<Delivered> {
  // A report goes without a token even when it is a repeat, since that token may have ended.
  const token = item.kind === 'report' ? null : (filed?.token ?? null);
  const caller = item.accountId ? { accountId: item.accountId } : { token };
  const header = { 'Idempotency-Key': item.id };
  const claimId = filed?.claim.id ?? item.lane;
  const params = { header, path: { id: claimId } };

  switch (item.kind) {
    case 'report': {
      const { token, ...claim } = await unwrap(
        apiAs(caller).POST('/claims', { params: { header }, body: item.body }),
      );
      return { kind: 'report', claim, token: token ?? null };
    }
    case 'message': {
      const call = apiAs(caller).POST('/claims/{id}/messages', { params, body: item.body });
      return { kind: 'message', claimId, message: await unwrap(call) };
    }
    case 'photo': {
      const form = new FormData();
      form.append('photo', await readPhoto(item.id), `${item.id}.jpg`);
      const call = apiAs(caller, { timeoutMs: PHOTO_TIMEOUT_MS }).POST('/claims/{id}/photos', {
        params,
        body: { photo: item.id },
        bodySerializer: () => form,
      });
      return { kind: 'photo', claimId, photo: await unwrap(call) };
    }
    case 'feedback':
      await unwrap(apiAs(caller).POST('/feedback', { params: { header }, body: item.body }));
      return { kind: 'feedback' };
  }
}

/** Having no signal is not a photo's fault, but a connection that drops only that photo is. */
async function apiAnswers({ apiAs }: Connection): Promise<boolean> {
  return Boolean(
    await apiAs({ token: null })
      .GET('/health')
      .catch(() => null),
  );
}

/** The item's standing after a failure, or null where it only has to wait. */
export async function standingAfter(connection: Connection, item: Item, error: unknown) {
  const problem = problemOf(error);
  const waitsForSignIn = problem?.status === 401 && item.accountId !== null;
  if (waitsForSignIn || problem?.status === 429) return null;
  if (problem && problem.status < 500) {
    return { failures: item.failures, parked: true, refusal: problem };
  }

  if (item.kind !== 'photo' || !(problem || (await apiAnswers(connection)))) return null;
  const failures = item.failures + 1;
  return { failures, parked: failures > PHOTO_RETRIES, refusal: null };
}
