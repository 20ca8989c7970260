import { zodResolver } from '@hookform/resolvers/zod';
import { unwrap } from '@insurance/api-client';
import { passwordChangeFields, SHORTEST_PASSWORD } from '@insurance/domain/credentials';
import Check from 'lucide-react-native/icons/check';
import { useForm } from 'react-hook-form';
import { api } from '../../services/api';
import { useSubmit } from '../../services/forms';
import type { ScreenProps } from '../../services/navigation';
import { Button, ErrorNotice, Outcome, Screen } from '../../ui';
import { FormText } from '../../ui/form';
import { useT } from './strings';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(passwordChangeFields),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { submit, busy, error, sent } = useSubmit(form, (body) =>
    unwrap(api.PUT('/me/password', { body })),
  );

  if (sent) {
    return (
      <Screen
        footer={<Button label={t('password.done')} onPress={() => navigation.popTo('Settings')} />}
      >
        <Outcome
          icon={Check}
          tone="success"
          title={t('password.changed')}
          message={t('password.othersOut')}
        />
      </Screen>
    );
  }

  return (
    <Screen footer={<Button label={t('password.save')} busy={busy} onPress={submit} />}>
      <FormText
        control={form.control}
        name="currentPassword"
        kind="password"
        label={t('password.current')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('password.new')}
        hint={t('password.hint', { shortest: SHORTEST_PASSWORD })}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
    </Screen>
  );
}
