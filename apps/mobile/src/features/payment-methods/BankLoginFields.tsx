import { zodResolver } from '@hookform/resolvers/zod';
import { unwrap } from '@insurance/api-client';
import { bankAccountForm } from '@insurance/domain/payment-forms';
import { useImperativeHandle } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { stripe } from '../../platform/stripe';
import { apiAs, type Caller } from '../../services/api';
import { useAccount } from '../../services/session';
import { Notice } from '../../ui';
import { FormText } from '../../ui/form';
import { fromStripe, validValues, type FieldsProps } from './new-method';
import { useT } from './strings';

const holderForm = z.object({ holderName: bankAccountForm.shape.holderName });

interface Props extends FieldsProps {
  publishableKey: string;
  caller: Caller;
}

/** A bank account that is verified at once, by signing in to the bank in Stripe's window. */
export function BankLoginFields({ ref, publishableKey, caller }: Props) {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(holderForm),
    defaultValues: { holderName: useAccount()?.name ?? '' },
  });

  useImperativeHandle(ref, () => ({
    async tokenise() {
      const holder = await validValues(form);
      if (!holder) return null;
      const { clientSecret } = await unwrap(apiAs(caller).POST('/bank-logins'));
      const signingIn = stripe.signInToBank(publishableKey, clientSecret, holder.holderName);
      return fromStripe('bank', signingIn);
    },
  }));

  return (
    <>
      <FormText control={form.control} name="holderName" kind="name" label={t('bank.holder')} />
      <Notice quiet message={t('bank.login')} />
    </>
  );
}
