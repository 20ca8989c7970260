import { describeInstrument } from '@insurance/domain/instrument';
import { cents, formatMoney, fromDecimal } from '@insurance/domain/money';
import { autopayCancellation, staffReason } from '@insurance/domain/payment-forms';
import { api, unwrap } from '../../services';
import { ReasonDialog } from '../../ui';
import type { StaffPayment } from './naming';

interface DialogProps {
  payment: StaffPayment;
  onClose(): void;
}

export function RefundDialog({ payment, onClose }: DialogProps) {
  const amount = formatMoney(
    cents(fromDecimal(payment.amount) - fromDecimal(payment.partRefunded)),
  );
  const params = { path: { id: payment.id } };
  return (
    <ReasonDialog
      isGrave
      title={`Refund ${payment.reference}`}
      effect={`${amount} goes back to the ${describeInstrument(payment, 'en')}, and is due again on policy ${payment.policyNumber}. This cannot be undone.`}
      submitLabel={`Refund ${amount}`}
      done="Refund requested"
      schema={staffReason}
      send={(body) => unwrap(api.POST('/staff/payments/{id}/refund', { params, body }))}
      onClose={onClose}
    />
  );
}

export function ReviewDialog({ payment, onClose }: DialogProps) {
  const params = { path: { id: payment.id } };
  return (
    <ReasonDialog
      title={`Review ${payment.reference}`}
      effect="It leaves the stuck list. No money moves, and the balance stays as it is."
      submitLabel="Mark reviewed"
      done="Reviewed"
      schema={staffReason}
      send={(body) => unwrap(api.POST('/staff/payments/{id}/review', { params, body }))}
      onClose={onClose}
    />
  );
}

export function CancelAutopayDialog({ onClose }: { onClose(): void }) {
  return (
    <ReasonDialog
      isGrave
      title="Stop autopay"
      effect="For a policyholder who asks. They get an email, and only they can turn it on again."
      fields={{ policyNumber: 'Policy number' }}
      submitLabel="Turn autopay off"
      done="Autopay is off"
      schema={autopayCancellation}
      send={(body) => unwrap(api.POST('/staff/autopay/cancel', { body }))}
      onClose={onClose}
    />
  );
}
