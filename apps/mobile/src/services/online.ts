/**
 * Whether the API seems reachable. It is a hint for wording and for when to retry, and never a
 * reason to refuse: the system is often wrong, so an answer from the API overrules it.
 */
import { send } from '@insurance/api-client';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { apiOrigin } from '../platform/installation';
import { watchNetwork } from '../platform/network';

const PROBE_EVERY_MS = 10_000;

const useStatus = create(() => ({ online: true }));
let failures = 0;

export const useOnline = () => useStatus((status) => status.online);
export const isOnline = () => useStatus.getState().online;
export const reportOnline = (online: boolean) => useStatus.setState({ online });

/**
 * For a call about to be sent. Its answer overrules only what failed before it: where a proxy blocks
 * one path, a neighbor's answer would otherwise have every call retried at once, without end.
 */
export function watchCall() {
  const failuresBefore = failures;
  return {
    answered() {
      if (failures === failuresBefore) reportOnline(true);
    },
    failed() {
      failures += 1;
      reportOnline(false);
    },
  };
}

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
