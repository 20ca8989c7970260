import { useEffect } from 'react';
import { hideFromAppSwitcher } from '../../platform/app-switcher';
import { emptyVault } from '../../platform/token-vault';
import { api } from '../../services/api';
import { onReconnect } from '../../services/online';
import {
  finishDepartures,
  idleMs,
  knownAccount,
  useAccount,
  useSession,
} from '../../services/session';
import { reportSignOuts } from './sign-out';

const CHECK_EVERY_MS = 5000;
const TELL_API_EVERY_MS = 60_000;

/** Someone who reads or types makes no calls, so the API would end their session under them. */
function keepAliveWhileTouched(): () => void {
  let toldAt = Date.now();
  const timer = setInterval(() => {
    if (idleMs() > 2 * CHECK_EVERY_MS || Date.now() - toldAt < TELL_API_EVERY_MS) return;
    toldAt = Date.now();
    api.GET('/me').catch(() => {});
  }, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

export function SessionKeeper() {
  const isOpen = useAccount() !== null;
  const knownId = useSession((session) => session.account?.id);

  // Also when another tab has signed out, since that tab may not have the database.
  useEffect(() => void finishDepartures(), [knownId]);

  useEffect(() => {
    // The iOS keychain outlives an uninstall, and the rest of the app's data does not.
    if (!knownAccount.get()) void emptyVault();
    void reportSignOuts();
    return onReconnect(reportSignOuts);
  }, []);

  useEffect(() => {
    void hideFromAppSwitcher(isOpen);
    return isOpen ? keepAliveWhileTouched() : undefined;
  }, [isOpen]);

  return null;
}
