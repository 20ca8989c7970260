import { invitationFields } from '@insurance/domain/staff';
import { NativeSelect, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { api, unwrap, useAction, validateWith, type Schemas } from '../../services';
import { FormDialog } from '../../ui';

const roles = [
  { value: 'handler', label: 'Handler: works the desks' },
  { value: 'admin', label: 'Admin: also imports, staff and the audit trail' },
];

/** Edits `member`, or without one invites somebody. */
export function MemberDialog({
  member,
  onClose,
}: {
  member?: Schemas['StaffMember'];
  onClose(): void;
}) {
  const { name = '', email = '', role = 'handler', phone } = member ?? {};
  const initialValues = { name, email, role, phone: phone ?? '' };
  const toBody = (values: typeof initialValues) => ({
    ...values,
    phone: values.phone.trim() || null,
  });
  const form = useForm({
    initialValues,
    validate: (values) => validateWith(invitationFields)(toBody(values)),
  });
  const saving = useAction(
    (body: ReturnType<typeof toBody>, header) =>
      member
        ? unwrap(api.PATCH('/staff/members/{id}', { params: { path: { id: member.id } }, body }))
        : unwrap(api.POST('/staff/members', { params: { header }, body })),
    { done: member ? 'Saved' : 'Invitation sent', form, onSuccess: onClose },
  );

  return (
    <FormDialog
      title={member ? `Edit ${member.name}` : 'Invite a colleague'}
      submitLabel={member ? 'Save' : 'Send invitation'}
      action={saving}
      onSubmit={form.onSubmit((values) => saving.mutate(toBody(values)))}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="Customers see it on their claims."
        data-autofocus
        {...form.getInputProps('name')}
      />
      {!member && <TextInput label="Email" type="email" {...form.getInputProps('email')} />}
      <TextInput
        label="Direct phone"
        type="tel"
        description="Optional. Without it, customers call the claims line."
        {...form.getInputProps('phone')}
      />
      <NativeSelect label="Role" data={roles} {...form.getInputProps('role')} />
    </FormDialog>
  );
}
