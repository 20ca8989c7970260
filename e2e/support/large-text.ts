/** Functions that run in the page, to show its text at 200%. */
import type { Dimensions } from 'react-native';

declare global {
  interface Window {
    /** Tells the app its text scale, as a phone does. The console has none. */
    reportFontScale?: (scale: number) => void;
    restoreText?: () => void;
  }
}

/** react-native-web always says that the scale is 1, so this catches its `Dimensions` as they load. */
export function offerFontScale() {
  type Factory = (...parameters: { exports: { default: Dimensions } }[]) => void;
  let define: (factory: Factory, ...rest: unknown[]) => void;

  function takeOver(dimensions: Dimensions) {
    let fontScale = 1;
    dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
    window.reportFontScale = (scale) => {
      fontScale = scale;
      visualViewport?.dispatchEvent(new Event('resize'));
    };
  }

  function defineAndWatch(factory: Factory, ...rest: unknown[]) {
    if (!String(factory).includes('fontScale:1,')) return define(factory, ...rest);
    const watched: Factory = (...parameters) => {
      factory(...parameters);
      takeOver(parameters[4].exports.default);
    };
    define(watched, ...rest);
  }

  // Metro's name for what registers a module.
  Object.defineProperty(window, '__d', {
    get: () => define && defineAndWatch,
    set: (original) => (define = original),
  });
}

/** As a phone does it: each text grows as far as it allows, and boxes, icons and spacing do not. */
export async function doubleAppText() {
  /** react-native-web ignores `maxFontSizeMultiplier`, so it is read from React's own tree. */
  function readLimits(first, largest = 2, limits = new Map<Element, number>()) {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      const limit = Math.min(fiber.memoizedProps?.maxFontSizeMultiplier ?? largest, 2);
      if (fiber.stateNode instanceof Element) limits.set(fiber.stateNode, limit);
      readLimits(fiber.child, limit, limits);
    }
    return limits;
  }

  if (!window.reportFontScale) throw new Error('The app was not told its text scale');
  window.reportFontScale(2);
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);

  const texts = [
    ...document.body.querySelectorAll<HTMLElement>('[dir], [dir] > span, input, select'),
  ]
    .filter((text) => !text.closest('[data-behind=true]'))
    .map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const own = { fontSize: text.style.fontSize, lineHeight: text.style.lineHeight };
      return { text, own, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  const [, root] = Object.entries(document.getElementById('root')!).find(([key]) =>
    key.startsWith('__reactContainer'),
  )!;
  const limits = readLimits(root.stateNode.current);
  for (const { text, fontSize, lineHeight } of texts) {
    const scale = limits.get(text) ?? 2;
    text.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) text.style.lineHeight = `${lineHeight * scale}px`;
  }

  window.restoreText = () => {
    for (const { text, own } of texts) Object.assign(text.style, own);
    window.reportFontScale?.(1);
  };
}

/** As a browser's font setting does it, since the console is measured in rem. */
export function doubleConsoleText() {
  const { style } = document.documentElement;
  style.fontSize = '200%';
  window.restoreText = () => style.removeProperty('font-size');
}
