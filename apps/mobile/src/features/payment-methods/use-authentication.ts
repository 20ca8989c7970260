import { unwrap } from '@insurance/api-client';
import { stripe } from '../../platform/stripe';
import { anonymous } from '../../services/api';
import { useDeployment } from '../../services/deployment';
import { useConfirm } from '../../ui';
import { useT } from './strings';

/** Lets the card's bank check who is paying (3-D Secure). Ask the API afterwards how it went. */
export function useAuthentication() {
  const t = useT();
  const confirm = useConfirm();
  const { stripePublishableKey } = useDeployment();

  return async (clientSecret: string, purpose: 'payment' | 'setup'): Promise<void> => {
    if (stripePublishableKey) {
      return stripe.authenticate(stripePublishableKey, clientSecret, purpose);
    }
    const passed = await confirm({
      title: t('demo.challenge'),
      message: t('demo.challengeHelp'),
      confirmLabel: t('demo.pass'),
      cancelLabel: t('demo.fail'),
    });
    await unwrap(anonymous.POST('/test-gateway/challenges', { body: { clientSecret, passed } }));
  };
}
