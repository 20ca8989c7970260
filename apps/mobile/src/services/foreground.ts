import { AppState } from 'react-native';

/** Runs each time the user comes back to the app, until the returned function is called. */
export function onForeground(listener: () => unknown): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
