import type { Refusal } from '@insurance/domain/refusals';
import type Stripe from 'stripe';
import type { Charge, Processor } from '../processor';
import { judgeSucceeded } from './reversals';
import {
  expanded,
  isBankDebit,
  isRejection,
  orRejection,
  refusalFor,
  stripeTypes,
  toInstrument,
  toMandateData,
} from './translate';

type Charges = Pick<Processor, `${'open' | 'confirm' | 'read' | 'cancel' | 'refund'}Charge`>;

const DAY_MS = 86_400_000;
const WITH_CHARGE = { expand: ['latest_charge'] };

export function stripeCharges(stripe: Stripe): Charges {
  const intents = stripe.paymentIntents;
  const retrieve = (id: string) => intents.retrieve(id, WITH_CHARGE);

  /** The intent after a change, or as it stands if Stripe says that it is past changing. */
  async function after(id: string, change: Promise<Stripe.PaymentIntent>) {
    const result = await orRejection(change);
    return isRejection(result) ? retrieve(id) : result;
  }

  const cancel = (id: string) => after(id, intents.cancel(id, WITH_CHARGE));

  /** A failed intent can be tried again by whoever has its client secret, so it is closed first. */
  async function decline(id: string, refusal: Refusal): Promise<Charge> {
    const intent = await cancel(id);
    if (intent.status === 'canceled') return { state: 'declined', refusal };
    return { state: 'processing' };
  }

  async function judge(intent: Stripe.PaymentIntent): Promise<Charge> {
    const { id, status, client_secret: clientSecret, last_payment_error: error } = intent;
    const charge = expanded(intent.latest_charge);
    const refusal =
      refusalFor(error?.decline_code, error?.code, charge?.outcome?.reason, charge?.failure_code) ??
      'declined';

    if (status === 'requires_confirmation') return { state: 'unconfirmed' };
    if (status === 'requires_payment_method') return decline(id, refusal);
    if (status === 'succeeded' && charge) return judgeSucceeded(stripe, intent, charge);
    if (status === 'canceled') {
      return charge?.status === 'failed' ? { state: 'declined', refusal } : { state: 'cancelled' };
    }
    if (status === 'requires_action' && clientSecret) {
      if (isBankDebit(intent)) return decline(id, 'account_unverified');
      return { state: 'challenge', clientSecret };
    }
    if (status === 'processing' && isBankDebit(intent)) {
      return { state: 'accepted', hasCleared: false, recheckAt: new Date(Date.now() + DAY_MS) };
    }
    return { state: 'processing' };
  }

  return {
    async openCharge({ reference, amount, method, token, customer, willSave }) {
      const intent = await orRejection(
        intents.create({
          amount,
          currency: 'usd',
          allowed_payment_method_types: [stripeTypes[method]],
          payment_method: token,
          customer,
          setup_future_usage: willSave ? 'off_session' : undefined,
          description: `Insurance premium ${reference}`,
          metadata: { reference },
          expand: ['payment_method'],
        }),
      );
      if (isRejection(intent)) return;
      const paymentMethod = expanded(intent.payment_method);
      return paymentMethod && { id: intent.id, instrument: toInstrument(paymentMethod) };
    },

    // No payment method is sent, and Stripe takes a failed one off the intent, so a repeat cannot
    // become a second attempt.
    async confirmCharge(id, { mandate, isUnattended, returnUrl }) {
      const result = await orRejection(
        intents.confirm(id, {
          ...WITH_CHARGE,
          ...(isUnattended
            ? { off_session: true }
            : { use_stripe_sdk: true, return_url: returnUrl }),
          mandate_data: mandate && toMandateData(mandate),
        }),
      );
      if (!isRejection(result)) return judge(result);
      const intent = await retrieve(id);
      if (intent.status !== 'requires_confirmation') return judge(intent);
      return decline(id, refusalFor(result.code) ?? 'unusable');
    },

    readCharge: async (id) => judge(await retrieve(id)),

    async cancelCharge(id) {
      // Stripe can sometimes cancel a bank debit that is under way, which here counts as paid.
      const intent = await retrieve(id);
      const isWaiting = ['requires_confirmation', 'requires_action'].includes(intent.status);
      return judge(isWaiting ? await cancel(id) : intent);
    },

    // Stripe refuses to refund more than is left, so a repeat gives back nothing more.
    async refundCharge(id) {
      const charge = await judge(await retrieve(id));
      if (charge.state !== 'accepted' || !charge.hasCleared) return charge;
      await orRejection(stripe.refunds.create({ payment_intent: id }));
      return judge(await retrieve(id));
    },
  };
}
