import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { routes, useAppNavigation } from '../../services/navigation';
import { useAccount } from '../../services/session';

/** Leads to the dashboard, or back to a screen that sent a guest here to see more of it. */
export function useMoveOnOnceSignedIn(): void {
  const navigation = useAppNavigation();
  const signedIn = useAccount() !== null;
  const inFront = useIsFocused();

  useEffect(() => {
    if (!signedIn || !inFront) return;
    const from = navigation.getState().routes.at(-2);
    if (from && routes[from.name].access === 'either') navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Dashboard' }] });
  }, [signedIn, inFront, navigation]);
}
