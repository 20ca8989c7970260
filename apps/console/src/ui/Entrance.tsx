import { Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { deployment } from '../services/deployment';

export function Sign() {
  return (
    <div className="sign">
      <Text fw={700} size="md" lh={1.2}>
        {deployment.insurer.name}
      </Text>
      <Text size="xs">{deployment.demo ? 'Demo, made-up data' : 'Staff console'}</Text>
    </div>
  );
}

/** The frame of the pages that come before signing in. */
export function Entrance({ title, children }: { title: string; children: ReactNode }) {
  useDocumentTitle(`${title} · ${deployment.insurer.name} console`);
  return (
    <Stack component="main" className="entrance" maw={420} mx="auto" p="md" pt="10vh">
      <Sign />
      <Stack className="plate" p="lg">
        <Title>{title}</Title>
        {children}
      </Stack>
    </Stack>
  );
}
