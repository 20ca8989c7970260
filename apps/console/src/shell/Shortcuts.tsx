import { ActionIcon, Stack, Switch } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Keyboard } from 'lucide-react';
import { Dialog, Facts, useShortcutsOn } from '../ui';

const shortcuts = {
  '1 to 9': 'Go to a desk, in the order of the menu',
  '/': 'Search',
  'J, K': 'Next and previous row. Enter opens it.',
  'R, N': 'On a claim: reply, or write an internal note',
  'Ctrl + Enter': 'Send the reply or note',
};

export function Shortcuts() {
  const [isOpen, { open, close }] = useDisclosure();
  const [areOn, setOn] = useShortcutsOn();
  return (
    <>
      <ActionIcon variant="default" size={30} aria-label="Keyboard shortcuts" onClick={open}>
        <Keyboard size={16} />
      </ActionIcon>
      {isOpen && (
        <Dialog title="Keyboard shortcuts" onClose={close}>
          <Stack>
            <Facts facts={shortcuts} />
            <Switch
              label="Use single keys"
              checked={areOn}
              onChange={({ target }) => setOn(target.checked)}
            />
          </Stack>
        </Dialog>
      )}
    </>
  );
}
