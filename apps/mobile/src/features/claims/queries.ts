import { problemOf, unwrap, type Schemas } from '@insurance/api-client';
import { queryOptions, useInfiniteQuery, type QueryClient } from '@tanstack/react-query';
import { api, apiAs, callerOf, inPages, type Caller } from '../../services/api';
import { outbox, type FiledReport } from '../../services/outbox';

export type Claim = Schemas['Claim'];
export type ClaimDetail = Schemas['ClaimDetail'] & { etag?: string };

/** A claim that has arrived, and whom it is read as. */
export interface Followed {
  claimId: string;
  caller: Caller;
  /** Where it was reported on this device. */
  filed?: FiledReport;
}

export const claimKey = (claimId: string) => ['claims', 'one', claimId];
const LIST = ['claims', 'list'];
export const JOINABLE = [...LIST, 'joinable'];

export const refreshLists = (client: QueryClient) => client.invalidateQueries({ queryKey: LIST });

export function following(filed: FiledReport): Followed {
  const { accountId, token, claim } = filed;
  return { claimId: claim.id, caller: callerOf(accountId, token), filed };
}

async function fetchClaim(
  { claimId, caller }: Followed,
  known?: ClaimDetail,
): Promise<ClaimDetail> {
  const call = apiAs(caller).GET('/claims/{id}', {
    params: { path: { id: claimId } },
    headers: { 'If-None-Match': known?.etag },
  });
  const { response } = await call;
  if (known && response.status === 304) return known;
  return { ...(await unwrap(call)), etag: response.headers.get('ETag') ?? undefined };
}

/** A guest has no saved cache, so a claim's latest state is kept beside its token. */
export const claimQuery = (followed: Followed) => {
  const { claimId, caller, filed } = followed;
  return queryOptions({
    queryKey: claimKey(claimId),
    async queryFn({ client, queryKey }) {
      const known = client.getQueryData<ClaimDetail>(queryKey);
      try {
        const claim = await fetchClaim(followed, known);
        if (claim !== known && filed) await outbox.refile({ ...filed, claim });
        if (claim !== known && known) void refreshLists(client);
        return claim;
      } catch (error) {
        // A guest's token ends only when the claim joins an account.
        const hasTokenEnded = problemOf(error)?.status === 401;
        if (filed?.token && hasTokenEnded) await outbox.refile({ ...filed, token: null });
        throw error;
      }
    },
    initialData: (): ClaimDetail | undefined => filed?.claim,
    initialDataUpdatedAt: 0,
    meta: { persist: 'accountId' in caller && !filed },
  });
};

export const useAccountClaims = (enabled: boolean) =>
  useInfiniteQuery({
    queryKey: LIST,
    ...inPages((cursor) => unwrap(api.GET('/claims', { params: { query: { cursor } } }))),
    meta: { persist: true },
    enabled,
  });
