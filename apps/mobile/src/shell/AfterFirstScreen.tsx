import { useEffect } from 'react';
import { AppState } from 'react-native';
import { keepAppForOffline } from '../platform/app-updates';
import { refreshDeployment } from '../services/deployment';
import { onReconnect } from '../services/online';
import { ErrorBoundary } from './ErrorBoundary';
import { loadDeferred, useDeferred } from './use-deferred';

/** Long enough for the one tap that opens a saved card to find the app idle. */
const HEAD_START_MS = 1000;

function startTheRest() {
  void loadDeferred();
  void refreshDeployment();
  keepAppForOffline();
}

/** One task's fault must not take the screens down with it. */
const Nothing = () => null;

export function AfterFirstScreen() {
  const background = useDeferred((loading) => loading.parts?.background);

  useEffect(() => {
    const timer = setTimeout(startTheRest, HEAD_START_MS);
    const stopListening = onReconnect(startTheRest);
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshDeployment();
    });
    return () => {
      clearTimeout(timer);
      stopListening();
      appState.remove();
    };
  }, []);

  return background?.map((Task, index) => (
    <ErrorBoundary key={index} Fallback={Nothing}>
      <Task />
    </ErrorBoundary>
  ));
}
