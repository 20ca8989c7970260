import { changeKindNames } from '@insurance/domain/change';
import {
  detailsOf,
  formatDelta,
  priceDetailsOf,
  type Detail,
} from '@insurance/domain/change-details';
import { stageOf } from '@insurance/domain/change-flow';
import type { Schemas } from '@insurance/api-client';
import { useDeployment } from '../../services/deployment';
import { useFormat, useLanguage } from '../../services/i18n';
import {
  Card,
  ConsoleLink,
  DemoHint,
  Divider,
  Heading,
  Inline,
  KeyValue,
  LargeFigure,
  Sign,
  Stack,
  Text,
  Timeline,
  useAnnouncement,
} from '../../ui';
import type { ChangeRequest } from './queries';
import { StageBadge } from './RequestRows';
import { useT } from './strings';

const lines = (details: Detail[]) =>
  details.map(([label, value], index) => <KeyValue key={index} label={label} value={value} />);

/** What was asked for and, once it is agreed, its price. */
export function Summary({ request }: { request: ChangeRequest }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const { quote } = request;

  return (
    <Card>
      <Inline spread wrap>
        <Heading>{changeKindNames[request.kind][language]}</Heading>
        <StageBadge stage={stageOf(request)} />
      </Inline>
      {lines(detailsOf(request, language))}
      <KeyValue label={t('request.effective')} value={format.date(request.effectiveDate)} />
      <KeyValue label={t('request.policy')} value={request.policyNumber} />
      {quote && request.status === 'accepted' && (
        <>
          <Divider dashed />
          <KeyValue strong label={t('request.delta')} value={formatDelta(quote.premiumDelta)} />
          {lines(priceDetailsOf(quote, language))}
        </>
      )}
    </Card>
  );
}

export function Price({ quote }: { quote: Schemas['Quote'] }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  useAnnouncement(`${t('request.delta')}: ${formatDelta(quote.premiumDelta)}`);

  return (
    <>
      <Sign>
        <Stack gap="none">
          <Text variant="label" color="onSign">
            {t('request.delta')}
          </Text>
          <LargeFigure color="onSign">{formatDelta(quote.premiumDelta)}</LargeFigure>
        </Stack>
        <Text color="onSign">
          {t('request.goodThrough', { date: format.date(quote.goodThrough) })}
        </Text>
      </Sign>
      <Card>
        {lines(priceDetailsOf(quote, language))}
        {quote.note ? <Text color="inkMuted">{quote.note}</Text> : null}
      </Card>
    </>
  );
}

export function Waiting({ request }: { request: ChangeRequest }) {
  const t = useT();
  const format = useFormat();
  const { demo } = useDeployment();
  const help = request.isStale ? t('request.staleHelp') : t('request.pricingHelp');

  return (
    <>
      <Card>
        <Timeline
          stops={[
            { state: 'done', title: t('request.sent'), detail: format.instant(request.createdAt) },
            { state: 'current', title: t('request.pricing'), detail: help },
            { state: 'ahead', title: t('request.yourTurn'), detail: t('nothingYet') },
          ]}
        />
      </Card>
      {demo && (
        <DemoHint message={t('request.demo')}>
          <ConsoleLink page={`underwriting/${request.id}`} label={t('request.openDesk')} />
        </DemoHint>
      )}
    </>
  );
}
