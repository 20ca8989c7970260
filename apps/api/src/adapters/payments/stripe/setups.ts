import type Stripe from 'stripe';
import type { Processor, Setup } from '../processor';
import {
  expanded,
  isRejection,
  orRejection,
  refusalFor,
  stripeTypes,
  toInstrument,
  toMandateData,
} from './translate';

type Setups = Omit<Processor, `${string}Charge` | 'readWebhook' | 'answerTestChallenge'>;

const WITH_METHOD = { expand: ['payment_method'] };

function toSetup(intent: Stripe.SetupIntent): Setup {
  const { id, status, client_secret: clientSecret, last_setup_error: error } = intent;
  const paymentMethod = expanded(intent.payment_method);
  const setup = { id, instrument: paymentMethod && toInstrument(paymentMethod) };

  if (status === 'succeeded') return { ...setup, state: 'ready' };
  if (status === 'requires_payment_method' || status === 'canceled') {
    const refusal = refusalFor(error?.decline_code, error?.code) ?? 'declined';
    return { ...setup, state: 'declined', refusal };
  }
  if (intent.next_action?.verify_with_microdeposits) return { ...setup, state: 'verifying' };
  if (status === 'requires_action' && clientSecret) {
    return { ...setup, state: 'challenge', clientSecret };
  }
  return { ...setup, state: 'processing' };
}

export function stripeSetups(stripe: Stripe): Setups {
  const intents = stripe.setupIntents;
  const readSetup = async (id: string) => toSetup(await intents.retrieve(id, WITH_METHOD));

  return {
    readSetup,

    async addCustomer(customerId) {
      return (await stripe.customers.create({ metadata: { customerId } })).id;
    },

    async saveMethod({ customer, method, token, mandate, returnUrl }) {
      const order: Stripe.SetupIntentCreateParams = {
        ...WITH_METHOD,
        allowed_payment_method_types: [stripeTypes[method]],
        customer,
        payment_method: token,
        usage: 'off_session',
        confirm: true,
        use_stripe_sdk: true,
        return_url: returnUrl,
        mandate_data: mandate && toMandateData(mandate),
      };
      const result = await orRejection(intents.create(order));
      if (!isRejection(result)) return toSetup(result);
      const otherwise = result.type === 'StripeCardError' ? 'declined' : 'unusable';
      return {
        state: 'declined',
        refusal: refusalFor(result.decline_code, result.code) ?? otherwise,
      };
    },

    async verifySetup(id, proof) {
      const answer = 'code' in proof ? { descriptor_code: proof.code } : proof;
      await orRejection(intents.verifyMicrodeposits(id, answer));
      return readSetup(id);
    },

    async forgetMethod(token) {
      // Stripe rejects this for a method that is not attached, which is as good.
      await orRejection(stripe.paymentMethods.detach(token));
    },

    // The intent is never confirmed. It only lets the device turn a bank sign-in into a token.
    async startBankLogin() {
      const { client_secret: clientSecret } = await intents.create({
        allowed_payment_method_types: [stripeTypes.bank],
        payment_method_options: {
          us_bank_account: {
            verification_method: 'instant',
            financial_connections: { permissions: ['payment_method'] },
          },
        },
      });
      if (!clientSecret) throw new Error('Stripe gave no client secret');
      return clientSecret;
    },
  };
}
