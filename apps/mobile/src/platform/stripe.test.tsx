import { createPaymentMethod } from '@stripe/stripe-react-native';
import { loadStripe } from '@stripe/stripe-js/pure';
import { render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import * as phone from './stripe';
import * as browser from './stripe.web';

jest.mock('@stripe/stripe-js/pure', () => ({ loadStripe: jest.fn() }));

const element = { mount: jest.fn(), update: jest.fn(), destroy: jest.fn() };
const stripeJs = {
  elements: jest.fn(() => ({ create: () => element })),
  createPaymentMethod: jest.fn(),
  collectBankAccountForSetup: jest.fn(),
  handleNextAction: jest.fn(),
};
const account = {
  holderName: 'Dana Whitfield',
  accountType: 'savings',
  routingNumber: '110000000',
  accountNumber: '000123456789',
} as const;

beforeEach(() => jest.mocked(loadStripe).mockResolvedValue(stripeJs));

test('Stripe.js is loaded on first use, and again after a failure', async () => {
  expect(loadStripe).not.toHaveBeenCalled();
  jest.mocked(loadStripe).mockRejectedValueOnce(new Error('Failed to load Stripe.js'));
  const authenticate = () => browser.stripe.authenticate('pk_first', 'pi_secret', 'payment');
  await expect(authenticate()).rejects.toThrow();
  await authenticate();
  await authenticate();
  expect(loadStripe).toHaveBeenCalledTimes(2);
  expect(stripeJs.handleNextAction).toHaveBeenCalledWith({ clientSecret: 'pi_secret' });
});

test('typed bank numbers come back as a token and four digits, from either SDK', async () => {
  const details = { last4: '6789' };
  stripeJs.createPaymentMethod.mockResolvedValue({
    paymentMethod: { id: 'pm_1', us_bank_account: details },
  });
  jest
    .mocked(createPaymentMethod)
    .mockResolvedValue({ paymentMethod: { id: 'pm_1', Card: {}, USBankAccount: details } });

  for (const { stripe } of [phone, browser]) {
    expect(await stripe.tokeniseBank('pk', account)).toEqual({ token: 'pm_1', last4: '6789' });
  }
  expect(jest.mocked(createPaymentMethod).mock.lastCall[0].paymentMethodData).toEqual({
    billingDetails: { name: account.holderName },
    accountType: 'Savings',
    routingNumber: account.routingNumber,
    accountNumber: account.accountNumber,
  });
  expect(stripeJs.createPaymentMethod.mock.lastCall[0].us_bank_account).toEqual({
    account_holder_type: 'individual',
    account_type: 'savings',
    routing_number: account.routingNumber,
    account_number: account.accountNumber,
  });
});

test.each([
  [{ setupIntent: { payment_method: null } }, null],
  [{ error: { message: 'Try later' } }, { refusal: 'Try later' }],
  [
    { setupIntent: { payment_method: { id: 'pm_2', us_bank_account: { last4: '6789' } } } },
    { token: 'pm_2', last4: '6789' },
  ],
])("a browser's bank sign-in that ends in %j", async (result, expected) => {
  stripeJs.collectBankAccountForSetup.mockResolvedValue(result);
  expect(await browser.stripe.signInToBank('pk', 'seti_secret', 'Dana')).toEqual(expected);
});

test("a browser's card field is mounted, tokenised and destroyed", async () => {
  globalThis.document = { documentElement: { lang: 'es' } };
  const ref = createRef();
  const holder = {};
  const colors = { text: '#000', placeholder: '#555', error: '#b00', background: '#fff' };
  const { unmount } = render(
    <browser.CardInput
      ref={ref}
      publishableKey="pk"
      label="Card"
      colors={colors}
      onUnavailable={jest.fn()}
    />,
    { createNodeMock: () => holder },
  );
  await waitFor(() => expect(element.mount).toHaveBeenCalledWith(holder));
  expect(stripeJs.elements).toHaveBeenCalledWith({ locale: 'es-419' });

  stripeJs.createPaymentMethod.mockResolvedValue({
    paymentMethod: { id: 'pm_3', card: { last4: '4242' } },
  });
  expect(await ref.current.tokenise()).toEqual({ token: 'pm_3', last4: '4242' });
  expect(stripeJs.createPaymentMethod).toHaveBeenLastCalledWith({ type: 'card', card: element });
  unmount();
  expect(element.destroy).toHaveBeenCalled();
  delete globalThis.document;
});
