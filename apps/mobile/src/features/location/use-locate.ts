import type { Fix } from '@insurance/domain/geo';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { readPosition } from '../../platform/location';

const PATIENCE_MS = 15_000;

export type LocateStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

/** Reads the device's position when asked to, and with `atOnce` also as the screen opens. */
export function useLocate(onFound: (position: Fix) => void, atOnce: boolean) {
  const [status, setStatus] = useState<LocateStatus>(atOnce ? 'locating' : 'idle');
  const [attempt, setAttempt] = useState(atOnce ? 1 : 0);
  const isWanted = useRef(atOnce);
  const found = useEffectEvent(onFound);

  useEffect(() => {
    if (attempt === 0) return;
    let isLatest = true;
    // A late position is still taken: the wait may have been for the permission dialog.
    const deadline = setTimeout(() => isWanted.current && setStatus('unavailable'), PATIENCE_MS);
    void readPosition().then((answer) => {
      clearTimeout(deadline);
      if (!isLatest || !isWanted.current) return;
      isWanted.current = false;
      setStatus(typeof answer === 'string' ? answer : 'idle');
      if (typeof answer !== 'string') found(answer);
    });
    return () => {
      isLatest = false;
      clearTimeout(deadline);
    };
  }, [attempt]);

  return {
    status,
    locate() {
      isWanted.current = true;
      setStatus('locating');
      setAttempt((count) => count + 1);
    },
    /** For when the person starts to type: a position must not replace their words. */
    abandon() {
      isWanted.current = false;
      setStatus((now) => (now === 'locating' ? 'idle' : now));
    },
  };
}
