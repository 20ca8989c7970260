import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../services/navigation';
import { useAccount } from '../../services/session';

export function useDashboardOnceSignedIn(): void {
  const navigation = useAppNavigation();
  const signedIn = useAccount() !== null;
  const inFront = useIsFocused();

  useEffect(() => {
    if (signedIn && inFront) navigation.reset({ routes: [{ name: 'Dashboard' }] });
  }, [signedIn, inFront, navigation]);
}
