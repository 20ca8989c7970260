import { formatPosition } from '@insurance/domain/location';
import { canBe } from '@insurance/domain/service';
import { Anchor, Button, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useParams } from 'react-router';
import { api, unwrap, useAction } from '../../services';
import {
  BusyButton,
  Facts,
  LanguageMark,
  Loaded,
  Page,
  Panel,
  ProblemAlert,
  showCount,
  showInstant,
} from '../../ui';
import { CancelDialog, DispatchDialog } from './dialogs';
import {
  PolicyMatch,
  REFRESH_MS,
  RequestStatus,
  serviceNames,
  type ServiceRequest,
} from './naming';

export function RequestPage() {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['dispatch', id],
    queryFn: () => unwrap(api.GET('/staff/service-requests/{id}', { params: { path: { id } } })),
    refetchInterval: REFRESH_MS,
  });
  return <Loaded query={query}>{(request) => <Details request={request} />}</Loaded>;
}

function Details({ request }: { request: ServiceRequest }) {
  const { id, status } = request;
  const [dialog, setDialog] = useState<'dispatch' | 'cancel'>();
  const close = () => setDialog(undefined);
  const complete = useAction(
    () => unwrap(api.POST('/staff/service-requests/{id}/complete', { params: { path: { id } } })),
    { done: 'Completed' },
  );

  const actions = status !== 'done' && (
    <>
      <Button variant="default" onClick={() => setDialog('cancel')}>
        Cancel request
      </Button>
      <Button
        variant={status === 'sent' ? 'filled' : 'default'}
        onClick={() => setDialog('dispatch')}
      >
        {status === 'sent' ? 'Dispatch' : 'Change provider or time'}
      </Button>
      {canBe('completed', status) && (
        <BusyButton isBusy={complete.isPending} onClick={() => complete.mutate()}>
          Complete
        </BusyButton>
      )}
    </>
  );

  return (
    <Page
      title={`${request.reference}: ${serviceNames[request.subtype]}`}
      badges={
        <>
          <RequestStatus {...request} />
          <LanguageMark language={request.language} />
        </>
      }
      back={{ to: '/dispatch', label: 'Queue' }}
      actions={actions}
    >
      <ProblemAlert error={complete.error} />
      <div className="columns">
        <Where {...request} />
        <Caller {...request} />
        <Progress {...request} />
      </div>
      {dialog === 'dispatch' && <DispatchDialog request={request} onClose={close} />}
      {dialog === 'cancel' && <CancelDialog request={request} onClose={close} />}
    </Page>
  );
}

function Where({ lat, lng, accuracyM, locationText, landmark, area, vehicle }: ServiceRequest) {
  const position = lat !== null && lng !== null && (
    <Anchor
      href={`https://www.google.com/maps/search/?api=1&query=${lat},${lng}`}
      target="_blank"
      rel="noreferrer"
    >
      {formatPosition({ lat, lng })}
    </Anchor>
  );
  return (
    <Panel title="Where">
      <Facts
        facts={{
          'Device position': position,
          'Accurate to': position && accuracyM !== null && `${showCount(Math.round(accuracyM))} m`,
          'As typed': locationText,
          Landmark: landmark,
          'General area': area,
          Vehicle: vehicle,
        }}
      />
      {!position && (
        <Text c="dimmed">The device gave no position. Confirm the exact spot by phone.</Text>
      )}
    </Panel>
  );
}

const dial = (phone: string | null) =>
  phone && <Anchor href={`tel:${phone.replace(/[^\d+]/g, '')}`}>{phone}</Anchor>;

function Caller(request: ServiceRequest) {
  return (
    <Panel title="Caller">
      <Facts
        facts={{
          Name: request.reporterName,
          'Callback number': dial(request.reporterPhone),
          'Asked as': request.signedIn ? 'A signed-in customer' : 'A guest, not verified',
          Policy: <PolicyMatch {...request} />,
          Policyholder: request.policy?.holderName,
        }}
      />
    </Panel>
  );
}

function Progress(request: ServiceRequest) {
  const when = (instant: string | null) => instant && showInstant(instant);
  const isCancelled = request.outcome === 'cancelled';
  return (
    <Panel title="Progress">
      <Facts
        facts={{
          Received: when(request.createdAt),
          Dispatched: when(request.dispatchedAt),
          Provider: request.provider,
          "Provider's phone": dial(request.providerPhone),
          Expected: when(request.arrivalAt),
          [isCancelled ? 'Canceled' : 'Completed']: when(request.doneAt),
          Reason: isCancelled && (request.cancelReason ?? 'The caller canceled it'),
        }}
      />
    </Panel>
  );
}
