import Clock from 'lucide-react-native/icons/clock';
import { useInsurer } from '../../services/deployment';
import { useAppNavigation } from '../../services/navigation';
import { useOnline } from '../../services/online';
import { useRefusalOf, type ItemOf } from '../../services/outbox';
import { Button, CallButton, Notice, Outcome, Screen, Section } from '../../ui';
import type { Lane } from './lane';
import { ParkedActions } from './ParkedActions';
import { Photos } from './Photos';
import { ReportFacts } from './ReportFacts';
import { useT } from './strings';

/** A report that the insurer does not have yet. */
export function WaitingReport({ report, lane }: { report: ItemOf<'report'>; lane: Lane }) {
  const t = useT();
  const navigation = useAppNavigation();
  const online = useOnline();
  const refusal = useRefusalOf(report);
  const phone = useInsurer().phones.claims;
  const edit = () => navigation.replace('ReportClaim', { reportId: report.id });

  return (
    <Screen footer={report.parked && <Button label={t('waiting.editReport')} onPress={edit} />}>
      {report.parked ? (
        <Notice tone="danger" title={t('waiting.refused')} message={refusal}>
          <ParkedActions item={report} onDiscard={() => navigation.replace('Claims')} />
        </Notice>
      ) : (
        <Outcome
          tone="warning"
          icon={Clock}
          title={t('pending')}
          message={t(online ? 'waiting.sending' : 'waiting.saved')}
        />
      )}
      <CallButton phone={phone} label={t('waiting.call', { phone })} />
      <Photos lane={lane} />
      <Section title={t('facts.title')}>
        <ReportFacts report={report.body} />
      </Section>
    </Screen>
  );
}
