const isShown = (element: Element) => element.getClientRects().length > 0;

/** Moves focus to the title of the screen in front, unless one of its fields has just taken it. */
export function focusScreenTitle(): void {
  requestAnimationFrame(() => {
    const { activeElement } = document;
    if (activeElement?.matches('input, textarea, [aria-modal] *') && isShown(activeElement)) return;
    const title = [...document.querySelectorAll('h1')].find(isShown);
    if (!title) return;
    title.tabIndex = -1;
    title.style.outline = 'none';
    title.focus({ preventScroll: true });
  });
}
