import { IDLE_LIMIT_MS } from '@insurance/domain/session';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { TouchWatcher } from '../platform/TouchWatcher';
import {
  currentAccount,
  idleMs,
  lock,
  noteTouch,
  syncReloadMemory,
  useAccount,
} from '../services/session';
import { Button, Sheet, Text } from '../ui';
import { useT } from './strings';

const WARN_AFTER_MS = IDLE_LIMIT_MS - 2 * 60_000;
const CHECK_EVERY_MS = 5000;

function lockIfIdle() {
  if (currentAccount() && idleMs() >= IDLE_LIMIT_MS) lock('idle');
}

/** Timers stop while a device sleeps, so the first touch afterwards may already be too late. */
function onTouch() {
  lockIfIdle();
  noteTouch();
}

export function IdleLock({ children }: { children: ReactNode }) {
  return (
    <TouchWatcher onTouch={onTouch}>
      {children}
      {useAccount() && <Countdown />}
    </TouchWatcher>
  );
}

function Countdown() {
  const t = useT();
  const [warning, setWarning] = useState(false);

  useEffect(() => {
    function check() {
      lockIfIdle();
      syncReloadMemory();
      if (idleMs() >= WARN_AFTER_MS) setWarning(true);
    }
    const timer = setInterval(check, CHECK_EVERY_MS);
    const appState = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);

  function stay() {
    onTouch();
    setWarning(false);
  }

  return (
    <Sheet
      visible={warning}
      title={t('idle.title')}
      onClose={stay}
      footer={
        <>
          <Button label={t('idle.stay')} onPress={stay} />
          <Button kind="plain" label={t('idle.lock')} onPress={() => lock()} />
        </>
      }
    >
      <Text>{t('idle.body')}</Text>
    </Sheet>
  );
}
