import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Processor } from '../../../adapters/payments';
import { payments } from '../../../db/schema/payments';
import type { TestApi, TestClient } from '../../../testing';
import { importFile } from '../../imports';

/** Pays $50.00 with an approved card and a new key, unless told otherwise. */
export function pay(payer, changes = {}, key: string = randomUUID()) {
  const token = 'savedMethodId' in changes ? {} : { paymentToken: 'test_approved' };
  const body = { policyId: payer.policy.id, amount: '50.00', method: 'card', ...token, ...changes };
  return payer.post('/payments', body, { key });
}

export function times(count: number, call: (n: number) => Promise<unknown>) {
  return Promise.all(Array.from({ length: count }, (_, n) => call(n)));
}

export function paymentsOn({ db }: TestApi, { id }) {
  return db.select().from(payments).where(eq(payments.policyId, id));
}

export async function subjectsTo(api: TestApi, address: string) {
  return (await api.mailTo(address)).map(({ title }) => title);
}

export async function amountDue(customer): Promise<string> {
  return (await customer.get(`/policies/${customer.policy.id}`)).body.amountDue;
}

export async function saveMethod(customer, paymentToken = 'test_approved', method = 'card') {
  return (await customer.post('/payment-methods', { method, paymentToken })).body;
}

/** A guest who has looked a policy up. */
export async function guestFor(api: TestApi, policy, device: TestClient = api.visitor()) {
  const { body } = await device.post('/express-pay/lookup', {
    policyNumber: policy.number,
    zip: policy.zip,
  });
  return { ...device.withToken(body.token), policy };
}

/** Makes one call of the processor fail once, before it takes effect or after. */
export function failOnce(processor: Processor, call: keyof Processor, when: 'before' | 'after') {
  const real = processor[call];
  processor[call] = async (...args) => {
    processor[call] = real;
    if (when === 'after') await real(...args);
    throw new Error('The processor timed out');
  };
}

const HEADER =
  'policy_number,customer_id,holder_name,holder_email,type,status,street,city,state,zip,effective_date,expiry_date,id_card_eligible,amount_due,minimum_due,due_date,as_of';

/** Sends test policies through the real importer, with other billing figures. */
export function importBills(api: TestApi, bills) {
  const rows = bills.map(
    ({
      policy,
      due,
      minimum = '40.00',
      dueDate = policy.dueDate,
      asOf = policy.asOf,
      status = 'active',
    }) =>
      [
        ...[
          policy.number,
          policy.customerId,
          policy.holderName,
          policy.holderEmail,
          policy.type,
          status,
        ],
        ...[
          policy.street,
          policy.city,
          policy.state,
          policy.zip,
          policy.term.effective,
          policy.term.expires,
        ],
        ...['true', due, minimum, dueDate, asOf.toISOString()],
      ].join(','),
  );
  return importFile(api.context, 'policies', [HEADER, ...rows].join('\n'));
}
