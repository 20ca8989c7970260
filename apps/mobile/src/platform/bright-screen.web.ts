import { useEffect } from 'react';

/** A page can keep the screen awake, but cannot brighten it. */
export function useBrightScreen(): void {
  useEffect(() => {
    let held: Promise<WakeLockSentinel | undefined> | undefined;

    // The browser lets go whenever the page is hidden, and refuses when the battery is low.
    function stayAwake() {
      if (document.hidden || !('wakeLock' in navigator)) return;
      held = navigator.wakeLock.request('screen').catch(() => undefined);
    }

    stayAwake();
    document.addEventListener('visibilitychange', stayAwake);
    return () => {
      document.removeEventListener('visibilitychange', stayAwake);
      void held?.then((lock) => lock?.release());
    };
  }, []);
}
