import type { ClaimStatus } from '@insurance/domain/claim';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useAppNavigation } from '../../services/navigation';
import { Badge, Inline, List, Row, type Tone } from '../../ui';
import { useDayOf, useLossName } from './naming';
import { useT } from './strings';
import type { Listed } from './use-claim-list';

const TONES: Record<ClaimStatus, Tone> = {
  reported: 'info',
  assigned: 'info',
  inspecting: 'info',
  settled: 'success',
  closed: 'neutral',
};

function Standing({ claim, report, moved }: Listed) {
  const t = useT();
  if (moved) return <Badge label={t('moved.badge')} />;
  if (report?.parked) return <Badge tone="danger" label={t('notSent')} />;
  if (report) return <Badge tone="warning" icon={Clock} label={t('pending')} />;
  return (
    <>
      <Badge tone={TONES[claim.status]} label={t(`statuses.${claim.status}`)} />
      {claim.unreadCount > 0 && (
        <Badge
          tone="success"
          icon={MessageSquare}
          label={t('unread', { count: claim.unreadCount })}
        />
      )}
    </>
  );
}

function ClaimRow(listed: Listed) {
  const t = useT();
  const navigation = useAppNavigation();
  const lossName = useLossName();
  const dayOf = useDayOf();
  const { id, claim, report, unsent, asGuest } = listed;
  const { lossType, lossAt, policyNumber } = claim ?? report.body;
  const parked = unsent.filter((item) => item.parked).length;
  const pending = claim ? unsent.length - parked : 0;

  return (
    <Row
      title={lossName(lossType)}
      detail={`${claim?.number ?? policyNumber} · ${dayOf(lossAt)}`}
      onPress={() => navigation.navigate('Claim', { claimId: id })}
    >
      <Inline wrap gap="xs">
        <Standing {...listed} />
        {pending > 0 && (
          <Badge tone="warning" icon={Clock} label={t('unsent', { count: pending })} />
        )}
        {parked > 0 && <Badge tone="danger" label={t('parked', { count: parked })} />}
        {asGuest && <Badge label={t('asGuest')} />}
      </Inline>
    </Row>
  );
}

export function ClaimRows({ listed }: { listed: Listed[] }) {
  return (
    <List>
      {listed.map((entry) => (
        <ClaimRow key={entry.id} {...entry} />
      ))}
    </List>
  );
}
