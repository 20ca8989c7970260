import { describeInstrument } from '@insurance/domain/instrument';
import { holderLookup, staffReason } from '@insurance/domain/payment-forms';
import { NativeSelect, Text, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState } from 'react';
import { api, unwrap, useAction, validateWith, type Schemas } from '../../services';
import { FormDialog } from '../../ui';

/** Asks whose method first, and then which. */
export function RemoveMethodDialog({ onClose }: { onClose(): void }) {
  const [holder, setHolder] = useState<Schemas['HolderMethods']>();
  const form = useForm({
    initialValues: { policyNumber: '', id: '', reason: '' },
    validate: validateWith(holder ? staffReason : holderLookup),
  });

  const find = useAction(
    ({ policyNumber }: typeof form.values) =>
      unwrap(api.GET('/staff/payment-methods', { params: { query: { policyNumber } } })),
    {
      form,
      onSuccess(found) {
        const [first] = found.methods;
        if (!first)
          return form.setFieldError('policyNumber', `${found.holderName} has saved none.`);
        form.setFieldValue('id', first.id);
        setHolder(found);
      },
    },
  );
  const remove = useAction(
    ({ id, reason }: typeof form.values) =>
      unwrap(
        api.POST('/staff/payment-methods/{id}/remove', {
          params: { path: { id } },
          body: { reason },
        }),
      ),
    { done: 'Method removed', form, onSuccess: onClose },
  );
  const action = holder ? remove : find;

  return (
    <FormDialog
      isGrave={holder !== undefined}
      title="Remove a saved method"
      submitLabel={holder ? 'Remove method' : 'Find methods'}
      action={action}
      onSubmit={form.onSubmit((values) => action.mutate(values))}
      onClose={onClose}
    >
      <Text>
        For a policyholder who revokes a card or bank account. Any autopay that uses it stops, and
        they get an email.
      </Text>
      {holder ? (
        <>
          <NativeSelect
            autoFocus
            label="Card or account"
            description={`Saved by ${holder.holderName}`}
            data={holder.methods.map((method) => ({
              value: method.id,
              label: describeInstrument(method, 'en'),
            }))}
            {...form.getInputProps('id')}
          />
          <Textarea
            label="Reason"
            description="Kept in the audit trail"
            {...form.getInputProps('reason')}
          />
        </>
      ) : (
        <TextInput data-autofocus label="Policy number" {...form.getInputProps('policyNumber')} />
      )}
    </FormDialog>
  );
}
