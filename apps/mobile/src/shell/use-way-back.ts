import { useNavigationState, useRoute } from '@react-navigation/native';
import { useAppNavigation, type RouteName } from '../services/navigation';
import { useSession } from '../services/session';

/** A screen opened by a link has nothing under it, so its Back leads to the hub. */
export function useWayBack(name: RouteName): (() => void) | undefined {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const hub = useSession((session) => (session.status === 'open' ? 'Dashboard' : 'Home'));

  if (!isFirst) return () => navigation.goBack();
  if (name === hub || name === 'Home') return undefined;
  return () => navigation.replace(hub);
}
