import { zodResolver } from '@hookform/resolvers/zod';
import { unwrap } from '@insurance/api-client';
import { resetFields } from '@insurance/domain/credentials';
import { useForm } from 'react-hook-form';
import { deviceName } from '../../platform/device-name';
import { anonymous } from '../../services/api';
import { useSubmit } from '../../services/forms';
import { knownAccount } from '../../services/session';
import { Button, ErrorNotice, Screen, Text } from '../../ui';
import { FormText } from '../../ui/form';
import { CodeForm, type CodeAndPassword } from './CodeForm';
import { useT } from './strings';

const sendCode = (body: { email: string }) =>
  unwrap(anonymous.POST('/auth/password-reset/code', { body }));

const resetPassword = (typed: CodeAndPassword & { email: string }) =>
  unwrap(anonymous.POST('/auth/password-reset', { body: { ...typed, deviceName: deviceName() } }));

export function ResetPasswordScreen() {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(resetFields),
    defaultValues: { email: knownAccount.get()?.account.email ?? '' },
  });
  const { submit, busy, error, sent, reset } = useSubmit(form, sendCode);

  if (sent) {
    const { email } = sent;
    return (
      <CodeForm
        sent={t('reset.sent', { subject: email })}
        finishLabel={t('reset.finish')}
        sendAgain={() => sendCode({ email })}
        finish={(typed) => resetPassword({ ...typed, email })}
        onCorrect={reset}
      />
    );
  }

  return (
    <Screen footer={<Button label={t('code.send')} busy={busy} onPress={submit} />}>
      <Text>{t('reset.intro')}</Text>
      <FormText
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
    </Screen>
  );
}
