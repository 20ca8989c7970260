import { useEffect, useState } from 'react';
import { hasBiometrics } from '../../platform/biometrics';
import { describeError } from '../../services/errors';
import { knownAccount, type Account } from '../../services/session';
import { useStored } from '../../services/storage';
import { Toggle } from '../../ui';
import { turnOffBiometrics, turnOnBiometrics } from './biometrics';
import { translate, useT } from './strings';

export function useHasBiometrics(): boolean {
  const [enrolled, setEnrolled] = useState(false);
  useEffect(() => void hasBiometrics().then(setEnrolled, () => {}), []);
  return enrolled;
}

/** Resolves with what went wrong, if anything did. */
async function switchBiometrics(account: Account, on: boolean): Promise<string | undefined> {
  try {
    const refusal = await (on ? turnOnBiometrics : turnOffBiometrics)(account);
    if (refusal === 'failed') return translate('biometrics.notVerified');
    return refusal === 'unavailable' ? translate('biometrics.unavailable') : undefined;
  } catch (error) {
    return describeError(error);
  }
}

export function BiometricsToggle({ account }: { account: Account }) {
  const t = useT();
  const on = useStored(knownAccount)?.biometrics ?? false;
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function change(wanted: boolean) {
    if (busy) return;
    setBusy(true);
    setError(await switchBiometrics(account, wanted));
    setBusy(false);
  }

  return (
    <Toggle
      label={t('biometrics.toggle')}
      detail={t('biometrics.detail')}
      value={on}
      error={error}
      onChange={change}
    />
  );
}
