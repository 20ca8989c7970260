import { POLLING_MS } from '@insurance/domain/payment';
import * as nativeStripe from '@stripe/stripe-react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { Linking } from 'react-native';
import { appScheme } from '../../platform/installation';
import * as keyValues from '../../platform/key-values';
import { linking } from '../../shell/linking';
import { apiUrl, json, problem, renderScreen, server, testAccount } from '../../testing';
import { ExpressPayScreen } from '.';
import { attemptsOf } from './attempt';
import { guestPayments, readerOf } from './guest-payments';
import {
  bill,
  deployAs,
  openPayBill,
  pass,
  press,
  relaunch,
  reviewAndPay,
  sees,
  servePayments,
  type,
} from './testing';

const returnUrl = `${appScheme}://safepay`;

describe('the amount', () => {
  test('is read as it was meant, or refused, and never as another', async () => {
    const api = servePayments();
    await openPayBill();
    for (const unclear of ['1.200', '0.99', '2000.01', '-5', '']) {
      await type('Amount', unclear);
      expect(screen.getByRole('button', { name: 'Review payment' })).toBeDisabled();
    }

    await type('Amount', '86,40');
    await sees(/less than the minimum due of \$100\.00/);
    await press('Review payment');
    await sees('Pay $86.40');
    await press('Close');

    await type('Amount', '$1,659.84');
    api.result = { status: 'authorised', partRefunded: '15.50' };
    await reviewAndPay();
    await sees('Payment received');
    await sees('$15.50');
    expect(api.sent.map(({ order }) => order)).toEqual([
      {
        policyId: bill.policyId,
        amount: '1659.84',
        method: 'card',
        savedMethodId: 'method-1',
        returnUrl,
      },
    ]);
  });

  test.each([
    [{ amountDue: '0.42' }, /The balance is \$0\.42/],
    [{ amountDue: '0.00' }, /paid up/],
    [{ hasPendingPayment: true }, /one payment at a time/],
  ])('is not asked for on a bill with %o', async (owed, words) => {
    servePayments({ owed });
    await openPayBill();
    await sees(words);
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});

describe('one payment, and never two', () => {
  test('a slow charge is followed for two minutes, and has its receipt after a relaunch', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
    const api = servePayments();
    api.result = { status: 'pending' };
    await openPayBill();
    await reviewAndPay();
    await sees(/Waiting for your bank/);

    await pass(90_000);
    expect(api.polls).toBeGreaterThan(0);
    expect(screen.queryByRole('button', { name: 'Review payment' })).toBeNull();
    await pass(POLLING_MS - 90_000);
    await sees('Payment pending');

    api.result = { status: 'authorised' };
    await relaunch();
    await press('See the receipt');
    await sees('PAY-TEST');
    expect(api.sent).toHaveLength(1);
    expect(attemptsOf(testAccount.id).current.get()).toBeNull();
  });

  test("a Wi-Fi login page's answer is no result, and trying again only asks", async () => {
    const api = servePayments();
    api.loses = 'replies';
    await openPayBill();
    await reviewAndPay();
    await sees('No answer yet');
    api.loses = null;
    await press('Try again');
    await sees('Payment received');
    expect(api.sent).toHaveLength(1);
  });

  async function loseRequestAndRelaunch() {
    const api = servePayments();
    api.loses = 'requests';
    await openPayBill();
    await reviewAndPay();
    await sees('No answer yet');
    api.loses = null;
    await relaunch();
    await sees('Your payment did not reach us');
    expect(api.made.size).toBe(0);
    return api;
  }

  test('one that never arrived waits for a tap, and goes under its own key', async () => {
    const api = await loseRequestAndRelaunch();
    await press('Send it now');
    await sees('Payment received');
    expect(api.sent[1]).toEqual(api.sent[0]);
  });

  test('a second send whose reply is lost no longer says that nothing was charged', async () => {
    const api = await loseRequestAndRelaunch();
    api.loses = 'replies';
    await press('Send it now');
    await sees('No answer yet');
    api.loses = null;
    await press('Try again');
    await sees('Payment received');
    expect(api.made.size).toBe(1);
  });

  test('one that was given up and then arrives shuts out the next', async () => {
    const api = await loseRequestAndRelaunch();
    await press('Do not send it');
    api.made.set(api.sent[0].key, api.sent[0].order);
    await type('Amount', '500');
    await reviewAndPay();
    await sees(/Your earlier payment reached us after all/);
    expect(api.made.size).toBe(1);
  });

  test('the next is not left in doubt for good when its refusal is lost as well', async () => {
    const api = await loseRequestAndRelaunch();
    await press('Do not send it');
    api.made.set(api.sent[0].key, api.sent[0].order);
    server.use(http.post(apiUrl('/payments'), () => HttpResponse.error(), { once: true }));
    await type('Amount', '500');
    await reviewAndPay();
    await press('Send it now');
    await sees(/Your earlier payment reached us after all/);
    expect(api.made.size).toBe(1);
  });

  test('two taps before the screen is redrawn send once, and lead to the receipt', async () => {
    const api = servePayments();
    await openPayBill();
    await press('Review payment');
    const pay = await screen.findByRole('button', { name: /^Pay \$/ });
    await act(async () => [pay, pay].forEach((button) => fireEvent.press(button)));
    await screen.findByRole('button', { name: 'Done' });
    expect(api.sent).toHaveLength(1);
  });

  test("a key that was given up is not passed on to next month's payment", async () => {
    const attempts = attemptsOf(testAccount.id);
    const details = { order: {}, caller: { accountId: testAccount.id }, policyNumber: 'PA-100' };
    const givenUp = attempts.begin(details);
    await attempts.current.set(givenUp);
    await attempts.abandon(givenUp);
    expect(attempts.begin(details).key).toBe(givenUp.key);

    jest.useFakeTimers({ now: Date.now() + 30 * 86_400_000 });
    expect(attempts.begin(details).key).not.toBe(givenUp.key);
  });

  test('nothing is sent that could not be written down first', async () => {
    const api = servePayments();
    await openPayBill();
    await press('Review payment');
    const write = jest.spyOn(keyValues, 'writeValue').mockRejectedValue(new Error('Disk full'));
    await press(/^Pay \$/);
    await sees(/out of storage/);
    write.mockRestore();
    expect(api.sent).toEqual([]);
  });

  test('a broken rule is shown on the form, and a try after a decline has a new key', async () => {
    const api = servePayments();
    server.use(http.post(apiUrl('/payments'), () => problem('payment_duplicate'), { once: true }));
    api.result = { status: 'refused', refusalReason: 'The card has expired.' };
    await openPayBill();
    await reviewAndPay();
    await sees(/made a moment ago/);

    await reviewAndPay();
    await sees(/^The card has expired\. Nothing was charged/);
    await press('Back to the bill');
    await reviewAndPay();
    await waitFor(() => expect(api.made.size).toBe(2));
  });
});

test('a guest whose lookup has expired is asked to find the bill again', async () => {
  await deployAs({ demo: true });
  server.use(
    http.post(apiUrl('/express-pay/lookup'), () =>
      json({ maskedName: 'D. W.', token: 'guest', bills: [bill] }),
    ),
    http.get(apiUrl('/express-pay/bills'), () => problem('unauthorized')),
    http.post(apiUrl('/payments'), () => problem('unauthorized')),
  );
  await renderScreen('ExpressPay', ExpressPayScreen);
  await press('Fill it in');
  await press('Find my bill');
  await press('Approved');
  await reviewAndPay();
  await sees('For your security, find the bill again.');
  expect(attemptsOf(null).current.get()).toBeNull();
});

test("a guest's receipt is read with its token, and by the account once that has expired", async () => {
  const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();
  const paid = (id, days) => ({ id, token: `token-${id}`, createdAt: daysAgo(days) });
  await guestPayments.set([paid('recent', 89), paid('old', 91)]);
  expect(readerOf('recent', testAccount.id)).toEqual({ token: 'token-recent' });
  expect(readerOf('old', testAccount.id)).toEqual({ accountId: testAccount.id });
  expect(readerOf('old', null)).toEqual({ token: null });
});

describe('with Stripe', () => {
  const sdk = jest.mocked(nativeStripe);
  const withStripe = { stripePublishableKey: 'pk_test_1' };
  beforeEach(() => jest.clearAllMocks());

  test('a card becomes a token on the device, and 3-D Secure runs once and comes back', async () => {
    const api = servePayments({ methods: [] });
    api.result = { status: 'pending', clientSecret: 'pi_1_secret' };
    sdk.createPaymentMethod
      .mockResolvedValueOnce({ error: { message: 'Card details not complete' } })
      .mockResolvedValueOnce({ paymentMethod: { id: 'pm_card', Card: { last4: '3155' } } });
    const comingBack = `${returnUrl}?payment_intent=pi_1`;
    const listen = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
    sdk.handleNextAction.mockImplementation(async () => {
      listen.mock.lastCall[1]({ url: comingBack });
      api.result = { status: 'authorised' };
      // What the SDK says does not count.
      return { error: { code: 'Failed' } };
    });

    await openPayBill(withStripe);
    await screen.findByLabelText('Card details');
    await press('Review payment');
    await sees('Card details not complete');
    await reviewAndPay();
    await sees('Payment received');
    expect(sdk.initStripe).toHaveBeenCalledWith({
      publishableKey: 'pk_test_1',
      urlScheme: appScheme,
    });
    expect(sdk.handleNextAction.mock.calls).toEqual([['pi_1_secret', returnUrl]]);
    expect(sdk.handleURLCallback).toHaveBeenCalledWith(comingBack);
    expect([comingBack, `${appScheme}://pay`].map(linking.filter)).toEqual([false, true]);
    expect(api.sent.map(({ order }) => order.paymentToken)).toEqual(['pm_card']);
  });

  test('a bank account is verified by signing in, and backing out is no error', async () => {
    const api = servePayments({ methods: [] });
    server.use(http.post(apiUrl('/bank-logins'), () => json({ clientSecret: 'seti_1_secret' })));
    sdk.collectBankAccountForSetup
      .mockResolvedValueOnce({ error: { code: 'Canceled', message: 'Canceled' } })
      .mockResolvedValueOnce({ setupIntent: { paymentMethod: null, paymentMethodId: 'pm_bank' } });

    await openPayBill(withStripe);
    await press('Bank account', 'radio');
    await press('Review payment');
    await waitFor(() => expect(sdk.collectBankAccountForSetup).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Review payment', busy: false });
    expect(screen.queryByText('Canceled')).toBeNull();

    await reviewAndPay();
    await sees('Payment received');
    expect(sdk.collectBankAccountForSetup).toHaveBeenLastCalledWith('seti_1_secret', {
      paymentMethodType: 'USBankAccount',
      paymentMethodData: { billingDetails: { name: testAccount.name } },
    });
    expect(api.sent[0].order).toMatchObject({ paymentToken: 'pm_bank', authorisationVersion: '1' });
  });

  test('until the processor is known, no card is asked for', async () => {
    servePayments({ methods: [] });
    await openPayBill({ demo: false });
    await sees(/cannot reach our payment service/);
    expect(screen.queryByLabelText('Card number')).toBeNull();
    expect(sdk.initStripe).not.toHaveBeenCalled();
  });
});
