import { cardError, hasOnlineMandate, invalid, type Account } from './account';

export function setupIntents({ find, add, addIntent, emit }: Account) {
  function succeed(intent) {
    const saved = { customer: intent.customer, hasMandate: true, isUnverified: false };
    Object.assign(find(intent.payment_method), saved);
    Object.assign(intent, { status: 'succeeded', next_action: null });
    emit('setup_intent.succeeded', intent);
    return intent;
  }

  function fail(intent, error) {
    const change = { payment_method: null, next_action: null, last_setup_error: error };
    Object.assign(intent, { status: 'requires_payment_method', ...change });
    emit('setup_intent.setup_failed', intent);
    return cardError(error);
  }

  const routes = {
    'POST /v1/customers': () => add('cus', 'customer', {}),

    'POST /v1/payment_methods/:id/detach'(_params, method) {
      if (!method.customer) throw invalid();
      return Object.assign(method, { customer: null, hasMandate: false });
    },

    'POST /v1/setup_intents'(params) {
      const intent = addIntent('seti', 'setup_intent', params);
      if (params.confirm !== 'true') return intent;
      intent.returnUrl = params.return_url;
      const method = find(intent.payment_method);
      if (method.type !== 'card' && !hasOnlineMandate(params)) throw invalid();
      if (method.declines) throw fail(intent, method.declines);
      if (!method.challenges && !method.isUnverified) return succeed(intent);
      const type = method.challenges ? 'use_stripe_sdk' : 'verify_with_microdeposits';
      return Object.assign(intent, {
        status: 'requires_action',
        next_action: { type, [type]: {} },
      });
    },

    'GET /v1/setup_intents/:id': (_params, intent) => intent,

    // The codes and amounts are those of Stripe's test mode.
    'POST /v1/setup_intents/:id/verify_microdeposits'(params, intent) {
      if (!intent.next_action?.verify_with_microdeposits) {
        throw invalid('setup_intent_unexpected_state');
      }
      const proof = params.descriptor_code ?? `${params['amounts[0]']} ${params['amounts[1]']}`;
      if (proof === 'SM11AA' || proof === '32 45') return succeed(intent);
      if (proof !== 'SM33CC') {
        throw invalid('payment_method_microdeposit_verification_descriptor_code_mismatch');
      }
      const code = 'payment_method_microdeposit_verification_attempts_exceeded';
      fail(intent, { code });
      throw invalid(code);
    },
  };

  function answerChallenge(intent, passed: boolean) {
    if (passed) succeed(intent);
    else fail(intent, { code: 'setup_intent_authentication_failure' });
  }

  return { routes, answerChallenge };
}
