/** A screen behind another keeps its boxes (see stack.web.tsx). */
const isShown = (element: Element) =>
  !element.closest('[data-behind=true]') && element.getClientRects().length > 0;

/** For an element that is no control, so it draws no ring and does not stay focusable. */
function restFocusOn(element: HTMLElement) {
  if (!element.hasAttribute('tabindex')) {
    element.tabIndex = -1;
    element.style.outline = 'none';
    element.addEventListener('blur', () => element.removeAttribute('tabindex'), { once: true });
  }
  element.focus({ preventScroll: true });
}

/** Moving the focus costs another round of styles, which the frame that answers a tap can do without. */
const afterNextFrame = (work: () => void) => requestAnimationFrame(() => setTimeout(work));

/** Moves focus to the title of the screen in front, unless one of its fields has just taken it. */
export function focusScreenTitle(): void {
  afterNextFrame(() => {
    const { activeElement } = document;
    if (activeElement?.matches('input, textarea, [aria-modal] *') && isShown(activeElement)) return;
    const title = [...document.querySelectorAll('h1')].find(isShown);
    if (title) restFocusOn(title);
  });
}

/**
 * A button often gives way to its own result, and the browser then drops the focus, which sends a
 * screen reader back to the top. This leaves it on what surrounded the button.
 */
export function catchLostFocus(): () => void {
  let path: HTMLElement[] = [];

  function remember(event: FocusEvent) {
    path = event.composedPath().filter((node) => node instanceof HTMLElement);
  }

  function recover() {
    if (path[0]?.isConnected !== false || document.activeElement !== document.body) return;
    const around = path.find(isShown);
    path = [];
    if (around?.closest('[role=main], main, [aria-modal]')) restFocusOn(around);
    else focusScreenTitle();
  }

  // A frame later, since a dialog or a new screen may yet place the focus itself.
  const removals = new MutationObserver(() => {
    if (path[0]?.isConnected === false) requestAnimationFrame(recover);
  });
  removals.observe(document.body, { childList: true, subtree: true });
  document.addEventListener('focusin', remember);

  return () => {
    removals.disconnect();
    document.removeEventListener('focusin', remember);
  };
}
