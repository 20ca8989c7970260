import type { PaymentMethodResult, StripeCardElement, Stripe as StripeJs } from '@stripe/stripe-js';
// The package's main entry fetches Stripe.js as soon as it is imported. This one waits to be asked.
import { loadStripe } from '@stripe/stripe-js/pure';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CardInputProps, Stripe, Tokenised } from './stripe-contract';

const loaded = new Map<string, StripeJs>();

/** An element works only with the instance that made it. A failed load is tried afresh. */
async function stripeJs(publishableKey: string): Promise<StripeJs> {
  const instance = loaded.get(publishableKey) ?? (await loadStripe(publishableKey));
  if (!instance) throw new Error('Stripe.js did not start');
  const first = loaded.get(publishableKey) ?? instance;
  loaded.set(publishableKey, first);
  return first;
}

function tokenisedFrom({ paymentMethod, error }: PaymentMethodResult): Tokenised {
  if (error) return { refusal: error.message };
  const details = paymentMethod.card ?? paymentMethod.us_bank_account;
  return { token: paymentMethod.id, last4: details?.last4 ?? null };
}

export const stripe: Stripe = {
  async tokeniseBank(publishableKey, account) {
    const instance = await stripeJs(publishableKey);
    const result = await instance.createPaymentMethod({
      type: 'us_bank_account',
      billing_details: { name: account.holderName },
      us_bank_account: {
        account_holder_type: 'individual',
        account_type: account.accountType,
        routing_number: account.routingNumber,
        account_number: account.accountNumber,
      },
    });
    return tokenisedFrom(result);
  },

  async signInToBank(publishableKey, clientSecret, holderName) {
    const instance = await stripeJs(publishableKey);
    const { setupIntent, error } = await instance.collectBankAccountForSetup({
      clientSecret,
      params: {
        payment_method_type: 'us_bank_account',
        payment_method_data: { billing_details: { name: holderName } },
      },
      expand: ['payment_method'],
    });
    if (error) return { refusal: error.message };

    // Closing the window is no error: the intent is left without a method.
    const paymentMethod = setupIntent.payment_method;
    if (typeof paymentMethod === 'string') return { token: paymentMethod, last4: null };
    return paymentMethod && tokenisedFrom({ paymentMethod });
  },

  async authenticate(publishableKey, clientSecret) {
    await (await stripeJs(publishableKey)).handleNextAction({ clientSecret });
  },
};

/** Stripe's field, in a frame of Stripe's that this page cannot read. */
export function CardInput({ ref, publishableKey, label, colors, onUnavailable }: CardInputProps) {
  const holder = useRef<HTMLDivElement>(null);
  const element = useRef<StripeCardElement>(null);
  const giveUp = useEffectEvent(onUnavailable);
  const { text, placeholder, error } = colors;
  const currentStyle = useEffectEvent(() => ({
    base: { fontSize: '17px', color: text, '::placeholder': { color: placeholder } },
    invalid: { color: error },
  }));

  useEffect(() => {
    let isShown = true;
    function mount(instance: StripeJs) {
      if (!isShown || !holder.current) return;
      // Stripe would word its field and errors in the browser's language, which may not be the app's.
      const locale = document.documentElement.lang === 'es' ? 'es-419' : 'en';
      element.current = instance.elements({ locale }).create('card', { style: currentStyle() });
      element.current.mount(holder.current);
    }
    stripeJs(publishableKey)
      .then(mount)
      .catch(() => giveUp());

    return () => {
      isShown = false;
      element.current?.destroy();
      element.current = null;
    };
  }, [publishableKey]);

  useEffect(() => {
    element.current?.update({ style: currentStyle() });
  }, [text, placeholder, error]);

  useImperativeHandle(ref, () => ({
    async tokenise() {
      const instance = await stripeJs(publishableKey);
      const card = element.current;
      if (!card) return { refusal: undefined };
      return tokenisedFrom(await instance.createPaymentMethod({ type: 'card', card }));
    },
  }));

  return <div ref={holder} role="group" aria-label={label} />;
}
