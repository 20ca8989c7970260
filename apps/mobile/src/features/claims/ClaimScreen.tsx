import type { ScreenProps } from '../../services/navigation';
import { useOutbox } from '../../services/outbox';
import { useAccountId } from '../../services/session';
import { QueryView, Screen } from '../../ui';
import { SignInPanel } from '../sign-in';
import { FollowedClaim } from './FollowedClaim';
import { itemsOf, type Lane } from './lane';
import { MovedClaim } from './MovedClaim';
import { following } from './queries';
import { WaitingReport } from './WaitingReport';

/** What the outbox of one account, or of the guest, holds of a claim. */
function useOnDevice(accountId: string | null, id: string) {
  const { items, filed: reports, reading } = useOutbox(accountId);
  const filed = reports.find(({ reportId, claim }) => reportId === id || claim.id === id);
  const unsent = itemsOf(items, id, filed);
  const report = filed ? undefined : unsent.find((item) => item.kind === 'report');
  const lane: Lane = { id: filed?.reportId ?? id, accountId, unsent };
  return { lane, filed, report, reading };
}

/** `claimId` is a claim's id, or that of the report from which it comes. */
export function ClaimScreen({ route }: ScreenProps<'Claim'>) {
  const { claimId } = route.params;
  const accountId = useAccountId();
  const guest = useOnDevice(null, claimId);
  const own = useOnDevice(accountId, guest.filed?.claim.id ?? claimId);
  // A guest's claim is read as the guest's, even after a sign-in, until it has joined the account.
  const isGuests = !accountId || guest.report || guest.filed?.token;
  const { lane, filed, report, reading } = isGuests ? guest : own;

  // A second browser tab cannot read the outbox, and an account's claim does without it.
  if (!reading.data && !(accountId && reading.hasFailed)) {
    return (
      <Screen>
        <QueryView query={reading} />
      </Screen>
    );
  }
  if (report) return <WaitingReport report={report} lane={lane} />;
  if (filed && !filed.accountId && !filed.token) return <MovedClaim filed={filed} lane={lane} />;
  if (filed) return <FollowedClaim key={lane.id} followed={following(filed)} lane={lane} />;
  if (!accountId) return <SignInPanel />;
  return (
    <FollowedClaim
      key={lane.id}
      followed={{ claimId: lane.id, caller: { accountId } }}
      lane={lane}
    />
  );
}
