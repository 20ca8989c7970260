import type { ClaimStatus } from '@insurance/domain/claim';
import { dateIn } from '@insurance/domain/dates';
import {
  Ambulance,
  Archive,
  CalendarClock,
  CircleCheck,
  CircleDot,
  MessageSquare,
  Search,
  Unlink,
  UserRound,
  type LucideIcon,
} from 'lucide-react';
import { deployment, type Schemas } from '../../services';
import { showName, Status, type Tone } from '../../ui';

type Claim = Schemas['QueuedClaim'];

const looks: Record<ClaimStatus, { tone: Tone; icon: LucideIcon }> = {
  reported: { tone: 'info', icon: CircleDot },
  assigned: { tone: 'muted', icon: UserRound },
  inspecting: { tone: 'muted', icon: Search },
  settled: { tone: 'success', icon: CircleCheck },
  closed: { tone: 'muted', icon: Archive },
};

export function ClaimStatusMark({ status, outcome }: Pick<Claim, 'status' | 'outcome'>) {
  const ending = status === 'closed' && outcome ? `, ${showName(outcome).toLowerCase()}` : '';
  return <Status {...looks[status]}>{showName(status) + ending}</Status>;
}

/** Why a claim needs someone now. */
export function Flags({ claim }: { claim: Claim }) {
  const isOverdue =
    claim.expectedOn !== null && claim.expectedOn < dateIn(deployment.insurer.timeZone);
  return (
    <>
      {claim.injuries && (
        <Status tone="danger" icon={Ambulance}>
          Injuries
        </Status>
      )}
      {!claim.matched && (
        <Status tone="warning" icon={Unlink}>
          Unmatched
        </Status>
      )}
      {claim.awaitingReply && (
        <Status tone="info" icon={MessageSquare}>
          Unanswered
        </Status>
      )}
      {isOverdue && (
        <Status tone="warning" icon={CalendarClock}>
          Overdue
        </Status>
      )}
    </>
  );
}

export function describeReporter({ inAccount, reporterRole }: Claim) {
  if (inAccount) return 'Policyholder';
  return reporterRole === 'insured' ? 'Guest, as the insured' : 'Guest, other party';
}
