import { zodResolver } from '@hookform/resolvers/zod';
import { unwrap } from '@insurance/api-client';
import { activationFields } from '@insurance/domain/credentials';
import { demoNewcomer } from '@insurance/domain/demo';
import { useForm } from 'react-hook-form';
import { deviceName } from '../../platform/device-name';
import { anonymous } from '../../services/api';
import { useDeployment } from '../../services/deployment';
import { useSubmit } from '../../services/forms';
import { Button, DemoHint, ErrorNotice, Screen, Text } from '../../ui';
import { FormText } from '../../ui/form';
import { CodeForm, type CodeAndPassword } from './CodeForm';
import { useT } from './strings';

const sendCode = (body: { policyNumber: string }) =>
  unwrap(anonymous.POST('/auth/activation/code', { body }));

const activate = (typed: CodeAndPassword & { policyNumber: string }) =>
  unwrap(anonymous.POST('/auth/activation', { body: { ...typed, deviceName: deviceName() } }));

export function ActivateScreen() {
  const t = useT();
  const { demo } = useDeployment();
  const form = useForm({
    resolver: zodResolver(activationFields),
    defaultValues: { policyNumber: '' },
  });
  const { submit, busy, error, sent, reset } = useSubmit(form, sendCode);

  if (sent) {
    const { policyNumber } = sent;
    return (
      <CodeForm
        sent={t('activation.sent', { subject: policyNumber })}
        finishLabel={t('activation.finish')}
        sendAgain={() => sendCode({ policyNumber })}
        finish={(typed) => activate({ ...typed, policyNumber })}
        onCorrect={reset}
      />
    );
  }

  return (
    <Screen footer={<Button label={t('code.send')} busy={busy} onPress={submit} />}>
      <Text>{t('activation.intro')}</Text>
      <FormText
        control={form.control}
        name="policyNumber"
        kind="identifier"
        label={t('activation.policyNumber')}
        hint={t('activation.policyHint')}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      {demo && (
        <DemoHint message={t('demo.newcomer')}>
          <Button
            compact
            kind="secondary"
            label={demoNewcomer.policyNumber}
            onPress={() => form.reset({ policyNumber: demoNewcomer.policyNumber })}
          />
        </DemoHint>
      )}
    </Screen>
  );
}
