import { unwrap, type Schemas } from '@insurance/api-client';
import { apiAs, NOBODY, type Caller } from '../../services/api';
import { problemCodeOf } from '../../services/errors';
import type { Attempt } from './attempt';
import { keepGuestPayment } from './guest-payments';

export type Payment = Schemas['Payment'];

export interface PaymentReference {
  id: string;
  caller: Caller;
}

interface PaymentGateway {
  /** Safe to repeat: an attempt makes one payment, however often it is sent. */
  submit(payment: Attempt): Promise<Payment>;
  status(reference: PaymentReference): Promise<Payment>;
  /** What an attempt made, or null if it never arrived. Asking moves no money. */
  find(payment: Attempt): Promise<Payment | null>;
  /** For a payment that waits for its payer. One that has gone too far comes back as it stands. */
  cancel(reference: PaymentReference): Promise<Payment>;
}

async function receive(call: Parameters<typeof unwrap<Payment>>[0]): Promise<Payment> {
  const payment = await unwrap(call);
  await keepGuestPayment(payment);
  return payment;
}

function post({ key, order }: Attempt, caller: Caller, headers?: Record<string, string>) {
  const params = { header: { 'Idempotency-Key': key } };
  return receive(apiAs(caller).POST('/payments', { params, headers, body: order }));
}

/** The insurer's API. Behind it stands the real processor, or in the demo the test gateway. */
export const gateway: PaymentGateway = {
  submit: (attempt) => post(attempt, attempt.caller),

  status: ({ id, caller }) =>
    receive(apiAs(caller).GET('/payments/{id}', { params: { path: { id } } })),

  async find(attempt) {
    // A guest's key belongs to the device, which outlasts the token of the lookup.
    const caller = 'accountId' in attempt.caller ? attempt.caller : NOBODY;
    try {
      return await post(attempt, caller, { 'X-Repeat-Only': '1' });
    } catch (error) {
      // A key that an earlier attempt has used after all can have made nothing for this one.
      const code = problemCodeOf(error);
      if (code === 'not_found' || code === 'idempotency_key_reused') return null;
      throw error;
    }
  },

  cancel: ({ id, caller }) =>
    receive(apiAs(caller).POST('/payments/{id}/cancel', { params: { path: { id } } })),
};
