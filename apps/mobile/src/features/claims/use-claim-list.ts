import { useQueries } from '@tanstack/react-query';
import { callerOf } from '../../services/api';
import { useOutbox, type Item, type ItemOf } from '../../services/outbox';
import { useAccount } from '../../services/session';
import { itemsOf } from './lane';
import { claimQuery, following, useAccountClaims, type Claim, type Followed } from './queries';

/** A line of the list: a claim, or a report that has not arrived yet. */
export type Listed = {
  id: string;
  unsent: Item[];
  /** A guest's, in the list of someone who is signed in. */
  asGuest?: boolean;
  /** A guest's, which has joined an account. */
  moved?: boolean;
} & ({ claim: Claim; report?: never } | { report: ItemOf<'report'>; claim?: never });

export const isOpen = ({ claim }: { claim?: Claim }) => claim?.status !== 'closed';

function listOf({ items, filed }: ReturnType<typeof useOutbox>, claims: Claim[]): Listed[] {
  const waitingFor = (id: string) =>
    itemsOf(items, id, reportOf(id)).filter((item) => item.kind !== 'report');
  const reportOf = (claimId: string) => filed.find(({ claim }) => claim.id === claimId);
  // The API lists a report whose reply was lost, while the outbox still holds it.
  const hasArrived = (id: string) => claims.some((claim) => claim.idempotencyKey === id);

  const reports = items
    .filter((item) => item.kind === 'report')
    .filter(({ id }) => !hasArrived(id));
  return [
    ...reports
      .reverse()
      .map((report) => ({ id: report.id, report, unsent: waitingFor(report.id) })),
    ...claims.map((claim) => {
      const report = reportOf(claim.id);
      const moved = report?.accountId === null && report.token === null;
      return { id: claim.id, claim, moved, unsent: waitingFor(claim.id) };
    }),
  ];
}

const newestFirst = (a: Claim, b: Claim) => b.createdAt.localeCompare(a.createdAt);

/** Fetches claims in full before they are opened, since by then there may be no signal. */
function useKeptOnDevice(claims: Followed[]) {
  useQueries({ queries: claims.map((each) => ({ ...claimQuery(each), notifyOnChangeProps: [] })) });
}

/** The account's claims, or the guest's, with whatever the outbox holds for them. */
export function useClaimList({ asGuest = false } = {}) {
  const account = useAccount();
  const accountId = account && !asGuest ? account.id : null;
  const own = useOutbox(accountId);
  const guest = useOutbox(null);
  const query = useAccountClaims(accountId !== null);
  const known = (accountId && query.data) || [];
  useKeptOnDevice([
    ...guest.filed.filter((filed) => filed.token && isOpen(filed)).map(following),
    ...known
      .filter((claim) => isOpen({ claim }))
      .map(({ id: claimId }) => {
        const filed = own.filed.find(({ claim }) => claim.id === claimId);
        return { claimId, caller: callerOf(accountId), filed };
      }),
  ]);

  const guests = listOf(guest, guest.filed.map(({ claim }) => claim).sort(newestFirst));
  if (!accountId) return { listed: guests, loading: guest.reading, more: null };

  const isKnown = (id: string) => known.some((claim) => claim.id === id);
  const justFiled = own.filed.map(({ claim }) => claim).filter(({ id }) => !isKnown(id));
  // The other driver's report never shows to the policyholder.
  const asInsured = guests
    .filter(({ claim, report }) => (claim ?? report.body).reporterRole === 'insured')
    .filter(({ id, moved }) => !moved && !isKnown(id))
    .map((entry) => ({ ...entry, asGuest: true }));

  return {
    listed: [...listOf(own, [...justFiled, ...known].sort(newestFirst)), ...asInsured],
    loading: query,
    more: query.hasNextPage ? query : null,
  };
}
