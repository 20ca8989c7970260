import Stripe from 'stripe';
import type { Processor } from '../processor';
import { stripeCharges } from './charges';
import { stripeSetups } from './setups';

interface StripeOptions {
  secretKey: string;
  webhookSecret?: string;
  /** Replaces Stripe's own address. */
  url?: string;
}

/** The SDK waits 80 s by default. A call that is cut short is finished by a later check. */
const TIMEOUT_MS = 10_000;

function addressOptions(url: string) {
  const { hostname, port, protocol } = new URL(url);
  const isPlain = protocol === 'http:';
  return {
    host: hostname,
    port: port || (isPlain ? 80 : 443),
    protocol: isPlain ? 'http' : 'https',
  } as const;
}

function subjectOf({ data: { object } }: Stripe.Event) {
  if ('object' in object && object.object === 'setup_intent') return { setupId: object.id };
  if ('object' in object && object.object === 'payment_intent') return { chargeId: object.id };
  const intent = 'payment_intent' in object ? object.payment_intent : null;
  return typeof intent === 'string' ? { chargeId: intent } : {};
}

export function stripeProcessor({ secretKey, webhookSecret = '', url }: StripeOptions): Processor {
  const stripe = new Stripe(secretKey, {
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
    ...(url && addressOptions(url)),
  });

  return {
    ...stripeCharges(stripe),
    ...stripeSetups(stripe),

    // An event only says where to look, so its order and its age do not matter.
    readWebhook(body, signature) {
      if (!webhookSecret) return;
      try {
        return subjectOf(stripe.webhooks.constructEvent(body, signature, webhookSecret));
      } catch (error) {
        if (error instanceof Stripe.errors.StripeSignatureVerificationError) return;
        throw error;
      }
    },
  };
}
