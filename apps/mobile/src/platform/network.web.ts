// NetInfo's browser build listens to `navigator.connection` in Chrome, and misses these events.
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const report = () => listener(navigator.onLine);
  report();
  addEventListener('online', report);
  addEventListener('offline', report);
  return () => {
    removeEventListener('online', report);
    removeEventListener('offline', report);
  };
}
