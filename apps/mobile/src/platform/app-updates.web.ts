export function keepAppForOffline(): void {
  if (__DEV__) return;
  // Some private windows refuse a service worker. The app then simply needs the network.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
  // A page that was loading just as the worker started is left out, until it asks.
  void navigator.serviceWorker?.ready.then(({ active }) => {
    if (!navigator.serviceWorker.controller) active?.postMessage('claim');
  });
}

export async function getNewVersion(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.unregister();
  location.reload();
}
