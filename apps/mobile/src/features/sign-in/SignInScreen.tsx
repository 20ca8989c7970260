import { useState } from 'react';
import { useHeldByLock } from '../../services/outbox';
import { knownAccount, useSession } from '../../services/session';
import { useStored } from '../../services/storage';
import { MOST_FAILURES, useUnlockTries } from './biometrics';
import { BiometricUnlock } from './BiometricUnlock';
import { PasswordForm } from './PasswordForm';
import { useT } from './strings';
import { useMoveOnOnceSignedIn } from './use-move-on';

export function SignInScreen() {
  useMoveOnOnceSignedIn();
  return <SignInPanel />;
}

/** The way in, for a guest and for someone whose session has locked. */
export function SignInPanel() {
  const t = useT();
  const known = useStored(knownAccount);
  const reason = useSession((session) => session.reason);
  const fellBack = useUnlockTries((tries) => tries.failures >= MOST_FAILURES);
  const [wantsPassword, setWantsPassword] = useState(false);
  const held = useHeldByLock();

  const isExplained = reason === 'idle' || reason === 'expired' || reason === 'enrolling';
  const whyLocked = isExplained ? t(`locked.${reason}`) : undefined;
  const note = held ?? whyLocked;
  // Biometrics would only bring back the token that the API has just refused.
  const canUnlock = known?.biometrics && reason !== 'expired';

  if (canUnlock && !fellBack && !wantsPassword) {
    return (
      <BiometricUnlock
        account={known.account}
        note={note}
        atLaunch={reason === 'launch'}
        onUsePassword={() => setWantsPassword(true)}
      />
    );
  }
  return (
    <PasswordForm known={known} note={canUnlock && fellBack ? t('biometrics.fellBack') : note} />
  );
}
