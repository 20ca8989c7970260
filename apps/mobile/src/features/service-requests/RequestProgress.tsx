import { useFormat } from '../../services/i18n';
import {
  CallButton,
  Card,
  Heading,
  LargeFigure,
  Sign,
  Stack,
  Text,
  Timeline,
  useAnnouncement,
  type TimelineStop,
} from '../../ui';
import { useRequestWords, type ServiceRequest } from '../open-requests';
import { useT } from './strings';

/** Where a request stands, what happens next, and the way that it has come. */
export function RequestProgress({ request }: { request: ServiceRequest }) {
  const t = useT();
  const format = useFormat();
  const words = useRequestWords();
  const { kind, status, outcome, providerPhone, arrivalAt } = request;
  const provider = request.provider ?? '';

  const stage = outcome ?? (status === 'sent' ? 'sent' : 'dispatched');
  const headline = t(`${kind}.stages.${stage}`);
  const values = {
    phone: request.reporterPhone,
    provider,
    time: arrivalAt ? format.instant(arrivalAt) : '',
  };
  const next = request.cancelReason ?? t(`${kind}.next.${stage}`, values);
  useAnnouncement(headline);

  const stop = (title: string, at: string | null, isLatest: boolean): TimelineStop => {
    if (!at) return { title, state: 'ahead' };
    return { title, detail: format.instant(at), state: isLatest ? 'current' : 'done' };
  };
  const stops = [
    stop(words.status('sent'), request.createdAt, status === 'sent'),
    {
      ...stop(words.status('dispatched'), request.dispatchedAt, status === 'dispatched'),
      note: provider,
    },
    stop(
      outcome === 'cancelled' ? t('request.cancelled') : words.status('done'),
      request.doneAt,
      false,
    ),
  ];

  return (
    <>
      <Stack role="status" gap="xs">
        <Heading variant="title">{headline}</Heading>
        <Text>{next}</Text>
      </Stack>
      <Sign>
        {kind === 'roadside' && status === 'dispatched' && arrivalAt ? (
          <Figure label={t('roadside.expected')} value={format.time(arrivalAt)} />
        ) : null}
        <Figure label={t(`${kind}.reference`)} value={request.reference} />
      </Sign>
      <Card>
        <Timeline stops={stops.filter(({ state }) => !outcome || state !== 'ahead')} />
        {status === 'dispatched' && providerPhone ? (
          <CallButton phone={providerPhone} label={t('request.callProvider', { provider })} />
        ) : null}
      </Card>
    </>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Stack accessible gap="none">
      <Text variant="label" color="onSign">
        {label}
      </Text>
      <LargeFigure color="onSign" selectable>
        {value}
      </LargeFigure>
    </Stack>
  );
}
