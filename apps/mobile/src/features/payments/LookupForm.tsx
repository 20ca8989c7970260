import { zodResolver } from '@hookform/resolvers/zod';
import { problemOf, unwrap } from '@insurance/api-client';
import { demoPolicies } from '@insurance/domain/demo';
import { expressPayLookup } from '@insurance/domain/payment-forms';
import { useForm } from 'react-hook-form';
import { anonymous } from '../../services/api';
import { useDeployment, useInsurer } from '../../services/deployment';
import { describeError, problemCodeOf } from '../../services/errors';
import { useSubmit } from '../../services/forms';
import { useAppNavigation } from '../../services/navigation';
import { useOnline } from '../../services/online';
import {
  Button,
  CallButton,
  DemoHint,
  ErrorNotice,
  Heading,
  Notice,
  OfflineNotice,
  Screen,
} from '../../ui';
import { FormText } from '../../ui/form';
import type { Lookup } from './queries';
import { RecentPayments } from './RecentPayments';
import { useT } from './strings';

const WARN_AT_TRIES_LEFT = 2;

interface Props {
  /** What brought the payer back to this form. */
  cause: unknown;
  onFound(lookup: Lookup): void;
}

export function LookupForm({ cause, onFound }: Props) {
  const t = useT();
  const online = useOnline();
  const { demo } = useDeployment();
  const form = useForm({
    resolver: zodResolver(expressPayLookup),
    defaultValues: { policyNumber: '', zip: '' },
  });
  const { submit, busy, error } = useSubmit(form, async (body) =>
    onFound(await unwrap(anonymous.POST('/express-pay/lookup', { body }))),
  );
  const { control } = form;
  const { number, zip } = demoPolicies.auto;

  return (
    <Screen footer={<Button label={t('lookup.find')} busy={busy} onPress={submit} />}>
      <Heading variant="title">{t('lookup.title')}</Heading>
      {!online && !error && <OfflineNotice message={t('needsConnection')} />}
      <LookupFailure error={error ?? cause} />
      <FormText
        control={control}
        name="policyNumber"
        kind="identifier"
        label={t('lookup.number')}
        hint={t('lookup.numberHint')}
        onSubmitEditing={() => form.setFocus('zip')}
      />
      <FormText
        control={control}
        name="zip"
        kind="zip"
        label={t('lookup.zip')}
        hint={t('lookup.zipHint')}
        onSubmitEditing={submit}
      />
      {demo && (
        <DemoHint message={t('lookup.demo', { number, zip })}>
          <Button
            compact
            kind="secondary"
            label={t('lookup.fill')}
            onPress={() => form.reset({ policyNumber: number, zip })}
          />
        </DemoHint>
      )}
      <RecentPayments />
    </Screen>
  );
}

function LookupFailure({ error }: { error: unknown }) {
  const t = useT();
  const { navigate } = useAppNavigation();
  const { phones } = useInsurer();

  if (problemCodeOf(error) === 'unauthorized') return <Notice message={t('lookup.expired')} />;
  if (problemCodeOf(error) === 'express_pay_locked') {
    return (
      <Notice tone="danger" message={describeError(error)}>
        <Button kind="secondary" label={t('signIn')} onPress={() => navigate('PayBill')} />
        <CallButton phone={phones.service} />
      </Notice>
    );
  }
  const count = Number(problemOf(error)?.values?.triesLeft);
  if (count > 0 && count <= WARN_AT_TRIES_LEFT) {
    const message = `${describeError(error)} ${t('lookup.triesLeft', { count })}`;
    return <Notice tone="danger" message={message} />;
  }
  return <ErrorNotice error={error} />;
}
