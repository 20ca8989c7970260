import { zodResolver } from '@hookform/resolvers/zod';
import { bankAccountForm } from '@insurance/domain/payment-forms';
import { testBankAccounts, testBankToken, testRoutingNumber } from '@insurance/domain/test-gateway';
import { useImperativeHandle } from 'react';
import { useForm } from 'react-hook-form';
import { stripe } from '../../platform/stripe';
import { useAccount } from '../../services/session';
import { FormChoice, FormText } from '../../ui/form';
import { fromStripe, validValues, type FieldsProps } from './new-method';
import { useT } from './strings';
import { TestNumbers } from './TestNumbers';

/** A bank account by its numbers. With no key, they are the test gateway's. */
export function BankFields({
  ref,
  publishableKey,
}: FieldsProps & { publishableKey: string | null }) {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(bankAccountForm),
    defaultValues: {
      holderName: useAccount()?.name ?? '',
      accountType: 'checking' as const,
      routingNumber: '',
      accountNumber: '',
      accountNumberAgain: '',
    },
  });
  const { control } = form;

  useImperativeHandle(ref, () => ({
    async tokenise() {
      const account = await validValues(form);
      if (!account) return null;
      if (publishableKey) return fromStripe('bank', stripe.tokeniseBank(publishableKey, account));
      const last4 = account.accountNumber.slice(-4);
      return { method: 'bank', token: testBankToken(account.accountNumber), brand: null, last4 };
    },
  }));

  function fill(accountNumber: string) {
    form.reset({
      holderName: form.getValues('holderName') || t('demo.holder'),
      accountType: form.getValues('accountType'),
      routingNumber: testRoutingNumber,
      accountNumber,
      accountNumberAgain: accountNumber,
    });
  }

  return (
    <>
      <FormText control={control} name="holderName" kind="name" label={t('bank.holder')} />
      <FormChoice
        segmented
        control={control}
        name="accountType"
        label={t('bank.type')}
        options={[
          { value: 'checking', label: t('bank.checking') },
          { value: 'savings', label: t('bank.savings') },
        ]}
      />
      <FormText
        control={control}
        name="routingNumber"
        kind="digits"
        label={t('bank.routing')}
        hint={t('bank.routingHint')}
      />
      <FormText control={control} name="accountNumber" kind="digits" label={t('bank.number')} />
      <FormText control={control} name="accountNumberAgain" kind="digits" label={t('bank.again')} />
      {!publishableKey && (
        <TestNumbers
          message={t('demo.accounts')}
          numbers={Object.values(testBankAccounts)}
          onPick={fill}
        />
      )}
    </>
  );
}
