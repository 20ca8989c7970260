/** What outlives a page's reload but not its tab. A phone never reloads, so it keeps nothing. */
export const recallAfterReload = (): string | null => null;

export function keepForReload(_text: string | null): void {}
