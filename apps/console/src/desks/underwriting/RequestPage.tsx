import { titleOf } from '@insurance/domain/change';
import { formatDelta, priceDetailsOf } from '@insurance/domain/change-details';
import { isOpen } from '@insurance/domain/change-flow';
import type { Language } from '@insurance/domain/language';
import { Button, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useParams } from 'react-router';
import { api, unwrap, type Schemas } from '../../services';
import { Facts, LanguageMark, Loaded, Page, Panel, showDate, showInstant } from '../../ui';
import { QuoteDialog, RejectDialog } from './dialogs';
import { PolicyPanel } from './PolicyPanel';
import { RequestPanel } from './RequestPanel';
import { Stage, type ChangeRequest } from './Stage';

export function RequestPage() {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['underwriting', id],
    queryFn: () => unwrap(api.GET('/staff/change-requests/{id}', { params: { path: { id } } })),
  });
  return <Loaded query={query}>{(both) => <Details {...both} />}</Loaded>;
}

interface DetailsProps {
  request: ChangeRequest;
  policy: Schemas['PolicyDetail'];
  language: Language;
}

function Details({ request, policy, language }: DetailsProps) {
  const [dialog, setDialog] = useState<'quote' | 'reject'>();
  const close = () => setDialog(undefined);
  const { quote, isStale } = request;

  const actions = isOpen(request) && (
    <>
      <Button variant="default" onClick={() => setDialog('reject')}>
        Reject
      </Button>
      <Button variant={quote && !isStale ? 'default' : 'filled'} onClick={() => setDialog('quote')}>
        {quote ? 'Quote again' : 'Quote'}
      </Button>
    </>
  );

  return (
    <Page
      title={titleOf(request, 'en')}
      badges={
        <>
          <Stage request={request} />
          <LanguageMark language={language} />
        </>
      }
      back={{ to: '/underwriting', label: 'Underwriting' }}
      actions={actions}
    >
      <div className="columns" style={{ alignItems: 'start' }}>
        <Stack>
          <RequestPanel request={request} policy={policy} />
          {quote && <QuotePanel quote={quote} isStale={isStale} />}
        </Stack>
        <PolicyPanel policy={policy} />
      </div>
      {dialog === 'quote' && (
        <QuoteDialog request={request} language={language} terms={policy.terms} onClose={close} />
      )}
      {dialog === 'reject' && (
        <RejectDialog request={request} language={language} onClose={close} />
      )}
    </Page>
  );
}

function QuotePanel({ quote, isStale }: { quote: Schemas['Quote']; isStale: boolean }) {
  return (
    <Panel title="Quote">
      {isStale && (
        <Text c="var(--warning)">
          The policy has changed since, so the customer cannot accept this.
        </Text>
      )}
      <Facts
        facts={{
          'Change in premium': <b>{formatDelta(quote.premiumDelta)}</b>,
          ...Object.fromEntries(priceDetailsOf(quote, 'en')),
          Quoted: showInstant(quote.quotedAt),
          'Good through': showDate(quote.goodThrough),
          Note: quote.note,
        }}
      />
    </Panel>
  );
}
