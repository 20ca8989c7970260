import { Anchor, Group, NativeSelect, Text } from '@mantine/core';
import { Link } from 'react-router';
import { api, unwrap, useMembers, usePages, useUrlState, type Schemas } from '../../services';
import { Page, PagedTable, SearchBox, showInstant, showName, type Column } from '../../ui';

type Entry = Schemas['AuditEntry'];

/** The desks that have a page for one record, by the first word of an action. */
const deskOf: Record<string, string> = {
  claim: 'claims',
  change_request: 'underwriting',
  service_request: 'dispatch',
};

function RecordLinks({ action, subjectId }: Entry) {
  const desk = deskOf[action.split('.')[0] ?? ''];
  return (
    <Group gap="sm" wrap="nowrap">
      <Anchor
        component={Link}
        to={`?subject=${encodeURIComponent(subjectId)}`}
        ff="monospace"
        title="Only this record's entries"
      >
        {subjectId.slice(0, 8)}
      </Anchor>
      {desk && (
        <Anchor component={Link} to={`/${desk}/${subjectId}`}>
          Open
        </Anchor>
      )}
    </Group>
  );
}

const describeDetail = ({ detail }: Entry) =>
  Object.entries(detail)
    .map(([name, value]) => `${showName(name)}: ${value ?? 'none'}`)
    .join(' · ');

const columns: Column<Entry>[] = [
  { title: 'Time', noWrap: true, cell: ({ createdAt }) => showInstant(createdAt) },
  {
    title: 'Who',
    noWrap: true,
    cell: ({ actorId, actorName }) => (actorId ? actorName : <i>{showName(actorName)}</i>),
  },
  { title: 'Action', noWrap: true, cell: ({ action }) => <b>{showName(action)}</b> },
  { title: 'Detail', cell: (entry) => <Text c="dimmed">{describeDetail(entry)}</Text> },
  { title: 'Record', noWrap: true, cell: (entry) => <RecordLinks {...entry} /> },
];

export default function AuditPage() {
  const [actor, setActor] = useUrlState('actor');
  const [subjectId, setSubject] = useUrlState('subject');
  const members = useMembers().data ?? [];
  const pages = usePages(['audit', actor, subjectId], (cursor) =>
    unwrap(
      api.GET('/staff/audit', {
        params: { query: { actorId: actor || undefined, subjectId, cursor } },
      }),
    ),
  );

  return (
    <Page
      title="Audit trail"
      about="What staff and the insurer's systems did. No entry can be changed or removed."
    >
      <Group justify="space-between" gap="xs">
        <NativeSelect
          aria-label="Who"
          w={220}
          data={[
            { value: '', label: 'Everyone' },
            ...members.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={actor}
          onChange={({ target }) => setActor(target.value)}
        />
        <SearchBox
          label="Record id"
          hint="A record's whole id"
          value={subjectId}
          onChange={setSubject}
        />
      </Group>
      <PagedTable label="Audit entries" pages={pages} columns={columns} empty="No entries match." />
    </Page>
  );
}
