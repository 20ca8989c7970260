import { zodResolver } from '@hookform/resolvers/zod';
import { authorisationText } from '@insurance/domain/authorisation';
import type { PaymentMethod } from '@insurance/domain/payment';
import Landmark from 'lucide-react-native/icons/landmark';
import { useDeferredValue, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { callerNow } from '../../services/api';
import { useDeployment } from '../../services/deployment';
import { useLanguage } from '../../services/i18n';
import type { ScreenProps } from '../../services/navigation';
import { Button, Card, Choice, ErrorNotice, Outcome, Screen, Text } from '../../ui';
import { FormText } from '../../ui/form';
import { nameForm } from './MethodSheet';
import { useNewMethodOptions } from './naming';
import { validValues, type TokenSource } from './new-method';
import { NewMethodFields } from './NewMethodFields';
import { useT } from './strings';
import { useAddMethod } from './use-add-method';

export function AddMethodScreen({ navigation }: ScreenProps<'AddPaymentMethod'>) {
  const t = useT();
  const language = useLanguage();
  const { insurer, stripePublishableKey } = useDeployment();
  const kinds = useNewMethodOptions('plain');
  const [choice, setChoice] = useState<PaymentMethod>('card');
  // The choice shows at once, and its fields follow.
  const method = useDeferredValue(choice);
  const [byDeposits, setByDeposits] = useState(false);
  const fields = useRef<TokenSource>(null);
  const form = useForm({ resolver: zodResolver(nameForm), defaultValues: { name: '' } });

  const add = useAddMethod(async () => {
    const named = await validValues(form);
    const tokenised = named && (await fields.current?.tokenise());
    return tokenised ? { ...tokenised, ...named } : null;
  });

  function leave() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('PaymentMethods');
  }

  function save() {
    add.mutate(undefined, { onSuccess: (saved) => saved?.status === 'ready' && leave() });
  }

  if (add.data?.status === 'verifying') {
    return (
      <Screen footer={<Button label={t('done')} onPress={leave} />}>
        <Outcome
          icon={Landmark}
          tone="warning"
          title={t('verify.next')}
          message={t('verify.wait')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={add.error} />
          <Button label={t(`save.${method}`)} busy={add.isPending} onPress={save} />
        </>
      }
    >
      <Choice segmented label={t('kind')} options={kinds} value={choice} onChange={setChoice} />
      {method === 'bank' && stripePublishableKey !== null && (
        <Choice
          label={t('verify.how')}
          value={byDeposits}
          onChange={setByDeposits}
          options={[
            { value: false, label: t('verify.login'), detail: t('verify.loginDetail') },
            { value: true, label: t('verify.typed'), detail: t('verify.typedDetail') },
          ]}
        />
      )}
      <NewMethodFields
        ref={fields}
        method={method}
        caller={callerNow()}
        canWaitForDeposits={byDeposits}
      />
      <FormText control={form.control} name="name" label={t('name')} hint={t('nameHint')} />
      {method === 'bank' && (
        <Card>
          <Text variant="caption">
            {authorisationText({ kind: 'savedBank' }, insurer, language)}
          </Text>
        </Card>
      )}
    </Screen>
  );
}
