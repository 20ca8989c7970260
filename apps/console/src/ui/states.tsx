import { Button, Center, Group, Loader, Stack, Text } from '@mantine/core';
import { CircleAlert, Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeError } from '../services/problems';
import { toned } from './Status';

export function Loading() {
  return (
    <Center p="xl" role="status" aria-label="Loading">
      <Loader size="sm" color="var(--accent)" />
    </Center>
  );
}

export function Empty({ children }: { children: ReactNode }) {
  return (
    <Stack align="center" gap="xs" p="xl" c="dimmed" role="status">
      <Inbox size={28} strokeWidth={1.5} />
      <Text ta="center">{children}</Text>
    </Stack>
  );
}

/** Draws nothing without an error. */
export function ProblemAlert({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  if (!error) return null;
  return (
    <Group
      role="alert"
      className="toned"
      style={toned('danger')}
      p="xs"
      gap="xs"
      bdrs={6}
      wrap="nowrap"
    >
      <CircleAlert size={18} style={{ flex: 'none' }} />
      <Text flex={1}>{describeError(error)}</Text>
      {onRetry && (
        <Button variant="default" size="xs" onClick={() => onRetry()}>
          Try again
        </Button>
      )}
    </Group>
  );
}

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

/** What has loaded stays on screen when a later read fails, under a word that it did. */
export function Loaded<Data>(props: { query: Query<Data>; children: (data: Data) => ReactNode }) {
  const { data, error, refetch } = props.query;
  return (
    <>
      <ProblemAlert error={error} onRetry={refetch} />
      {data === undefined ? !error && <Loading /> : props.children(data)}
    </>
  );
}
