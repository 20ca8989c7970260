import { use, useEffect } from 'react';
import { announce, type Urgency } from '../platform/announcer';
import { ConcealedContext } from './Sheet';

/** Has a screen reader say a text when it appears. Give `alert` for an element that has that role. */
export function useAnnouncement(text: string | undefined, urgency: Urgency = 'status') {
  // What the lock hides from the eye must not be spoken either.
  const concealed = use(ConcealedContext);
  useEffect(() => {
    if (text && !concealed) announce(text, urgency);
  }, [text, urgency, concealed]);
}
