import type { ScreenProps } from '../../services/navigation';
import { useOutbox } from '../../services/outbox';
import { useAccountId } from '../../services/session';
import { QueryView, Screen } from '../../ui';
import { SignInPanel } from '../sign-in';
import { FollowedClaim } from './FollowedClaim';
import { itemsOf } from './lane';
import { MovedClaim } from './MovedClaim';
import { following } from './queries';
import { WaitingReport } from './WaitingReport';

function useOnDevice(accountId: string | null, id: string) {
  const { items, filed: reports, reading } = useOutbox(accountId);
  const filed = reports.find(({ reportId, claim }) => reportId === id || claim.id === id);
  const lane = filed?.reportId ?? id;
  const unsent = itemsOf(items, id, filed);
  const report = filed ? undefined : unsent.find((item) => item.kind === 'report');
  return { lane: { accountId, lane, unsent }, filed, report, reading };
}

/** `claimId` is a claim's id, or that of the report from which it comes. */
export function ClaimScreen({ route }: ScreenProps<'Claim'>) {
  const { claimId } = route.params;
  const accountId = useAccountId();
  const guest = useOnDevice(null, claimId);
  const own = useOnDevice(accountId, guest.filed?.claim.id ?? claimId);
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
  if (filed) return <FollowedClaim key={lane.lane} followed={following(filed)} lane={lane} />;
  if (!accountId) return <SignInPanel />;
  return (
    <FollowedClaim
      key={lane.lane}
      followed={{ claimId: lane.lane, caller: { accountId } }}
      lane={lane}
    />
  );
}
