import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { launchUrl, linkPrefixes } from '../platform/installation';
import { routeNames, routes, type RouteName, type Routes } from '../services/navigation';
import { useSession } from '../services/session';

/** Where the app begins: someone who has not signed out is asked to unlock their dashboard. */
function startingRoutes(): { name: RouteName }[] {
  const { status } = useSession.getState();
  if (status === 'open') return [{ name: 'Dashboard' }];
  return status === 'locked' ? [{ name: 'Home' }, { name: 'Dashboard' }] : [{ name: 'Home' }];
}

/** A bank's page ends on one of these. They are for Stripe's SDK, and the payment must stay on screen. */
const RETURN_FROM_BANK = /^[^/]+\/\/(safepay|financial_connections_redirect)\b/;

export const linking: LinkingOptions<Routes> = {
  prefixes: linkPrefixes,
  getInitialURL: launchUrl,
  filter: (url) => !RETURN_FROM_BANK.test(url),
  config: { screens: Object.fromEntries(routeNames.map((name) => [name, routes[name].path])) },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    return state?.routes[0]?.name === 'Home' ? { routes: startingRoutes() } : state;
  },
};
