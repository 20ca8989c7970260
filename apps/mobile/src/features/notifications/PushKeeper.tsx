import { useEffect } from 'react';
import { AppState } from 'react-native';
import { listenToPush } from '../../platform/push';
import { currentQueryClient } from '../../services/cache';
import { useLanguage } from '../../services/i18n';
import { useAppNavigation, type AppNavigation } from '../../services/navigation';
import { onReconnect } from '../../services/online';
import { useSession } from '../../services/session';
import { registerForPush } from './registration';

function open({ navigate }: AppNavigation, data: Record<string, unknown>) {
  const { claimId, changeRequestId, policyId, requestId } = data;
  if (typeof claimId === 'string') navigate('Claim', { claimId });
  else if (typeof requestId === 'string') navigate('ServiceRequest', { requestId });
  else if (typeof changeRequestId === 'string')
    navigate('ChangeRequest', { requestId: changeRequestId });
  else if (typeof policyId === 'string')
    navigate(data.type === 'billing' ? 'BillingHistory' : 'Policy', { policyId });
}

/** Keeps the API's copy of the push token current, and opens what a tapped notification is about. */
export function PushKeeper() {
  const navigation = useAppNavigation();
  const status = useSession((session) => session.status);
  const language = useLanguage();

  useEffect(() => void registerForPush(), [status, language]);

  useEffect(() => {
    const stopRetrying = onReconnect(registerForPush);
    // The user may have allowed notifications in the device's settings meanwhile.
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void registerForPush();
    });
    return () => {
      stopRetrying();
      appState.remove();
    };
  }, []);

  useEffect(() => {
    const refresh = () => void currentQueryClient().invalidateQueries();
    return listenToPush({
      onArrive: refresh,
      onTap(data) {
        refresh();
        open(navigation, data);
      },
    });
  }, [navigation]);

  return null;
}
