import { zodResolver } from '@hookform/resolvers/zod';
import { email } from '@insurance/domain/fields';
import { useMutation } from '@tanstack/react-query';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import type { Caller } from '../../services/api';
import { useOnline } from '../../services/online';
import { Button, Card, Choice, ErrorNotice, OfflineNotice, Screen, Section } from '../../ui';
import { FormCheckbox, FormText } from '../../ui/form';
import {
  canPay,
  NewMethodFields,
  useMethodOptions,
  useNewMethodOptions,
  type SavedMethod,
  type TokenSource,
} from '../payment-methods';
import { AmountField } from './AmountField';
import { BillSign } from './BillSign';
import { Confirmation } from './Confirmation';
import { orderFor, type Draft } from './draft';
import type { Bill } from './queries';
import { useT } from './strings';
import { useAmount } from './use-amount';
import type { PaymentFlow } from './use-payment-flow';
import { NotInForce } from './Warnings';

const extrasForm = z.object({
  save: z.boolean(),
  receiptEmail: z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(email.optional()),
});

export interface PaymentFormProps {
  flow: PaymentFlow;
  bill: Bill;
  caller: Caller;
  /** The policyholder's initials, for a guest. */
  holder?: string;
  savedMethods?: SavedMethod[];
  /** Where else to go from this bill. */
  links?: ReactNode;
}

/** The one form of Pay Bill and Express Pay. */
export function PaymentForm(props: PaymentFormProps) {
  const { flow, bill, caller, savedMethods = [] } = props;
  const t = useT();
  const online = useOnline();
  const isGuest = !('accountId' in caller);
  const hasSaved = savedMethods.length > 0;
  const options = [
    ...useMethodOptions(savedMethods),
    ...useNewMethodOptions(hasSaved ? 'new' : 'plain'),
  ];

  const amount = useAmount(bill);
  const [choice, setChoice] = useState(savedMethods.find(canPay)?.id ?? 'card');
  const saved = savedMethods.find(({ id }) => id === choice);
  const newMethod = choice === 'bank' ? 'bank' : 'card';
  // The choice shows at once, and its fields follow.
  const typedMethod = useDeferredValue(saved ? null : newMethod);
  const fields = useRef<TokenSource>(null);
  const form = useForm({
    resolver: zodResolver(extrasForm),
    defaultValues: { save: false, receiptEmail: '' },
  });

  const review = useMutation({
    async mutationFn(extras: z.output<typeof extrasForm>): Promise<Draft | null> {
      const means = saved ?? (await fields.current?.tokenise());
      if (!means || amount.value === undefined) return null;
      Keyboard.dismiss();
      return { ...extras, save: extras.save && !saved, amount: amount.value, means };
    },
  });

  // The button is busy until the confirmation has been drawn.
  const isConfirming = useDeferredValue(Boolean(review.data));
  const isReviewing = review.isPending || (Boolean(review.data) && !isConfirming);

  function startReview() {
    flow.clearError();
    void form.handleSubmit((extras) => review.mutate(extras))();
  }

  function pay(draft: Draft) {
    review.reset();
    flow.pay({ order: orderFor(bill.policyId, draft), caller, policyNumber: bill.policyNumber });
  }

  const error = review.error ?? flow.error;
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('review')}
            disabled={amount.value === undefined}
            busy={isReviewing || flow.isSending}
            onPress={startReview}
          />
        </>
      }
    >
      {!online && !error && <OfflineNotice message={t('needsConnection')} />}
      <BillSign bill={bill} holder={props.holder} />
      <NotInForce bill={bill} />
      <AmountField bill={bill} amount={amount} />
      <Section title={t('payWith')}>
        <Choice
          hideLabel
          segmented={!hasSaved}
          label={t('payWith')}
          options={options}
          value={saved?.id ?? newMethod}
          onChange={setChoice}
        />
      </Section>
      {typedMethod && <NewMethodFields ref={fields} method={typedMethod} caller={caller} />}
      {typedMethod && !isGuest && (
        <Card>
          <FormCheckbox control={form.control} name="save" label={t(`save.${typedMethod}`)} />
        </Card>
      )}
      {isGuest && (
        <FormText control={form.control} name="receiptEmail" kind="email" label={t('email')} />
      )}
      {props.links}
      {review.data && isConfirming && !flow.attempt && (
        <Confirmation bill={bill} draft={review.data} onPay={pay} onClose={review.reset} />
      )}
    </Screen>
  );
}
