/** Functions that run in the page, and find what axe cannot about the keyboard. */

/** The focus is somewhere, within the dialog if there is one, and every control can take it. */
export function misplacedFocus() {
  const roles = '[role=button], [role=link], [role=checkbox], [role=switch], [role=radiogroup]';
  const faults = [...document.querySelectorAll<HTMLElement>(roles)]
    .filter((control) => control.ariaDisabled !== 'true' && control.tabIndex < 0)
    .filter((control) => !control.querySelector('[tabindex="0"], input'))
    .map((control) => `Tab passes over ${control.outerHTML}`);

  const dialog = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  if (dialog?.contains(document.activeElement) === false) faults.push('It is behind the dialog');
  if (document.activeElement === document.body) faults.push('Nothing has it');
  return faults;
}

/** Focuses each stop of the Tab key, which must get a ring and come into view. Then puts all back. */
export function unseenFocus() {
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const stops = [
    ...scope.querySelectorAll<HTMLElement>('a, button, input, select, textarea, [tabindex]'),
  ]
    .filter((stop) => stop.tabIndex >= 0 && stop.checkVisibility({ opacityProperty: true }))
    .filter((stop) => stop.offsetHeight > 0);
  const first = document.activeElement as HTMLElement;
  const firstIndex = first.getAttribute('tabindex');
  const scrolled = [...document.querySelectorAll('*')]
    .filter((box) => box.checkVisibility() && getComputedStyle(box).overflow !== 'visible')
    .concat(document.documentElement)
    .map((box) => ({ box, scrollTop: box.scrollTop, scrollLeft: box.scrollLeft }));

  function isInView(stop: HTMLElement) {
    const shares = [0.5, 0.1, 0.9];
    return [...stop.getClientRects()].some(({ left, top, width, height }) => {
      const right = Math.min(left + width, innerWidth);
      const bottom = Math.min(top + height, innerHeight);
      const [x, y] = [Math.max(left, 0), Math.max(top, 0)];
      return shares.some((share) =>
        stop.contains(document.elementFromPoint(x + (right - x) * share, y + (bottom - y) * share)),
      );
    });
  }

  const faults: string[] = [];
  for (const stop of stops) {
    stop.focus({ focusVisible: true } as FocusOptions);
    if (!stop.matches(':focus-visible')) continue;
    if (getComputedStyle(stop).outlineStyle === 'none') faults.push(`No ring: ${stop.outerHTML}`);
    if (!isInView(stop)) faults.push(`Covered: ${stop.outerHTML}`);
  }

  // A title is focusable only until it loses the focus.
  if (firstIndex) first.setAttribute('tabindex', firstIndex);
  first.focus({ preventScroll: true, focusVisible: false } as FocusOptions);
  for (const { box, ...position } of scrolled) Object.assign(box, position);
  return faults;
}
