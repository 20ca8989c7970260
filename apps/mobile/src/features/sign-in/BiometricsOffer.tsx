import { useState } from 'react';
import { knownAccount, useAccount, type Account } from '../../services/session';
import { storedFor, useStored } from '../../services/storage';
import { Button, Card, Heading } from '../../ui';
import { BiometricsToggle, useHasBiometrics } from './BiometricsToggle';
import { useT } from './strings';

/** Stays on the dashboard from the first sign-in on this device until it has been answered. */
export function BiometricsOffer() {
  const account = useAccount();
  const possible = useHasBiometrics();
  return account && possible ? <Offer account={account} /> : null;
}

function Offer({ account }: { account: Account }) {
  const t = useT();
  const answered = storedFor(account.id, 'biometrics-offer-answered', false);
  const on = useStored(knownAccount)?.biometrics ?? false;
  const [wasOn] = useState(on);
  if (useStored(answered) || wasOn) return null;

  return (
    <Card>
      <Heading>{t('biometrics.offer')}</Heading>
      <BiometricsToggle account={account} />
      <Button
        compact
        kind="plain"
        label={t(on ? 'biometrics.done' : 'biometrics.notNow')}
        onPress={() => void answered.set(true)}
      />
    </Card>
  );
}
