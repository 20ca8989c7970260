let touchedAt = Date.now();

export const lastTouch = () => touchedAt;

/** Time since the last touch. Turning the clock back counts too, or it would hold off the lock. */
export const idleMs = (): number => Math.abs(Date.now() - touchedAt);

export function noteTouch(): void {
  touchedAt = Date.now();
}
