import { zodResolver } from '@hookform/resolvers/zod';
import { unwrap } from '@insurance/api-client';
import { depositProofRequest } from '@insurance/domain/payment-forms';
import { testDepositCode } from '@insurance/domain/test-gateway';
import { useForm } from 'react-hook-form';
import { api } from '../../services/api';
import { useDeployment } from '../../services/deployment';
import { WordedError } from '../../services/errors';
import { useSubmit } from '../../services/forms';
import { Button, DemoHint, Divider, ErrorNotice, Text } from '../../ui';
import { FormText } from '../../ui/form';
import { useT } from './strings';

export function VerifyDeposit({ id, onVerified }: { id: string; onVerified(): Promise<void> }) {
  const t = useT();
  const { stripePublishableKey } = useDeployment();
  const form = useForm({
    resolver: zodResolver(depositProofRequest, undefined, { raw: true }),
    defaultValues: { proof: '' },
  });
  const { submit, busy, error } = useSubmit(form, async (body) => {
    const { refusalReason } = await unwrap(
      api.POST('/payment-methods/{id}/verify', { params: { path: { id } }, body }),
    );
    if (refusalReason) throw new WordedError(refusalReason);
    await onVerified();
  });

  return (
    <>
      <Text>{t('verify.help')}</Text>
      <FormText
        control={form.control}
        name="proof"
        kind="identifier"
        label={t('verify.proof')}
        onSubmitEditing={submit}
      />
      {!stripePublishableKey && <DemoHint message={t('demo.code', { code: testDepositCode })} />}
      <ErrorNotice error={error} />
      <Button label={t('verify.action')} busy={busy} onPress={submit} />
      <Divider />
    </>
  );
}
