import type { GestureResponderEvent } from 'react-native';

/** A little more than iOS and Android allow between the halves of their own double taps. */
const WITHIN_MS = 400;
const WITHIN_POINTS = 40;

let last = { at: -Infinity, x: 0, y: 0, isRepeat: false };

function noteTap({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent) {
  const at = performance.now();
  const isRepeat = at - last.at < WITHIN_MS && Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
  last = { at, x, y, isRepeat };
}

/**
 * The props of a control that ignores the second half of a double tap. That half lands on whatever
 * the first has brought up, such as Pay in place of Review.
 */
export function singleTap(press: () => void) {
  return {
    onPressIn: noteTap,
    onPress() {
      // A screen reader presses with no touch, long after the last one.
      const isRepeat = last.isRepeat && performance.now() - last.at < WITHIN_MS;
      if (!isRepeat) press();
    },
  };
}
