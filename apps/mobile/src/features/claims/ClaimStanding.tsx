import { dateIn } from '@insurance/domain/dates';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useInsurer } from '../../services/deployment';
import { useFormat } from '../../services/i18n';
import {
  CallButton,
  Card,
  Heading,
  Icon,
  Inline,
  KeyValue,
  Section,
  Sign,
  Stack,
  Text,
  useAnnouncement,
} from '../../ui';
import { useDayOf, useLossName } from './naming';
import type { ClaimDetail } from './queries';
import { useT } from './strings';

export function ClaimSign({ claim }: { claim: ClaimDetail }) {
  const t = useT();
  const lossName = useLossName();
  const dayOf = useDayOf();
  return (
    <Sign>
      <Stack gap="none">
        <Text variant="label" color="onSign">
          {t(claim.status === 'reported' ? 'reference' : 'number')}
        </Text>
        <Text variant="title" color="onSign" selectable>
          {claim.number}
        </Text>
      </Stack>
      <Text color="onSign">
        {lossName(claim.lossType)} · {dayOf(claim.lossAt)}
      </Text>
    </Sign>
  );
}

/** How the claim ended, and while it is open, what happens next and by when. */
export function NextStep({ claim }: { claim: ClaimDetail }) {
  const t = useT();
  const format = useFormat();
  const { status, outcome, amountPaid, nextStep, expectedOn } = claim;
  const today = dateIn(useInsurer().timeZone);
  const reason = status === 'closed' ? claim.events.at(-1)?.note : undefined;
  useAnnouncement(t(`statuses.${status}`));

  return (
    <Card role="status">
      {outcome && (
        <Stack gap="xs">
          <Heading>{t(`outcomes.${outcome}`)}</Heading>
          {outcome === 'paid' && amountPaid ? (
            <KeyValue strong label={t('amountPaid')} value={format.money(amountPaid)} />
          ) : null}
          {reason ? <Text>{reason}</Text> : null}
        </Stack>
      )}
      {status !== 'closed' && (
        <Stack gap="xs">
          <Heading>{t('next.title')}</Heading>
          <Text>{nextStep || t(`next.${status}`)}</Text>
        </Stack>
      )}
      {status !== 'closed' && expectedOn ? (
        <Inline gap="sm">
          <Icon as={CalendarClock} size={20} color="accent" />
          <Stack grow>
            <Text variant="strong">
              {t(expectedOn < today ? 'next.overdue' : 'next.by', {
                date: format.date(expectedOn),
              })}
            </Text>
          </Stack>
        </Inline>
      ) : null}
    </Card>
  );
}

export function Handler({ claim: { handlerName, handlerPhone } }: { claim: ClaimDetail }) {
  const t = useT();
  const { phones } = useInsurer();
  const phone = handlerPhone ?? phones.claims;
  return (
    <Section title={t('handler.title')}>
      <Card>
        <Stack gap="none">
          <Text variant="strong">{handlerName ?? t('handler.team')}</Text>
          <Text color="inkMuted" selectable>
            {phone}
          </Text>
        </Stack>
        <CallButton phone={phone} label={t(handlerName ? 'handler.call' : 'handler.callTeam')} />
      </Card>
    </Section>
  );
}
