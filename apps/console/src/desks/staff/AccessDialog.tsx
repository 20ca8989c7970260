import { Text } from '@mantine/core';
import { api, unwrap, useAction, type Schemas } from '../../services';
import { FormDialog } from '../../ui';

const changes = {
  disable: {
    verb: 'Disable',
    done: 'Disabled',
    effect:
      'They are signed out at once. Their open claims stay in the queue, for a colleague to take.',
  },
  enable: {
    verb: 'Enable',
    done: 'Enabled',
    effect: 'Their password and authenticator work again.',
  },
  reinvite: {
    verb: 'Reinvite',
    done: 'Invitation sent',
    effect:
      'For a forgotten password or a lost phone. They are signed out, their password and authenticator stop working, and they get a new link by mail.',
  },
};
export type AccessChange = keyof typeof changes;

interface Props {
  change: AccessChange;
  member: Schemas['StaffMember'];
  onClose(): void;
}

export function AccessDialog({ change, member, onClose }: Props) {
  const { verb, done, effect } = changes[change];
  const path = { id: member.id };
  const changing = useAction(
    (_: void, header) =>
      change === 'reinvite'
        ? unwrap(api.POST('/staff/members/{id}/invitation', { params: { path, header } }))
        : unwrap(
            api.PATCH('/staff/members/{id}', {
              params: { path },
              body: { disabled: change === 'disable' },
            }),
          ),
    { done, onSuccess: onClose },
  );

  return (
    <FormDialog
      title={`${verb} ${member.name}?`}
      submitLabel={verb}
      isGrave={change !== 'enable'}
      action={changing}
      onSubmit={() => changing.mutate()}
      onClose={onClose}
    >
      <Text>{effect}</Text>
    </FormDialog>
  );
}
