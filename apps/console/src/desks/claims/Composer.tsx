import { LONGEST_MESSAGE } from '@insurance/domain/claim';
import { Group, Stack, Textarea } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import { useRef, useState, type ReactNode } from 'react';
import { api, unwrap, useAction, useUser, type Schemas } from '../../services';
import { BusyButton, Choice, ProblemAlert, useShortcuts, withLanguage } from '../../ui';

const kinds = {
  reply: {
    path: '/staff/claims/{id}/messages',
    label: 'Reply to the reporter',
    send: 'Send reply',
  },
  note: { path: '/staff/claims/{id}/notes', label: 'Note that only staff see', send: 'Add note' },
} as const;
type Kind = keyof typeof kinds;

interface Props {
  claim: Schemas['StaffClaim'];
  children: ReactNode;
}

export function Composer({ claim: { id: claimId, language }, children }: Props) {
  const input = useRef<HTMLTextAreaElement>(null);
  const [kind, setKind] = useState<Kind>('reply');
  // Each kind has a draft of its own, so that a note can never go out as a reply by a slip.
  const [drafts, setDrafts] = useSessionStorage({
    key: `claim-drafts ${useUser().id} ${claimId}`,
    defaultValue: { reply: '', note: '' },
    getInitialValueInEffect: false,
  });
  const writing = useAction(async (sent: { kind: Kind; body: string }, header) => {
    const params = { path: { id: claimId }, header };
    await unwrap<unknown>(api.POST(kinds[sent.kind].path, { params, body: { body: sent.body } }));
    setDrafts((current) => ({ ...current, [sent.kind]: '' }));
  });

  function send() {
    if (!drafts[kind].trim()) input.current?.focus();
    else if (!writing.isPending) writing.mutate({ kind, body: drafts[kind] });
  }
  function start(next: Kind) {
    setKind(next);
    input.current?.focus();
  }
  useShortcuts([
    ['r', () => start('reply')],
    ['n', () => start('note')],
  ]);

  return (
    <Stack gap="xs" mt="xs">
      <Textarea
        ref={input}
        label={kinds[kind].label}
        description={kind === 'reply' && withLanguage('', language)}
        autosize
        minRows={2}
        maxLength={LONGEST_MESSAGE}
        readOnly={writing.isPending}
        value={drafts[kind]}
        onChange={({ target }) => setDrafts({ ...drafts, [kind]: target.value })}
        onKeyDown={({ key, ctrlKey, metaKey }) => {
          if (key === 'Enter' && (ctrlKey || metaKey)) send();
        }}
      />
      <ProblemAlert error={writing.error} />
      <Group gap="xs">
        <Choice<Kind>
          label="Write"
          labels={{ reply: 'Reply', note: 'Internal note' }}
          value={kind}
          onChange={setKind}
        />
        <Group gap="xs" ml="auto">
          {children}
          <BusyButton isBusy={writing.isPending} onClick={send}>
            {kinds[kind].send}
          </BusyButton>
        </Group>
      </Group>
    </Stack>
  );
}
