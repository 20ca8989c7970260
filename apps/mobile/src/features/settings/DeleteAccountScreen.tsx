import { zodResolver } from '@hookform/resolvers/zod';
import { unwrap } from '@insurance/api-client';
import { deletionFields } from '@insurance/domain/credentials';
import { useForm } from 'react-hook-form';
import { api } from '../../services/api';
import { useSubmit } from '../../services/forms';
import { removeAccount, signOutNotices, useAccount } from '../../services/session';
import { Button, Card, ErrorNotice, Heading, Screen, Text, useConfirm } from '../../ui';
import { FormText } from '../../ui/form';
import { useT } from './strings';

export function DeleteAccountScreen() {
  const t = useT();
  const confirm = useConfirm();
  const account = useAccount();
  const form = useForm({
    resolver: zodResolver(deletionFields),
    defaultValues: { currentPassword: '' },
  });

  const { submit, busy, error } = useSubmit(form, async (body) => {
    if (!account) return;
    const { warnings } = await signOutNotices(account.id);
    const agreed = await confirm({
      title: t('deletion.confirm'),
      message: [...warnings, t('deletion.confirmHelp')].join('\n\n'),
      confirmLabel: t('deletion.action'),
      danger: true,
    });
    if (!agreed) return;
    await unwrap(api.POST('/me/deletion', { body }));
    await removeAccount('deleted');
  });

  return (
    <Screen
      footer={<Button kind="danger" label={t('deletion.action')} busy={busy} onPress={submit} />}
    >
      <Card>
        <Heading>{t('deletion.goes')}</Heading>
        <Text>{t('deletion.goesDetail')}</Text>
        <Heading>{t('deletion.stays')}</Heading>
        <Text>{t('deletion.staysDetail')}</Text>
        <Text color="inkMuted">{t('deletion.again')}</Text>
      </Card>
      <FormText
        control={form.control}
        name="currentPassword"
        kind="password"
        label={t('deletion.password')}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
    </Screen>
  );
}
