import { useEffect } from 'react';
import type { TouchWatcherProps } from './TouchWatcher';

/** A screen reader may send only a click, and autofill only an input. */
const EVENTS = ['pointerdown', 'click', 'keydown', 'input', 'wheel'];

export function TouchWatcher({ onTouch, children }: TouchWatcherProps) {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    for (const name of EVENTS) addEventListener(name, onTouch, options);
    return () => listening.abort();
  }, [onTouch]);

  return children;
}
