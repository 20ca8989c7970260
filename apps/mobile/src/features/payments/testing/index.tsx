import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { dropQueryClient } from '../../../services/cache/clients';
import { currentDeployment } from '../../../services/deployment';
import { stored } from '../../../services/storage';
import { apiUrl, json, problem, renderScreen, server, testAccount } from '../../../testing';
import { PayBillScreen, ReceiptScreen } from '..';

export const bill = {
  policyId: 'policy-1',
  policyNumber: 'PA-100',
  type: 'auto',
  status: 'active',
  amountDue: '2000.00',
  minimumDue: '100.00',
  dueDate: '2089-03-01',
  hasPendingPayment: false,
  pendingPaymentId: null,
};

const savedVisa = {
  id: 'method-1',
  method: 'card',
  brand: 'Visa',
  last4: '4242',
  name: null,
  expiry: '2089-12',
  expiryState: 'valid',
  status: 'ready',
  isDefault: true,
};

/** Keeps payments by their key, as the API does. A test steers it through what it returns. */
export function servePayments({ owed = {}, methods = [savedVisa] } = {}) {
  const api = {
    made: new Map(),
    /** The requests that could have made a payment. */
    sent: [],
    polls: 0,
    result: { status: 'authorised' } as object,
    loses: null as 'requests' | 'replies' | null,
  };
  const present = (order) => ({
    ...savedVisa,
    id: 'payment-1',
    policyNumber: bill.policyNumber,
    amount: order.amount,
    reference: 'PAY-TEST',
    outcome: null,
    createdAt: '2027-01-05T15:00:00.000Z',
    ...api.result,
  });

  server.use(
    http.get(apiUrl('/policies'), () => json([])),
    http.get(apiUrl('/policies/:id/bill'), () => json({ ...bill, ...owed })),
    http.get(apiUrl('/payment-methods'), () => json(methods)),
    http.post(apiUrl('/payments'), async ({ request }) => {
      const key = request.headers.get('Idempotency-Key');
      const order = await request.json();
      const onlyAsks = request.headers.has('X-Repeat-Only');
      if (!onlyAsks) api.sent.push({ key, order });
      if (api.loses === 'requests') return HttpResponse.error();
      if (!api.made.has(key) && onlyAsks) return problem('not_found');
      if (!api.made.has(key)) api.made.set(key, order);
      if (JSON.stringify(api.made.get(key)) !== JSON.stringify(order)) {
        return problem('idempotency_key_reused');
      }
      return api.loses ? HttpResponse.html('<h1>Guest Wi-Fi</h1>') : json(present(order), 201);
    }),
    http.get(apiUrl('/payments/:id'), () => {
      api.polls++;
      return json(present([...api.made.values()].at(-1)));
    }),
  );
  return api;
}

export const deployAs = (changes: object) =>
  stored('deployment', {}).set({ ...currentDeployment(), ...changes });

export async function openPayBill(deployment: object = { demo: true }) {
  await deployAs(deployment);
  await renderScreen('PayBill', PayBillScreen, {
    params: { policyId: bill.policyId },
    signedIn: true,
    others: { Receipt: ReceiptScreen },
  });
}

export async function press(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function reviewAndPay() {
  await press('Review payment');
  await press(/pay \$/i);
}

export const sees = (text: string | RegExp) => screen.findByText(text);
export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function relaunch() {
  await cleanupAsync();
  dropQueryClient(testAccount.id);
  await openPayBill();
}
