/** The browser counts the taps and clicks in a row by itself. */
export function noteTap(): void {}

export const isRepeatTap = () => window.event instanceof MouseEvent && window.event.detail > 1;
