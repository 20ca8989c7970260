import { Button, Group, Stack } from '@mantine/core';
import type { FormEvent, ReactNode } from 'react';
import { describeError, faultsOf } from '../services/problems';
import { BusyButton } from './BusyButton';
import { Dialog } from './Dialog';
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

/** Put `data-autofocus` on the first field. */
export function FormDialog(props: Props) {
  const { title, submitLabel, action, onSubmit, onClose, isGrave, children } = props;
  const isToldByField = Object.values(faultsOf(action.error)).includes(describeError(action.error));

  return (
    <Dialog title={title} onClose={onClose} closeOnClickOutside={false}>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          if (!action.isPending) onSubmit(event);
        }}
      >
        <Stack gap="sm">
          {children}
          {!isToldByField && <ProblemAlert error={action.error} />}
          <Group justify="flex-end" gap="xs" mt="xs">
            <Button variant="default" onClick={onClose}>
              Cancel
            </Button>
            <BusyButton type="submit" color={isGrave ? 'red' : undefined} isBusy={action.isPending}>
              {submitLabel}
            </BusyButton>
          </Group>
        </Stack>
      </form>
    </Dialog>
  );
}
