import { useEffect } from 'react';
import { listenToPush } from '../../platform/push';
import { currentQueryClient } from '../../services/cache';
import { onForeground } from '../../services/foreground';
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

  useEffect(() => onReconnect(registerForPush), []);
  // The user may have allowed notifications in the device's settings meanwhile.
  useEffect(() => onForeground(registerForPush), []);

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
