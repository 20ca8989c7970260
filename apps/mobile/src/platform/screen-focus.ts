/** The native stack already moves VoiceOver and TalkBack to each new screen. */
export function focusScreenTitle(): void {}
