/**
 * Whether the API seems reachable. It is a hint for wording and for when to retry, and never a
 * reason to refuse: the system is often wrong, so every answer from the API overrules it.
 */
import { send } from '@insurance/api-client';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { apiOrigin } from '../platform/installation';
import { watchNetwork } from '../platform/network';

const PROBE_EVERY_MS = 10_000;

const useStatus = create(() => ({ online: true }));

export const useOnline = () => useStatus((status) => status.online);
export const isOnline = () => useStatus.getState().online;
export const reportOnline = (online: boolean) => useStatus.setState({ online });

export function onReconnect(listener: () => void): () => void {
  return useStatus.subscribe((now, before) => {
    if (now.online && !before.online) listener();
  });
}

async function probeIfOffline() {
  if (isOnline() || AppState.currentState === 'background') return;
  const answer = await send(new Request(`${apiOrigin}/api/v1/health`)).catch(() => null);
  if (answer) reportOnline(true);
}

export function watchOnline(): () => void {
  const stopListening = watchNetwork(reportOnline);
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}
