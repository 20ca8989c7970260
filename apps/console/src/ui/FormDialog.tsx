import { Button, Group, Modal, Stack } from '@mantine/core';
import { useEffect, useState, type FormEvent, type ReactNode } from 'react';
import { ProblemAlert } from './states';

interface Props {
  title: string;
  submitLabel: string;
  /** From `useAction`. */
  action: { isPending: boolean; error: unknown };
  onSubmit(event: FormEvent<HTMLFormElement>): void;
  onClose(): void;
  /** For what cannot be undone. */
  isGrave?: boolean;
  children: ReactNode;
}

/** Open for as long as it is drawn. Put `data-autofocus` on the first field. */
export function FormDialog(props: Props) {
  const { title, submitLabel, action, onSubmit, onClose, isGrave, children } = props;
  // The dialog goes away without ever being closed, so Mantine does not hand the focus back.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);

  return (
    <Modal opened onClose={onClose} title={<b>{title}</b>} closeOnClickOutside={false}>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          if (!action.isPending) onSubmit(event);
        }}
      >
        <Stack gap="sm">
          {children}
          <ProblemAlert error={action.error} />
          <Group justify="flex-end" gap="xs" mt="xs">
            <Button variant="default" onClick={onClose}>
              Cancel
            </Button>
            <Button type="submit" color={isGrave ? 'red' : undefined} loading={action.isPending}>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
