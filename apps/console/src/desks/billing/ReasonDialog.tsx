import { describeInstrument } from '@insurance/domain/instrument';
import { staffReason } from '@insurance/domain/payment-forms';
import { Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { api, unwrap, useAction, validateWith } from '../../services';
import { FormDialog, showMoney } from '../../ui';
import type { StaffPayment } from './naming';

export type Decision = 'refund' | 'review';

interface Props {
  decision: Decision;
  payment: StaffPayment;
  onClose(): void;
}

function wordsFor({ decision, payment }: Props) {
  const amount = showMoney(payment.amount);
  return decision === 'refund'
    ? {
        title: `Refund ${payment.reference}`,
        effect: `${amount} goes back to the ${describeInstrument(payment, 'en')}, and is due again on policy ${payment.policyNumber}. This cannot be undone.`,
        submit: `Refund ${amount}`,
        done: 'Refund requested',
      }
    : {
        title: `Review ${payment.reference}`,
        effect: 'It leaves the stuck list. No money moves, and the balance stays as it is.',
        submit: 'Mark reviewed',
        done: 'Reviewed',
      };
}

export function ReasonDialog(props: Props) {
  const { decision, payment, onClose } = props;
  const words = wordsFor(props);
  const form = useForm({ initialValues: { reason: '' }, validate: validateWith(staffReason) });
  const params = { path: { id: payment.id } };
  const action = useAction(
    (body: { reason: string }) =>
      unwrap(api.POST(`/staff/payments/{id}/${decision}`, { params, body })),
    { done: words.done, form, onSuccess: onClose },
  );

  return (
    <FormDialog
      isGrave={decision === 'refund'}
      title={words.title}
      submitLabel={words.submit}
      action={action}
      onSubmit={form.onSubmit((values) => action.mutate(values))}
      onClose={onClose}
    >
      <Text>{words.effect}</Text>
      <Textarea
        data-autofocus
        label="Reason"
        description="Kept in the audit log"
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );
}
