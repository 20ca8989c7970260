import { AUTHORISATION_VERSION } from '@insurance/domain/authorisation';
import { toDecimal, type Cents } from '@insurance/domain/money';
import { stripe } from '../../platform/stripe';
import type { NewMethod, SavedMethod } from '../payment-methods';
import type { Order } from './attempt';

/** What the payer is asked to confirm. */
export interface Draft {
  amount: Cents;
  means: NewMethod | SavedMethod;
  save: boolean;
  receiptEmail?: string;
}

export function orderFor(policyId: string, { amount, means, save, receiptEmail }: Draft): Order {
  return {
    policyId,
    amount: toDecimal(amount),
    method: means.method,
    ...('token' in means ? { paymentToken: means.token } : { savedMethodId: means.id }),
    ...(means.method === 'bank'
      ? { authorisationVersion: AUTHORISATION_VERSION }
      : { returnUrl: stripe.returnUrl }),
    ...(save && { save }),
    ...(receiptEmail && { receiptEmail }),
  };
}
