declare global {
  interface Window {
    /** What has been animated since the page loaded. */
    movements: string[];
  }
}

/** Runs in the page, before its own scripts. A change of color or opacity is no motion. */
export function recordMovements() {
  const MOVING = /^(transform|translate|scale|rotate|left|top|width|height)$/;
  window.movements = [];

  function record({ target }: Event) {
    if (!(target instanceof Element)) return;
    for (const { effect } of target.getAnimations({ subtree: true })) {
      const properties = (effect as KeyframeEffect).getKeyframes().flatMap(Object.keys);
      if (properties.some((name) => MOVING.test(name)))
        window.movements.push(target.outerHTML.slice(0, 200));
    }
  }
  addEventListener('animationstart', record, true);
  addEventListener('transitionrun', record, true);

  const { scroll } = Element.prototype;
  Element.prototype.scroll = function (this: Element, ...parameters: [ScrollToOptions]) {
    if (parameters[0]?.behavior === 'smooth') window.movements.push('A smooth scroll');
    scroll.apply(this, parameters);
  } as typeof scroll;
}
