/** The browser counts the taps and clicks in a row by itself. */
export function singleTap(press: () => void) {
  return {
    onPress() {
      const isRepeat = window.event instanceof MouseEvent && window.event.detail > 1;
      if (!isRepeat) press();
    },
  };
}
