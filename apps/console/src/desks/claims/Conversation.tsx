import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { api, unwrap, useAction, type Schemas } from '../../services';
import { Panel, ProblemAlert, showDate, showInstant, Status } from '../../ui';
import { Composer } from './Composer';
import { ClaimStatusMark } from './marks';

type Claim = Schemas['StaffClaim'];

interface Entry {
  id: string;
  at: string;
  heading: ReactNode;
  body: string;
  /** Tells the reporter's words, ours and internal notes apart at a glance. */
  edge: string;
}

function entriesOf({ events, messages, notes }: Claim): Entry[] {
  const entries = [
    ...events.map(({ id, at, status, note, nextStep, expectedOn }) => ({
      id,
      at,
      heading: <ClaimStatusMark status={status} outcome={null} />,
      body: [
        note,
        nextStep && `Next: ${nextStep}`,
        expectedOn && `Expected by ${showDate(expectedOn)}`,
      ]
        .filter(Boolean)
        .join('\n'),
      edge: 'var(--line)',
    })),
    ...messages.map(({ id, sentAt, authorName, body, fromHandler, unread }) => ({
      id,
      at: sentAt,
      heading: (
        <>
          <b>{authorName}</b>
          {fromHandler ? (
            <Status>{unread ? 'Sent' : 'Read'}</Status>
          ) : (
            <Status tone="info">Reporter</Status>
          )}
        </>
      ),
      body,
      edge: fromHandler ? 'var(--accent)' : 'var(--info)',
    })),
    ...notes.map(({ id, createdAt, authorName, body }) => ({
      id,
      at: createdAt,
      heading: (
        <>
          <b>{authorName}</b>
          <Status tone="warning" icon={Lock}>
            Internal
          </Status>
        </>
      ),
      body,
      edge: 'var(--warning)',
    })),
  ];
  return entries.toSorted((a, b) => a.at.localeCompare(b.at));
}

export function Conversation({ claim }: { claim: Claim }) {
  const lastMessage = claim.messages.at(-1);
  const answering = useAction(
    (upTo: string) =>
      unwrap(
        api.POST('/staff/claims/{id}/answered', {
          params: { path: { id: claim.id } },
          body: { upTo },
        }),
      ),
    { done: 'Marked as answered' },
  );

  return (
    <Panel title="Activity">
      <Stack role="log" aria-label="Updates, messages and notes" gap="sm">
        {entriesOf(claim).map(({ id, at, heading, body, edge }) => (
          <Box key={id} pl="sm" style={{ borderLeft: `3px solid ${edge}` }}>
            <Group gap="xs">
              {heading}
              <Text size="xs" c="dimmed" ml="auto">
                {showInstant(at)}
              </Text>
            </Group>
            {body && (
              <Text mt={2} style={{ whiteSpace: 'pre-wrap' }}>
                {body}
              </Text>
            )}
          </Box>
        ))}
      </Stack>
      <ProblemAlert error={answering.error} />
      <Composer claim={claim}>
        {claim.awaitingReply && lastMessage && (
          <Button variant="default" onClick={() => answering.mutate(lastMessage.id)}>
            No reply needed
          </Button>
        )}
      </Composer>
    </Panel>
  );
}
