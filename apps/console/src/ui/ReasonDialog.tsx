import { Text, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { z } from 'zod';
import { useAction, validateWith } from '../services';
import { FormDialog } from './FormDialog';

type Answers<Name extends string> = Record<Name | 'reason', string>;

interface Props<Name extends string> {
  title: string;
  /** What will happen. */
  effect?: string;
  /** Labels by name, for what is asked before the reason. */
  fields?: Record<Name, string>;
  /** Who gets to read the reason. */
  hint?: string;
  submitLabel: string;
  /** Announced when it has worked. */
  done: string;
  isGrave?: boolean;
  /** The one that the API runs too. */
  schema: z.ZodType;
  send(body: Answers<Name>): Promise<unknown>;
  onClose(): void;
}

/** A decision that staff have to give a reason for. */
export function ReasonDialog<Name extends string = never>(props: Props<Name>) {
  const { effect, fields, hint = 'Kept in the audit trail', done, schema, send, ...dialog } = props;
  const labels = Object.entries<string>(fields ?? {});
  const form = useForm<Record<string, string>>({
    initialValues: { ...Object.fromEntries(labels.map(([name]) => [name, ''])), reason: '' },
    validate: validateWith(schema),
  });
  const action = useAction(send, { done, form, onSuccess: dialog.onClose });

  return (
    <FormDialog
      {...dialog}
      action={action}
      onSubmit={form.onSubmit((values) => action.mutate(values as Answers<Name>))}
    >
      {effect && <Text>{effect}</Text>}
      {labels.map(([name, label]) => (
        <TextInput key={name} data-autofocus label={label} {...form.getInputProps(name)} />
      ))}
      <Textarea
        data-autofocus
        label="Reason"
        description={hint}
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
