import type { GestureResponderEvent } from 'react-native';

/** A little more than iOS and Android allow between the halves of their own double taps. */
const WITHIN_MS = 400;
const WITHIN_POINTS = 40;

let last = { at: -Infinity, x: 0, y: 0, isRepeat: false };

/** Runs as a finger lands on a button. */
export function noteTap({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): void {
  const at = performance.now();
  const isRepeat = at - last.at < WITHIN_MS && Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
  last = { at, x, y, isRepeat };
}

/** Whether the press that is being handled is the second half of a double tap. */
export const isRepeatTap = () => last.isRepeat && performance.now() - last.at < WITHIN_MS;
