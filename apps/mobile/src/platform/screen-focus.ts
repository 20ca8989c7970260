/** The native stack already moves VoiceOver and TalkBack to each new screen. */
export function focusScreenTitle(): void {}

/** Both screen readers move to a neighbour when what they were on goes away. */
export function catchLostFocus(): () => void {
  return () => {};
}
