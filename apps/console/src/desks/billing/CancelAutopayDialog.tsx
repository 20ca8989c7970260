import { autopayCancellation } from '@insurance/domain/payment-forms';
import { Text, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { api, unwrap, useAction, validateWith } from '../../services';
import { FormDialog } from '../../ui';

export function CancelAutopayDialog({ onClose }: { onClose(): void }) {
  const form = useForm({
    initialValues: { policyNumber: '', reason: '' },
    validate: validateWith(autopayCancellation),
  });
  const action = useAction(
    (body: typeof form.values) => unwrap(api.POST('/staff/autopay/cancel', { body })),
    { done: 'Autopay is off', form, onSuccess: onClose },
  );

  return (
    <FormDialog
      isGrave
      title="Stop autopay"
      submitLabel="Turn autopay off"
      action={action}
      onSubmit={form.onSubmit((values) => action.mutate(values))}
      onClose={onClose}
    >
      <Text>
        For a policyholder who asks. They get an email, and only they can turn it on again.
      </Text>
      <TextInput data-autofocus label="Policy number" {...form.getInputProps('policyNumber')} />
      <Textarea
        label="Reason"
        description="Kept in the audit log"
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
