import { Anchor, Group, Text } from '@mantine/core';
import { Bell, Mail, Paperclip } from 'lucide-react';
import { api, unwrap, usePages, useUrlChoice, type Schemas } from '../../services';
import { Choice, Page, PagedTable, showInstant, Status, type Column } from '../../ui';

type Notice = Schemas['SentNotice'];

/** Only links back to this server, since a mail can quote what a stranger wrote. */
function withLinks(text: string) {
  return text.split(/(\s+)/).map((word, place) =>
    word.startsWith(`${location.origin}/`) ? (
      <Anchor key={place} href={word}>
        {word}
      </Anchor>
    ) : (
      word
    ),
  );
}

function Content({ title, body, data, attachmentNames }: Notice) {
  return (
    <>
      <Text fw={600}>{title}</Text>
      <Text c="dimmed" maw={640} className="letter">
        {data ? JSON.stringify(data) : withLinks(body.trim())}
      </Text>
      <Group gap="xs">
        {attachmentNames.map((name) => (
          <Status key={name} icon={Paperclip}>
            {name}
          </Status>
        ))}
      </Group>
    </>
  );
}

const columns: Column<Notice>[] = [
  { title: 'Time', noWrap: true, cell: (notice) => showInstant(notice.createdAt) },
  {
    title: 'By',
    cell: ({ channel }) =>
      channel === 'mail' ? <Status icon={Mail}>Mail</Status> : <Status icon={Bell}>Push</Status>,
  },
  { title: 'To', cell: (notice) => notice.recipient },
  { title: 'Content', cell: (notice) => <Content {...notice} /> },
];

export default function SentPage() {
  const [shown, setShown] = useUrlChoice('channel', ['all', 'mail', 'push']);
  const channel = shown === 'all' ? undefined : shown;
  const pages = usePages(['sent', channel], (cursor) =>
    unwrap(api.GET('/staff/sent', { params: { query: { channel, cursor } } })),
  );

  return (
    <Page
      title="Sent"
      about="The demo sends nothing. This is the mail and push that it would have sent."
    >
      <Choice
        label="Channel"
        labels={{ all: 'All', mail: 'Mail', push: 'Push' }}
        value={shown}
        onChange={setShown}
      />
      <PagedTable
        label="Sent notices"
        pages={pages}
        columns={columns}
        empty="Nothing yet. Pay a bill or reset a password in the app, and its mail shows here."
      />
    </Page>
  );
}
