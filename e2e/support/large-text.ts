import { expect, type Page } from '@playwright/test';

/** A phone tells the app its text scale, where react-native-web always says 1. Needs no service worker. */
export async function reportDoubleFontScale(page: Page) {
  const scripts = new Map<string, string>();
  await page.route('**/*.js', async (route) => {
    const url = route.request().url();
    const script = scripts.get(url) ?? (await (await route.fetch()).text());
    scripts.set(url, script);
    const body = script.replaceAll('fontScale:1,', 'fontScale:2,');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  return () => expect([...scripts.values()].join()).toContain('fontScale:1,');
}

/** As a phone does it: the text grows, and boxes, icons and spacing do not. */
export function doubleText(page: Page) {
  return page.evaluate(() => {
    /** The app's `maxFontSizeMultiplier`s: a screen's title, a money field's sign, a large figure. */
    function scaleOf(text: HTMLElement, fontSize: number) {
      if (text.tagName === 'H1') return 1.6;
      if (text.textContent === '$') return 1.4;
      return fontSize >= 36 ? 1.25 : 2;
    }

    const texts = [...document.querySelectorAll<HTMLElement>('[dir], [dir] > span, input, select')];
    const sizes = texts
      .filter((text) => text !== document.documentElement && !text.dataset.doubled)
      .map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return { text, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });

    for (const { text, fontSize, lineHeight } of sizes) {
      const cap = scaleOf(text, fontSize);
      text.dataset.doubled = 'yes';
      text.style.fontSize = `${fontSize * cap}px`;
      if (lineHeight) text.style.lineHeight = `${lineHeight * cap}px`;
    }
  });
}

/** Every word that sticks out of a box around it, and every short word or amount that is split. */
export function lostText(page: Page) {
  return page.evaluate(() => {
    function fault(word: Range, parent: HTMLElement) {
      const ink = word.getBoundingClientRect();
      const isWhole = /^(\p{L}{1,7}|[+-]?\$[\d,.]+)$/u.test(word.toString());
      if (isWhole && word.getClientRects().length > 1) return 'split';
      // Letters may be taller than their line.
      const slack = parseFloat(getComputedStyle(parent).fontSize) / 2;

      let isScrolled = false;
      for (let box: HTMLElement | null = parent; box; box = box.parentElement) {
        const { display, overflowY } = getComputedStyle(box);
        if (display === 'inline' || display === 'contents') continue;
        const edge = box.getBoundingClientRect();
        if (ink.left < edge.left - 2 || ink.right > edge.right + 2) return 'too wide';
        isScrolled ||= overflowY === 'auto' || box === document.body;
        const isOver = ink.top < edge.top - slack || ink.bottom > edge.bottom + slack;
        if (isOver && !isScrolled) return 'too tall';
        // What floats is held by the window, and not by the elements around it.
        if (getComputedStyle(box).position === 'fixed') break;
      }
      return null;
    }

    const faults: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const parent = node.parentElement as HTMLElement;
      // Tables, charts, maps and a PDF's pages have two dimensions, so WCAG lets them scroll both ways.
      const isExempt = parent.closest('table, svg, .maplibregl-map, .textLayer, [role=document]');
      const isOnlySpoken = parent.closest('.mantine-VisuallyHidden-root, .skip-link');
      if (isExempt || isOnlySpoken || !parent.checkVisibility()) continue;
      for (const { 0: letters, index } of node.data.matchAll(/\S+/g)) {
        const word = new Range();
        word.setStart(node, index);
        word.setEnd(node, index + letters.length);
        const found = fault(word, parent);
        if (found) faults.push(`${found}: "${letters}" in ${node.data}`);
      }
    }
    return faults;
  });
}
