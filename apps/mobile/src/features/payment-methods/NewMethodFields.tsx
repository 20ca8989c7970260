import type { PaymentMethod } from '@insurance/domain/payment';
import type { Caller } from '../../services/api';
import { refreshDeployment, useDeployment } from '../../services/deployment';
import { BankFields } from './BankFields';
import { BankLoginFields } from './BankLoginFields';
import type { FieldsProps } from './new-method';
import { ProcessorUnreachable, StripeCardFields } from './StripeCardFields';
import { TestCardFields } from './TestCardFields';

interface Props extends FieldsProps {
  method: PaymentMethod;
  caller: Caller;
  /** Stripe debits typed numbers only after small deposits, so they can be saved but cannot pay. */
  canWaitForDeposits?: boolean;
}

/** The fields of a card or bank account, for whichever processor this insurer uses. */
export function NewMethodFields({ ref, method, caller, canWaitForDeposits }: Props) {
  const { stripePublishableKey: key, demo } = useDeployment();

  // A fresh install has yet to hear which processor that is.
  if (!key && !demo) return <ProcessorUnreachable onRetry={() => void refreshDeployment()} />;

  if (method === 'card') {
    return key ? <StripeCardFields ref={ref} publishableKey={key} /> : <TestCardFields ref={ref} />;
  }
  if (key && !canWaitForDeposits) {
    return <BankLoginFields ref={ref} publishableKey={key} caller={caller} />;
  }
  return <BankFields ref={ref} publishableKey={key} />;
}
