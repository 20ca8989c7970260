/** Between Stripe's words and ours. */
import type { Instrument } from '@insurance/domain/instrument';
import type { PaymentMethod } from '@insurance/domain/payment';
import type { Refusal } from '@insurance/domain/refusals';
import Stripe from 'stripe';
import type { Mandate } from '../processor';

export const stripeTypes = { card: 'card', bank: 'us_bank_account' } as const satisfies Record<
  PaymentMethod,
  string
>;

export function isBankDebit(intent: Stripe.PaymentIntent) {
  return intent.payment_method_types.includes(stripeTypes.bank);
}

const brands: Record<string, string> = {
  amex: 'American Express',
  diners: 'Diners Club',
  discover: 'Discover',
  jcb: 'JCB',
  mastercard: 'Mastercard',
  unionpay: 'UnionPay',
  visa: 'Visa',
};

/** Error codes, decline codes and dispute reasons. Those that hint at fraud are left out on purpose. */
const refusalsByCode: Record<string, Refusal> = {
  insufficient_funds: 'insufficient_funds',
  expired_card: 'expired_card',
  incorrect_cvc: 'wrong_details',
  invalid_cvc: 'wrong_details',
  incorrect_number: 'wrong_details',
  incorrect_zip: 'wrong_details',
  authentication_required: 'authentication_failed',
  payment_intent_authentication_failure: 'authentication_failed',
  setup_intent_authentication_failure: 'authentication_failed',
  bank_account_unverified: 'account_unverified',
  payment_method_microdeposit_failed: 'account_unverified',
  payment_method_microdeposit_verification_attempts_exceeded: 'account_unverified',
  payment_method_microdeposit_verification_timeout: 'account_unverified',
  account_closed: 'account_closed',
  no_account: 'account_closed',
  invalid_account_number: 'account_closed',
  incorrect_account_details: 'account_closed',
  bank_account_unusable: 'account_closed',
  debit_not_authorized: 'disputed',
};

export function refusalFor(...codes: (string | null | undefined)[]): Refusal | undefined {
  return codes.map((code) => refusalsByCode[code ?? '']).find(Boolean);
}

/** A field that the request asked Stripe to expand. */
export function expanded<Value extends object>(field: Value | string | null): Value | undefined {
  return typeof field === 'string' || field === null ? undefined : field;
}

export function toInstrument({ card, us_bank_account: bank }: Stripe.PaymentMethod): Instrument {
  if (!card) {
    return {
      method: 'bank',
      brand: bank?.bank_name ?? null,
      last4: bank?.last4 ?? null,
      expiry: null,
    };
  }
  const expiry = `${card.exp_year}-${String(card.exp_month).padStart(2, '0')}`;
  return { method: 'card', brand: brands[card.brand] ?? null, last4: card.last4, expiry };
}

export function toMandateData({ address, userAgent, createdAt }: Mandate) {
  return {
    customer_acceptance: {
      type: 'online',
      accepted_at: Math.floor(createdAt.getTime() / 1000),
      online: { ip_address: address, user_agent: userAgent },
    },
  } as const;
}

type Rejection = Stripe.errors.StripeCardError | Stripe.errors.StripeInvalidRequestError;

export function isRejection(result: unknown): result is Rejection {
  return (
    result instanceof Stripe.errors.StripeCardError ||
    result instanceof Stripe.errors.StripeInvalidRequestError
  );
}

/** Gives back Stripe's firm no as a value. Any other failure leaves the result unknown, and is thrown. */
export function orRejection<Result>(call: Promise<Result>): Promise<Result | Rejection> {
  return call.catch((error: unknown) => {
    if (isRejection(error)) return error;
    throw error;
  });
}
