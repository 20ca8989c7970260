import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { api, unwrap, usePages, useUrlChoice, useUrlState, type Schemas } from '../../services';
import { Choice, Page, PagedTable, SearchBox, showAge, showName, type Column } from '../../ui';
import { ClaimStatusMark, describeReporter, Flags } from './marks';

function TwoLines({ children, under }: { children: ReactNode; under: string }) {
  return (
    <div className="two-lines">
      <span>{children}</span>
      <span>{under}</span>
    </div>
  );
}

const columns: Column<Schemas['QueuedClaim']>[] = [
  { title: 'Claim', cell: (claim) => claim.number },
  {
    title: 'Needs attention',
    cell: (claim) => (
      <div className="marks">
        <Flags claim={claim} />
      </div>
    ),
  },
  {
    title: 'Reporter',
    cell: (claim) => <TwoLines under={describeReporter(claim)}>{claim.reporterName}</TwoLines>,
  },
  {
    title: 'Loss',
    cell: (claim) => <TwoLines under={claim.locationText}>{showName(claim.lossType)}</TwoLines>,
  },
  { title: 'Policy', noWrap: true, cell: (claim) => claim.policyNumber },
  {
    title: 'Status',
    cell: (claim) => (
      <TwoLines under={claim.handlerName ?? 'No handler'}>
        <ClaimStatusMark {...claim} />
      </TwoLines>
    ),
  },
  { title: 'Age', align: 'right', noWrap: true, cell: (claim) => showAge(claim.createdAt) },
];

const views = { open: 'Open', mine: 'Mine', new: 'Unassigned', all: 'All' };
const whenEmpty = {
  open: 'No open claims.',
  mine: 'Nothing is assigned to you. Take a claim from Unassigned.',
  new: 'Every claim has a handler.',
  all: 'No claim has been reported yet.',
};

export function QueuePage() {
  const [chosen, setView] = useUrlChoice('view', ['open', 'mine', 'new', 'all']);
  const [q, setSearch] = useUrlState('q');
  // Whoever is on the phone may be asking about any claim.
  const view = q ? 'all' : chosen;
  const pages = usePages(['claims', view, q], (cursor) =>
    unwrap(api.GET('/staff/claims', { params: { query: { view, q, cursor } } })),
  );

  return (
    <Page
      title="Claims"
      about={
        view === 'all'
          ? 'Newest first.'
          : 'Injuries, unmatched reports and unanswered messages first, then the longest wait.'
      }
    >
      <Group justify="space-between" gap="xs">
        <Choice
          label="View"
          labels={views}
          value={view}
          onChange={(next) => {
            setSearch('');
            setView(next);
          }}
        />
        <SearchBox
          label="Search claims"
          hint="Claim, policy, name, phone, plate or place"
          value={q}
          onChange={setSearch}
        />
      </Group>
      <PagedTable
        label="Claims"
        pages={pages}
        columns={columns}
        linkTo={(claim) => `/claims/${claim.id}`}
        empty={q ? 'No claim matches. Try the start of a number or a name.' : whenEmpty[view]}
      />
    </Page>
  );
}
