import type { Schemas } from '@insurance/api-client';
import { describeInstrument } from '@insurance/domain/instrument';
import { Anchor, Button, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link, useParams } from 'react-router';
import { api, unwrap, useAction, useUser } from '../../services';
import {
  BusyButton,
  Facts,
  Loaded,
  Page,
  Panel,
  ProblemAlert,
  showInstant,
  showMoney,
} from '../../ui';
import { RefundDialog, ReviewDialog } from './dialogs';
import { PaymentStatus, sourceNames, stuckReasons } from './naming';

type Detail = Schemas['StaffPaymentDetail'];

export function PaymentPage() {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['billing', id],
    queryFn: () => unwrap(api.GET('/staff/payments/{id}', { params: { path: { id } } })),
  });
  return <Loaded query={query}>{(payment) => <Details payment={payment} />}</Loaded>;
}

function Details({ payment }: { payment: Detail }) {
  const { id, stuckReason, authorisation } = payment;
  const isAdmin = useUser().role === 'admin';
  const isRefundable = payment.status === 'authorised' && payment.outcome === null;
  const [dialog, setDialog] = useState<'refund' | 'review'>();
  const close = () => setDialog(undefined);
  const check = useAction(
    () => unwrap(api.POST('/staff/payments/{id}/check', { params: { path: { id } } })),
    { done: 'Checked with the processor' },
  );

  const actions = (
    <>
      <BusyButton variant="default" isBusy={check.isPending} onClick={() => check.mutate()}>
        Ask the processor
      </BusyButton>
      {isAdmin && stuckReason === 'differs' && (
        <Button onClick={() => setDialog('review')}>Mark reviewed</Button>
      )}
      {isAdmin && isRefundable && (
        <Button color="red" onClick={() => setDialog('refund')}>
          Refund
        </Button>
      )}
    </>
  );

  return (
    <Page
      title={`${payment.reference}: ${showMoney(payment.amount)}`}
      badges={<PaymentStatus {...payment} />}
      back={{ to: '/billing', label: 'Payments' }}
      actions={actions}
    >
      <ProblemAlert error={check.error} />
      {stuckReason && (
        <Panel title="Why it is stuck">
          <Text>{stuckReasons[stuckReason].advice}</Text>
        </Panel>
      )}
      <div className="columns">
        <Panel title="Payment">
          <PaymentFacts {...payment} />
          {isRefundable && !isAdmin && <Text c="dimmed">An admin can refund it.</Text>}
        </Panel>
        {authorisation && (
          <Panel title="Authorization">
            <Text>“{authorisation.text}”</Text>
            <Facts
              facts={{
                Agreed: showInstant(authorisation.createdAt),
                'From address': authorisation.address,
                'Wording version': authorisation.version,
              }}
            />
          </Panel>
        )}
      </div>
      {dialog === 'refund' && <RefundDialog payment={payment} onClose={close} />}
      {dialog === 'review' && <ReviewDialog payment={payment} onClose={close} />}
    </Page>
  );
}

function PaymentFacts(payment: Detail) {
  const { policyNumber, partRefunded, reversedAt } = payment;
  return (
    <Facts
      facts={{
        Policy: (
          <Anchor component={Link} to={`/billing?q=${encodeURIComponent(policyNumber)}`}>
            {policyNumber}
          </Anchor>
        ),
        Policyholder: payment.holderName,
        Method: describeInstrument(payment, 'en'),
        Through: sourceNames[payment.source],
        Made: showInstant(payment.createdAt),
        'Refunded in part': Number(partRefunded) > 0 && showMoney(partRefunded),
        [payment.outcome === 'refunded' ? 'Refunded' : 'Returned']:
          reversedAt && showInstant(reversedAt),
        Reason: payment.refusalReason,
        "Processor's id": payment.processorId,
      }}
    />
  );
}
