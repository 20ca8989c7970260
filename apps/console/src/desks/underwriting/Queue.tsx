import { titleOf } from '@insurance/domain/change';
import { formatDelta } from '@insurance/domain/change-details';
import { Group } from '@mantine/core';
import { api, unwrap, usePages, useUrlChoice, useUrlState } from '../../services';
import { Choice, Page, PagedTable, SearchBox, showAge, showDate, type Column } from '../../ui';
import { Stage, type ChangeRequest } from './Stage';

const views = {
  waiting: 'To quote',
  quoted: 'Quoted',
  accepted: 'Accepted',
  rejected: 'Ended',
  all: 'All',
};

const columns: Column<ChangeRequest>[] = [
  { title: 'Request', cell: (request) => titleOf(request, 'en') },
  { title: 'Policy', noWrap: true, cell: (request) => request.policyNumber },
  { title: 'Policyholder', cell: (request) => request.holderName },
  { title: 'Effective', noWrap: true, cell: (request) => showDate(request.effectiveDate) },
  { title: 'Status', cell: (request) => <Stage request={request} /> },
  {
    title: 'Premium',
    align: 'right',
    cell: ({ premiumDelta }) => premiumDelta && formatDelta(premiumDelta),
  },
  { title: 'Age', align: 'right', noWrap: true, cell: (request) => showAge(request.createdAt) },
];

export function Queue() {
  const [view, setView] = useUrlChoice('view', [
    'waiting',
    'quoted',
    'accepted',
    'rejected',
    'all',
  ]);
  const [search, setSearch] = useUrlState('policy');
  const query = { view, policyNumber: search || undefined };
  const pages = usePages(['underwriting', query], (cursor) =>
    unwrap(api.GET('/staff/change-requests', { params: { query: { ...query, cursor } } })),
  );
  const isWholeQueue = view === 'waiting' && !search;

  return (
    <Page title="Underwriting" about="Changes that customers have asked for.">
      <Group justify="space-between">
        <Choice label="Show" labels={views} value={view} onChange={setView} />
        <SearchBox label="Policy number" value={search} onChange={setSearch} />
      </Group>
      <PagedTable
        label="Change requests"
        pages={pages}
        columns={columns}
        linkTo={({ id }) => `/underwriting/${id}`}
        empty={isWholeQueue ? 'Nothing is waiting for a quote.' : 'No requests match.'}
      />
    </Page>
  );
}
