import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons on Space, and not check boxes, radios or switches. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

/** For a radio group: the arrow keys choose the next or the previous radio. */
export const arrowsMoveChoice: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const step = STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    const radios = [
      ...event.currentTarget.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled])'),
    ];
    const current = radios.findIndex((radio) => radio === event.target);
    const next = radios.at((current + step) % radios.length);
    next?.focus();
    next?.click();
  },
};

/** For something larger than its frame: the arrow keys look across it, by one step along x or y. */
export function arrowsPan(pan: (x: number, y: number) => void): object {
  return {
    onKeyDown({ key }: KeyboardEvent) {
      const step = STEPS[key];
      if (!step) return;
      if (key === 'ArrowLeft' || key === 'ArrowRight') pan(step, 0);
      else pan(0, step);
    },
  };
}

/** Tab stops at one radio of a group. */
export function tabbable(isStop: boolean): object {
  return { tabIndex: isStop ? 0 : -1 };
}
