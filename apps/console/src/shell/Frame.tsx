import { Anchor, Box, Burger, Button, Flex, Group, NavLink, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import { NavLink as RouterLink, useNavigate } from 'react-router';
import { api, unwrap, useAction, type Schemas } from '../services';
import { setSession } from '../services/session';
import { showName, Sign, useShortcuts } from '../ui';
import { desksFor } from './desks';
import { OpenDesk } from './OpenDesk';
import { Shortcuts } from './Shortcuts';

async function signOut() {
  // Drafts of replies and notes.
  sessionStorage.clear();
  // The token is forgotten here whatever the server says, and dies there when it has been idle.
  await api.POST('/auth/sign-out', { body: {} }).finally(() => setSession(null));
}

export function Frame({ user }: { user: Schemas['User'] }) {
  const desks = desksFor(user);
  const navigate = useNavigate();
  // Only a narrow window folds the menu away.
  const [isMenuOpen, menu] = useDisclosure();
  const leaving = useAction(signOut);
  useShortcuts(
    desks.slice(0, 9).map(({ path }, place) => [`${place + 1}`, () => void navigate(`/${path}`)]),
  );
  // On any page, this keeps the session alive during long typing, and notices when it has ended.
  useQuery({
    queryKey: ['me'],
    queryFn: () => unwrap(api.GET('/staff/me')),
    refetchInterval: 30_000,
  });

  return (
    <Flex direction={{ base: 'column', sm: 'row' }} mih="100vh">
      <Stack component="header" className="sidebar" w={{ sm: 212 }} p="sm" gap="sm">
        <Anchor className="skip-link" href="#content">
          Skip to content
        </Anchor>
        <Group wrap="nowrap" gap="sm">
          <Box flex={1}>
            <Sign />
          </Box>
          <Burger
            hiddenFrom="sm"
            size="sm"
            p="xs"
            w="auto"
            h="auto"
            aria-label="Menu"
            aria-expanded={isMenuOpen}
            opened={isMenuOpen}
            onClick={menu.toggle}
          />
        </Group>
        <Stack gap="sm" flex={1} visibleFrom={isMenuOpen ? undefined : 'sm'}>
          <Stack component="nav" aria-label="Desks" gap={2} flex={1}>
            {desks.map(({ path, title, icon: Icon }) => (
              <NavLink
                key={path}
                component={RouterLink}
                to={`/${path}`}
                label={title}
                leftSection={<Icon size={17} />}
                py={6}
                bdrs={6}
                fw={500}
                onClick={menu.close}
              />
            ))}
          </Stack>
          <Box px="xs">
            <Text fw={600}>{user.name}</Text>
            <Text size="xs" c="dimmed">
              {showName(user.role)}
            </Text>
          </Box>
          <Flex gap="xs">
            <Button
              flex={1}
              variant="default"
              size="xs"
              leftSection={<LogOut size={14} />}
              onClick={() => leaving.mutate()}
            >
              Sign out
            </Button>
            <Shortcuts />
          </Flex>
        </Stack>
      </Stack>

      <Box
        component="main"
        id="content"
        flex={1}
        miw={0}
        px={{ base: 'sm', sm: 'lg' }}
        pt={{ base: 'sm', sm: 'lg' }}
        pb="5rem"
      >
        <OpenDesk desks={desks} />
      </Box>
    </Flex>
  );
}
