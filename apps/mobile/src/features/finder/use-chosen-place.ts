import { useCallback, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { space, useReducedMotion } from '../../ui';

/** The one place that is open in the list and marked on the map, and the scrolling that shows it. */
export function useChosenPlace() {
  const [chosenId, setChosenId] = useState<string>();
  const list = useRef<ScrollView>(null);
  const chosenTop = useRef(0);
  const animated = !useReducedMotion();

  const toggle = useCallback(
    (id: string) => setChosenId((open) => (id === open ? undefined : id)),
    [],
  );

  const scrollTo = useCallback(
    (top: number) => {
      chosenTop.current = top;
      list.current?.scrollTo({ y: Math.max(top - space.sm, 0), animated });
    },
    [animated],
  );

  return {
    chosenId,
    list,
    scrollTo,
    toggle,
    /** A card scrolls into view as it opens, so only one that is open already needs it here. */
    pick: (id: string) => (id === chosenId ? scrollTo(chosenTop.current) : setChosenId(id)),
    reset() {
      setChosenId(undefined);
      scrollTo(0);
    },
  };
}
