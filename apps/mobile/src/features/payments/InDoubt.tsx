/** An attempt for which no payment is known. */
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useInsurer } from '../../services/deployment';
import { useFormat } from '../../services/i18n';
import { Button, CallButton, Card, ErrorNotice, KeyValue, Outcome, Screen } from '../../ui';
import type { Attempt } from './attempt';
import { useT } from './strings';

function Facts({ attempt }: { attempt: Attempt }) {
  const { order, policyNumber, startedAt } = attempt;
  const t = useT();
  const format = useFormat();
  return (
    <Card>
      <KeyValue strong label={t('amount')} value={format.money(order.amount)} />
      <KeyValue label={t('policy')} value={policyNumber} />
      <KeyValue label={t('date')} value={format.instant(startedAt)} />
    </Card>
  );
}

/** The API cannot be asked, so there is no way back to the form. */
export function Unanswered(props: { attempt: Attempt; error: unknown; onCheck(): unknown }) {
  const t = useT();
  const { phones } = useInsurer();
  return (
    <Screen footer={<Button label={t('tryAgain')} onPress={() => props.onCheck()} />}>
      <Outcome
        icon={CircleQuestionMark}
        tone="warning"
        title={t('unanswered.title')}
        message={t('unanswered.message')}
      />
      <ErrorNotice error={props.error} />
      <Facts attempt={props.attempt} />
      <CallButton phone={phones.service} />
    </Screen>
  );
}

/** The API has said that it has no such payment. */
export function NotSent(props: { attempt: Attempt; onSend(): void; onDrop(): void }) {
  const t = useT();
  return (
    <Screen
      footer={
        <>
          <Button label={t('notSent.send')} onPress={props.onSend} />
          <Button kind="secondary" label={t('notSent.drop')} onPress={props.onDrop} />
        </>
      }
    >
      <Outcome
        icon={SendHorizontal}
        tone="warning"
        title={t('notSent.title')}
        message={t('notSent.message')}
      />
      <Facts attempt={props.attempt} />
    </Screen>
  );
}
