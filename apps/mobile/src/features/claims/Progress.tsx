import { claimStatuses } from '@insurance/domain/claim';
import { useFormat } from '../../services/i18n';
import { Card, Section, Timeline, type TimelineStop } from '../../ui';
import type { ClaimDetail } from './queries';
import { useT } from './strings';

export function Progress({ claim }: { claim: ClaimDetail }) {
  const t = useT();
  const format = useFormat();
  const { status, events } = claim;

  const behind = events.map((event, index): TimelineStop => ({
    title: t(`statuses.${event.status}`),
    state: index === events.length - 1 && status !== 'closed' ? 'current' : 'done',
    detail: format.instant(event.at),
    // The reason for closing stands with the outcome.
    note: event.status === 'closed' ? undefined : event.note,
  }));
  const ahead = claimStatuses
    .slice(claimStatuses.indexOf(status) + 1)
    .map((coming): TimelineStop => ({ title: t(`statuses.${coming}`), state: 'ahead' }));

  return (
    <Section title={t('progress')}>
      <Card>
        <Timeline stops={[...behind, ...ahead]} />
      </Card>
    </Section>
  );
}
