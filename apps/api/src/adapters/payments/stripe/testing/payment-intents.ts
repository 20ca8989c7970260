import { cardError, hasOnlineMandate, invalid, type Account } from './account';

const CANCELABLE = ['requires_payment_method', 'requires_confirmation', 'requires_action'];

export function paymentIntents({ find, add, addIntent, all, emit }: Account) {
  function charge(intent, status: string) {
    const fields = { payment_intent: intent.id, status, amount_refunded: 0, disputed: false };
    const made = add('ch', 'charge', fields);
    intent.latest_charge = made.id;
    return made;
  }

  function accept(intent) {
    const method = find(intent.payment_method);
    const isCard = method.type === 'card';
    charge(intent, isCard ? 'succeeded' : 'pending');
    Object.assign(intent, { status: isCard ? 'succeeded' : 'processing', next_action: null });
    if (intent.setup_future_usage) {
      Object.assign(method, { customer: intent.customer, hasMandate: true });
    }
    emit(`payment_intent.${intent.status}`, intent);
    return intent;
  }

  function fail(intent, error, failed = undefined) {
    const outcome = { reason: error.decline_code };
    if (failed) Object.assign(failed, { status: 'failed', failure_code: error.code, outcome });
    const change = { payment_method: null, next_action: null, last_payment_error: error };
    Object.assign(intent, { status: 'requires_payment_method', ...change });
    emit('payment_intent.payment_failed', intent);
    return cardError(error);
  }

  function awaitAction(intent, type: string) {
    Object.assign(intent, { status: 'requires_action', next_action: { type, [type]: {} } });
    emit('payment_intent.requires_action', intent);
    return intent;
  }

  function refund(intent, amount?: number) {
    const paid = find(intent.latest_charge);
    if (paid.disputed) throw invalid('charge_disputed');
    if (paid.amount_refunded === intent.amount) throw invalid('charge_already_refunded');
    const fields = {
      payment_intent: intent.id,
      amount: amount ?? intent.amount - paid.amount_refunded,
    };
    paid.amount_refunded += fields.amount;
    emit('charge.refunded', paid);
    return add('re', 'refund', { ...fields, status: 'succeeded' });
  }

  const list = (kind: string) => (params) => ({
    object: 'list',
    has_more: false,
    data: all(kind).filter((item) => item.payment_intent === params.payment_intent),
  });

  const routes = {
    'POST /v1/payment_intents'(params) {
      const amount = Number(params.amount);
      if (!(amount >= 50 && amount <= 99_999_999) || params.currency !== 'usd') throw invalid();
      return Object.assign(addIntent('pi', 'payment_intent', params), {
        amount,
        metadata: { reference: params['metadata[reference]'] },
        setup_future_usage: params.setup_future_usage ?? null,
        latest_charge: null,
        last_payment_error: null,
      });
    },

    'GET /v1/payment_intents/:id': (_params, intent) => intent,

    'POST /v1/payment_intents/:id/confirm'(params, intent) {
      if (!['requires_confirmation', 'requires_action'].includes(intent.status)) {
        throw invalid('payment_intent_unexpected_state');
      }
      intent.returnUrl = params.return_url;
      const method = find(intent.payment_method);
      if (method.type !== 'card' && !method.hasMandate && !hasOnlineMandate(params)) {
        throw invalid();
      }
      if (method.isUnverified) return awaitAction(intent, 'verify_with_microdeposits');
      if (method.challenges && !params.off_session) return awaitAction(intent, 'use_stripe_sdk');
      const error = method.challenges ? { code: 'authentication_required' } : method.declines;
      if (error) throw fail(intent, error, charge(intent, 'failed'));
      return accept(intent);
    },

    'POST /v1/payment_intents/:id/cancel'(_params, intent) {
      if (!CANCELABLE.includes(intent.status)) throw invalid('payment_intent_unexpected_state');
      Object.assign(intent, { status: 'canceled', next_action: null, last_payment_error: null });
      emit('payment_intent.canceled', intent);
      return intent;
    },

    'POST /v1/refunds': (params) => refund(find(params.payment_intent)),
    'GET /v1/refunds': list('refund'),
    'GET /v1/disputes': list('dispute'),
  };

  /** What payers, banks and people at Stripe's dashboard do. */
  const world = {
    answerChallenge(intent, passed: boolean) {
      if (passed) accept(intent);
      else fail(intent, { code: 'payment_intent_authentication_failure' });
    },

    /** Days pass, and every bank debit under way clears or bounces. */
    clearDebits() {
      for (const intent of all('payment_intent').filter(({ status }) => status === 'processing')) {
        const { bounces } = find(intent.payment_method);
        const debit = find(intent.latest_charge);
        if (bounces) {
          fail(intent, { code: bounces }, debit);
          continue;
        }
        intent.status = debit.status = 'succeeded';
        emit('payment_intent.succeeded', intent);
      }
    },

    dispute(id: string, reason: string, status = 'lost') {
      const { latest_charge, amount } = find(id);
      find(latest_charge).disputed = true;
      const dispute = add('du', 'dispute', { payment_intent: id, amount, reason, status });
      emit('charge.dispute.created', dispute);
      return dispute;
    },

    refundAtDashboard: (id: string, amount?: number) => refund(find(id), amount),

    /** Every charge that took money, with what the account still has of it. */
    takings() {
      const lost = all('dispute').filter(({ status }) => status === 'lost');
      const lostIntents = new Set(lost.map((dispute) => dispute.payment_intent));
      return all('charge')
        .filter(({ status }) => status !== 'failed')
        .map(({ payment_intent: id, amount_refunded }) => {
          const { amount, metadata } = find(id);
          const kept = (lostIntents.has(id) ? 0 : amount) - amount_refunded;
          return { id, reference: metadata.reference, amount, kept };
        });
    },
  };

  return { routes, world };
}
