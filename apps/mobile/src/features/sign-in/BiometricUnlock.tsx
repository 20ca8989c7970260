import { useMutation } from '@tanstack/react-query';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect } from 'react';
import type { Account } from '../../services/session';
import { Button, ErrorNotice, Notice, Outcome, Screen } from '../../ui';
import { SavedCardButton, useSavedCards } from '../saved-cards';
import { MOST_FAILURES, unlock, useUnlockTries } from './biometrics';
import { LockedOptions } from './LockedOptions';
import { useT } from './strings';

interface Props {
  account: Account;
  note?: string;
  atLaunch: boolean;
  onUsePassword: () => void;
}

export function BiometricUnlock({ account, note, atLaunch, onUsePassword }: Props) {
  const t = useT();
  const failures = useUnlockTries((tries) => tries.failures);
  const { mutate: ask, isPending, error } = useMutation({ mutationFn: unlock });

  // Unasked, a prompt would cover the saved card, and a glance could unlock at a traffic stop.
  const askAtOnce = useSavedCards().length === 0 && atLaunch;
  useEffect(() => {
    if (askAtOnce && !useUnlockTries.getState().prompted) ask();
  }, [askAtOnce, ask]);

  return (
    <Screen
      footer={
        <>
          <Button
            icon={Fingerprint}
            label={t('biometrics.unlock')}
            busy={isPending}
            onPress={() => ask()}
          />
          <Button kind="secondary" label={t('biometrics.usePassword')} onPress={onUsePassword} />
        </>
      }
    >
      <SavedCardButton />
      {note ? <Notice message={note} /> : null}
      {failures > 0 && (
        <Notice
          tone="danger"
          message={t('biometrics.failed', { count: MOST_FAILURES - failures })}
        />
      )}
      <ErrorNotice error={error} />
      <Outcome icon={LockKeyhole} title={t('welcomeBack')} message={account.email}>
        <LockedOptions accountId={account.id} />
      </Outcome>
    </Screen>
  );
}
