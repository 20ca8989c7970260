import { serviceStatuses } from '@insurance/domain/service';
import { Group, Text, VisuallyHidden } from '@mantine/core';
import { api, unwrap, usePages, useUrlChoice, useUrlState } from '../../services';
import { Choice, Page, PagedTable, SearchBox, showAge, showInstant, type Column } from '../../ui';
import {
  PolicyMatch,
  REFRESH_MS,
  RequestStatus,
  serviceNames,
  type ServiceRequest,
} from './naming';

function TwoLines({ first, second }: { first: string | null; second: string | null }) {
  return (
    <>
      <Text>{first}</Text>
      <Text c="dimmed">{second}</Text>
    </>
  );
}

function whereOf({ lat, locationText, area }: ServiceRequest) {
  if (lat === null) return `“${locationText}”`;
  return area ? `Position near ${area}` : 'Position';
}

const columns: Column<ServiceRequest>[] = [
  { title: 'Reference', noWrap: true, cell: (request) => request.reference },
  { title: 'Age', noWrap: true, cell: (request) => showAge(request.createdAt) },
  {
    title: 'Service',
    cell: (request) => <TwoLines first={serviceNames[request.subtype]} second={request.vehicle} />,
  },
  {
    title: 'Where',
    cell: (request) => <TwoLines first={whereOf(request)} second={request.landmark} />,
  },
  {
    title: 'Caller',
    cell: (request) => <TwoLines first={request.reporterName} second={request.reporterPhone} />,
  },
  { title: 'Policy', cell: (request) => <PolicyMatch {...request} /> },
  {
    title: 'Status',
    cell: (request) => (
      <>
        <Group gap={4}>
          <RequestStatus {...request} />
        </Group>
        {request.status === 'dispatched' && request.arrivalAt && (
          <TwoLines first={request.provider} second={showInstant(request.arrivalAt)} />
        )}
      </>
    ),
  },
];

const labels = { sent: 'New', dispatched: 'Dispatched', done: 'Ended' };
const whenEmpty = {
  sent: 'Nobody is waiting. New requests appear here by themselves.',
  dispatched: 'No provider is on the way.',
  done: 'No request has ended yet.',
};

export function Queue() {
  const [status, setStatus] = useUrlChoice('status', serviceStatuses);
  const [reference, setReference] = useUrlState('q');
  const pages = usePages(
    ['dispatch', status, reference],
    (cursor) => {
      const query = { status, reference: reference.slice(0, 40), cursor };
      return unwrap(api.GET('/staff/service-requests', { params: { query } }));
    },
    { refetchInterval: REFRESH_MS },
  );
  const waiting = pages.data?.length;

  return (
    <Page title="Dispatch" about="Roadside comes before glass, and the oldest request first.">
      <Group gap="sm">
        <Choice label="Status" labels={labels} value={status} onChange={setStatus} />
        <SearchBox label="Find by reference" value={reference} onChange={setReference} />
      </Group>
      <VisuallyHidden role="status">
        {waiting !== undefined && `Requests listed: ${waiting}`}
      </VisuallyHidden>
      <PagedTable
        label="Requests"
        pages={pages}
        columns={columns}
        linkTo={(request) => `/dispatch/${request.id}`}
        empty={reference ? 'No request has this reference.' : whenEmpty[status]}
      />
    </Page>
  );
}
