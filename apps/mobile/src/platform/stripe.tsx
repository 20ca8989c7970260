import {
  CardField,
  CollectBankAccountError,
  collectBankAccountForSetup,
  createPaymentMethod,
  handleNextAction,
  handleNextActionForSetup,
  handleURLCallback,
  initStripe,
  type PaymentMethod,
} from '@stripe/stripe-react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { appScheme } from './installation';
import type { CardInputProps, Stripe, Tokenised } from './stripe-contract';

/** Android's SDK has a return address of its own, and ignores the scheme. */
const returnUrl = Platform.OS === 'ios' ? `${appScheme}://safepay` : undefined;

const start = (publishableKey: string) => initStripe({ publishableKey, urlScheme: appScheme });

/** On iOS a bank's page ends by opening a link to the app, and stays up until the SDK is handed it. */
async function visitBank<Result>(publishableKey: string, visit: () => Promise<Result>) {
  await start(publishableKey);
  const links = Linking.addEventListener('url', ({ url }) => void handleURLCallback(url));
  return visit().finally(() => links.remove());
}

async function tokenise(params: PaymentMethod.CreateParams): Promise<Tokenised> {
  const { paymentMethod, error } = await createPaymentMethod(params);
  if (error) return { refusal: error.localizedMessage ?? error.message };
  const details = params.paymentMethodType === 'Card' ? 'Card' : 'USBankAccount';
  return { token: paymentMethod.id, last4: paymentMethod[details]?.last4 ?? null };
}

export const stripe: Stripe = {
  returnUrl,

  async tokeniseBank(publishableKey, { holderName, accountType, routingNumber, accountNumber }) {
    await start(publishableKey);
    return tokenise({
      paymentMethodType: 'USBankAccount',
      paymentMethodData: {
        billingDetails: { name: holderName },
        accountType: accountType === 'savings' ? 'Savings' : 'Checking',
        routingNumber,
        accountNumber,
      },
    });
  },

  async signInToBank(publishableKey, clientSecret, holderName) {
    const { setupIntent, error } = await visitBank(publishableKey, () =>
      collectBankAccountForSetup(clientSecret, {
        paymentMethodType: 'USBankAccount',
        paymentMethodData: { billingDetails: { name: holderName } },
      }),
    );
    if (error?.code === CollectBankAccountError.Canceled) return null;
    if (error) return { refusal: error.localizedMessage ?? error.message };

    // `paymentMethod` is there only if the native SDK expanded it.
    const { paymentMethod, paymentMethodId } = setupIntent;
    const token = paymentMethod?.id ?? paymentMethodId;
    return token ? { token, last4: paymentMethod?.USBankAccount?.last4 ?? null } : null;
  },

  async authenticate(publishableKey, clientSecret, purpose) {
    const challenge = purpose === 'payment' ? handleNextAction : handleNextActionForSetup;
    await visitBank<unknown>(publishableKey, () => challenge(clientSecret, returnUrl));
  },
};

/** Stripe's native field. What is typed in it never enters JavaScript. */
export function CardInput({ ref, publishableKey, label, colors, onUnavailable }: CardInputProps) {
  const [isStarted, setStarted] = useState(false);
  const giveUp = useEffectEvent(onUnavailable);

  // Started here and not at launch, so that Stripe hears only of people who pay.
  useEffect(() => {
    start(publishableKey).then(
      () => setStarted(true),
      () => giveUp(),
    );
  }, [publishableKey]);

  useImperativeHandle(ref, () => ({ tokenise: () => tokenise({ paymentMethodType: 'Card' }) }));

  if (!isStarted) return null;
  return (
    <CardField
      accessibilityLabel={label}
      countryCode="US"
      style={{ height: 48 }}
      cardStyle={{
        fontSize: 17,
        textColor: colors.text,
        cursorColor: colors.text,
        placeholderColor: colors.placeholder,
        textErrorColor: colors.error,
        backgroundColor: colors.background,
      }}
    />
  );
}
