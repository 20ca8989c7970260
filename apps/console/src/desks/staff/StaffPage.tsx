import { Anchor, Button, Group, Text } from '@mantine/core';
import { Ban, CircleCheck, MailQuestion, UserPlus } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { deployment, useMembers, useUser, type Schemas } from '../../services';
import { DataTable, Loaded, Page, showName, Status, type Column } from '../../ui';
import { AccessDialog, type AccessChange } from './AccessDialog';
import { MemberDialog } from './MemberDialog';

type Member = Schemas['StaffMember'];
type Task = { kind: 'invite' } | { kind: 'edit' | AccessChange; member: Member };

const looks = {
  active: { tone: 'success', icon: CircleCheck },
  invited: { tone: 'warning', icon: MailQuestion },
  disabled: { tone: 'muted', icon: Ban },
} as const;

function Actions({ member, onPick }: { member: Member; onPick(task: Task): void }) {
  const isOther = member.id !== useUser().id;
  const isDisabled = member.status === 'disabled';
  const button = (kind: 'edit' | AccessChange, label: string) => (
    <Button
      variant="default"
      size="xs"
      aria-label={`${label} ${member.name}`}
      onClick={() => onPick({ kind, member })}
    >
      {label}
    </Button>
  );
  return (
    <Group gap={6} justify="flex-end" wrap="nowrap">
      {isOther && !isDisabled && button('reinvite', 'Reinvite')}
      {isOther && (isDisabled ? button('enable', 'Enable') : button('disable', 'Disable'))}
      {button('edit', 'Edit')}
    </Group>
  );
}

export default function StaffPage() {
  const members = useMembers();
  const [task, setTask] = useState<Task>();
  const close = () => setTask(undefined);
  const columns: Column<Member>[] = [
    { title: 'Name', cell: ({ name }) => <b>{name}</b> },
    { title: 'Email', cell: ({ email }) => email },
    {
      title: 'Phone',
      noWrap: true,
      cell: ({ phone }) => phone ?? <Text c="dimmed">Claims line</Text>,
    },
    { title: 'Role', cell: ({ role }) => showName(role) },
    {
      title: 'Status',
      cell: ({ status }) => <Status {...looks[status]}>{showName(status)}</Status>,
    },
    {
      title: 'Actions',
      align: 'right',
      cell: (member) => <Actions member={member} onPick={setTask} />,
    },
  ];

  return (
    <Page
      title="Staff"
      about="Everyone who is invited signs in with a password and a code from an authenticator app."
      actions={
        <Button leftSection={<UserPlus size={16} />} onClick={() => setTask({ kind: 'invite' })}>
          Invite
        </Button>
      }
    >
      <Loaded query={members}>
        {(rows) => <DataTable label="Staff" rows={rows} columns={columns} empty="Nobody yet." />}
      </Loaded>
      {deployment.demo && (
        <Text c="dimmed">
          In the demo, an invitation's mail shows under{' '}
          <Anchor component={Link} to="/sent">
            Sent
          </Anchor>
          .
        </Text>
      )}
      {task?.kind === 'invite' && <MemberDialog onClose={close} />}
      {task?.kind === 'edit' && <MemberDialog member={task.member} onClose={close} />}
      {task && task.kind !== 'invite' && task.kind !== 'edit' && (
        <AccessDialog change={task.kind} member={task.member} onClose={close} />
      )}
    </Page>
  );
}
