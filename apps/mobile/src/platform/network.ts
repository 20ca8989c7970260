import NetInfo from '@react-native-community/netinfo';
import { apiOrigin } from './installation';

/** Reports the device joining or leaving a network, which says little about reaching the API. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  // Left alone, NetInfo probes a third party's host. The app asks its own API when in doubt.
  NetInfo.configure({
    reachabilityUrl: `${apiOrigin}/api/v1/health`,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
