import { useState } from 'react';
import type { ScreenProps } from '../../services/navigation';
import { useOutbox } from '../../services/outbox';
import { useAccountId } from '../../services/session';
import { QueryView, Screen } from '../../ui';
import { savedDraft } from './draft';
import { Wizard } from './Wizard';

export function ReportClaimScreen({ route }: ScreenProps<'ReportClaim'>) {
  const accountId = useAccountId();
  const reportId = route.params?.reportId;
  const own = useOutbox(accountId);
  const guest = useOutbox(null);
  const [attempt, setAttempt] = useState(0);
  const refused = [...own.items, ...guest.items]
    .filter((item) => item.kind === 'report')
    .find(({ id, parked }) => id === reportId && parked);

  // Only the outbox knows whether a saved draft has been sent already. A second tab cannot ask it.
  const resumesDraft = savedDraft(accountId).get() !== null && !own.reading.hasFailed;
  if ((reportId || resumesDraft) && !own.reading.data) {
    return (
      <Screen>
        <QueryView query={own.reading} />
      </Screen>
    );
  }
  // A report is corrected as whoever queued it.
  return (
    <Wizard
      key={attempt}
      accountId={refused ? refused.accountId : accountId}
      refused={refused}
      onStartOver={() => setAttempt(attempt + 1)}
    />
  );
}
