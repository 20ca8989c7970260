import { stageOf } from '@insurance/domain/change-flow';
import { fromDecimal } from '@insurance/domain/money';
import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { problemCodeOf } from '../../services/errors';
import { useFormat } from '../../services/i18n';
import { Button, ErrorNotice, Screen, useConfirm } from '../../ui';
import { useAnswer, useRequests, type ChangeRequest } from './queries';
import { Price, Summary, Waiting } from './RequestParts';
import { useT } from './strings';

interface OpenRequestProps {
  request: ChangeRequest;
  /** Says so if the request could not be refreshed. */
  notice: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** A request that waits for its quote, or a quote that waits for its answer. */
export function OpenRequest({ request, notice, onRefresh }: OpenRequestProps) {
  const t = useT();
  const format = useFormat();
  const confirm = useConfirm();
  const answer = useAnswer(request);
  const scroller = useRef<ScrollView>(null);
  const quote = stageOf(request) === 'quoted' ? request.quote : null;
  const wayOut = quote ? 'decline' : 'withdraw';

  const hasOtherQuote = useRequests().data?.some(
    (other) =>
      other.id !== request.id && other.policyId === request.policyId && stageOf(other) === 'quoted',
  );
  // The request itself says that it is stale, and stops saying so when the new quote comes.
  const error = problemCodeOf(answer.error) === 'quote_stale' ? null : answer.error;

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [answer.error, quote?.id]);

  async function accept(dueNow: string) {
    const amount = format.money(dueNow.replace('-', ''));
    const sentences = [t('request.acceptHelp', { date: format.date(request.effectiveDate) })];
    if (fromDecimal(dueNow) > 0) sentences.push(t('request.adds', { amount }));
    if (fromDecimal(dueNow) < 0) sentences.push(t('request.credits', { amount }));
    if (hasOtherQuote) sentences.push(t('request.repriced'));
    const agreed = await confirm({
      title: t('request.acceptAsk'),
      message: sentences.join(' '),
      confirmLabel: t('request.acceptYes'),
      cancelLabel: t('request.keep'),
    });
    if (agreed) answer.mutate({ step: 'accept', quoteId: quote?.id });
  }

  async function turnDown() {
    const agreed = await confirm({
      title: t(`request.${wayOut}Ask`),
      message: t('request.unchanged'),
      confirmLabel: t(`request.${wayOut}`),
      cancelLabel: t('request.keep'),
      danger: true,
    });
    if (agreed) answer.mutate({ step: wayOut });
  }

  const isAccepting = answer.isPending && answer.variables.step === 'accept';
  const footer = quote && (
    <Button
      label={t('request.accept')}
      busy={isAccepting}
      onPress={() => void accept(quote.dueNow)}
    />
  );

  return (
    <Screen scrollRef={scroller} footer={footer} onRefresh={onRefresh}>
      {error ? <ErrorNotice error={error} /> : notice}
      {quote ? <Price quote={quote} /> : <Waiting request={request} />}
      <Summary request={request} />
      <Button
        kind="secondary"
        label={t(`request.${wayOut}`)}
        busy={answer.isPending && !isAccepting}
        disabled={isAccepting}
        onPress={() => void turnDown()}
      />
    </Screen>
  );
}
