import { formatPosition } from '@insurance/domain/location';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDeployment } from '../../services/deployment';
import type { ScreenProps } from '../../services/navigation';
import { CallButton, Card, ConsoleLink, DemoHint, KeyValue, QueryView, Screen } from '../../ui';
import { PushOffer } from '../notifications';
import {
  accountRequestsQuery,
  requestQuery,
  useRequestWords,
  type ServiceRequest,
} from '../open-requests';
import { CancelButton } from './CancelButton';
import { RequestProgress } from './RequestProgress';
import { useT } from './strings';

const POLL_MS = { roadside: 5_000, glass: 30_000 };

export function RequestScreen({ route }: ScreenProps<'ServiceRequest'>) {
  const t = useT();
  const client = useQueryClient();
  const inFront = useIsFocused();
  const { insurer, demo } = useDeployment();
  const query = useQuery({
    ...requestQuery(route.params.requestId),
    refetchInterval: ({ state: { data } }) =>
      inFront && data && data.status !== 'done' && POLL_MS[data.kind],
  });

  // The dashboard underneath lists the open ones.
  const status = query.data?.status;
  useEffect(() => {
    void client.invalidateQueries({ queryKey: accountRequestsQuery.queryKey, exact: true });
  }, [client, status]);

  const footer =
    query.data?.kind === 'glass' ? (
      <CallButton phone={insurer.phones.claims} label={t('glass.call')} />
    ) : (
      <CallButton kind="primary" phone={insurer.phones.roadside} label={t('roadside.call')} />
    );
  return (
    <Screen footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(request) => (
          <>
            <RequestProgress request={request} />
            {demo && request.status !== 'done' && (
              <DemoHint message={t('request.demo')}>
                <ConsoleLink page={`dispatch/${request.id}`} label={t('request.openDesk')} />
              </DemoHint>
            )}
            {request.status !== 'done' && <PushOffer />}
            <Particulars request={request} />
            {request.status !== 'done' && <CancelButton id={request.id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Particulars({ request }: { request: ServiceRequest }) {
  const t = useT();
  const words = useRequestWords();
  const { lat, lng } = request;
  const position = lat === null || lng === null ? null : formatPosition({ lat, lng });
  const lines = {
    service: words.service(request.subtype),
    vehicle: request.vehicle,
    location: request.locationText ?? position,
    landmark: request.landmark,
    policy: request.policyNumber,
    phone: request.reporterPhone,
  };
  return (
    <Card>
      {(Object.keys(lines) as (keyof typeof lines)[]).map((name) =>
        lines[name] ? (
          <KeyValue key={name} label={t(`request.lines.${name}`)} value={lines[name]} />
        ) : null,
      )}
    </Card>
  );
}
