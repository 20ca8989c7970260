import { changeKindNames, subjectOf } from '@insurance/domain/change';
import { formatDelta } from '@insurance/domain/change-details';
import { stageOf, type ChangeStage } from '@insurance/domain/change-flow';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Tag from 'lucide-react-native/icons/tag';
import { useLanguage } from '../../services/i18n';
import { useAppNavigation } from '../../services/navigation';
import { Badge, List, Row, Section, type Glyph, type Tone } from '../../ui';
import { kindIcons } from './kinds';
import { useRequests, type ChangeRequest } from './queries';
import { useT } from './strings';

const BADGES: Record<ChangeStage, { tone: Tone; icon?: Glyph }> = {
  submitted: { tone: 'warning', icon: Clock },
  stale: { tone: 'warning', icon: Clock },
  quoted: { tone: 'info', icon: Tag },
  accepted: { tone: 'success' },
  denied: { tone: 'danger' },
  declined: { tone: 'neutral', icon: CircleSlash },
  withdrawn: { tone: 'neutral', icon: CircleSlash },
  expired: { tone: 'neutral', icon: CircleSlash },
};

export function StageBadge({ stage }: { stage: ChangeStage }) {
  const t = useT();
  return <Badge {...BADGES[stage]} label={t(`stage.${stage}`)} />;
}

export function RequestRows({ title, requests }: { title: string; requests: ChangeRequest[] }) {
  const language = useLanguage();
  const { navigate } = useAppNavigation();
  if (requests.length === 0) return null;

  function row(request: ChangeRequest) {
    const { id: requestId, kind, premiumDelta } = request;
    const stage = stageOf(request);
    const isPriced = premiumDelta && (stage === 'quoted' || stage === 'accepted');
    return (
      <Row
        key={requestId}
        icon={kindIcons[kind]}
        title={changeKindNames[kind][language]}
        detail={[subjectOf(request), isPriced && formatDelta(premiumDelta)]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigate('ChangeRequest', { requestId })}
      >
        <StageBadge stage={stage} />
      </Row>
    );
  }

  return (
    <Section title={title}>
      <List>{requests.map(row)}</List>
    </Section>
  );
}

/** For the dashboard: nothing, unless a quote waits for an answer. */
export function QuotesReady() {
  const t = useT();
  const { data = [] } = useRequests();
  const ready = data.filter((request) => stageOf(request) === 'quoted');
  return <RequestRows title={t('quotesReady')} requests={ready} />;
}
