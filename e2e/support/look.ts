import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SMALL_PHONE = { width: 320, height: 568 };

/** Waits until a change of theme or size has been drawn, and whatever it set moving has stopped. */
function settle(page: Page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const ending = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map((animation) => animation.finished));
  });
}

async function violations(page: Page, runOnly: string[]) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const results = await window.axe.run({ runOnly, resultTypes: ['violations'] });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  }, runOnly);
}

/** Holds what is on screen to WCAG 2.2 AA in both themes. With `SCREENSHOTS` set, also saves it there. */
export async function look(page: Page, name: string) {
  // A screen's title comes a frame before its body.
  await expect(page.locator('main[aria-busy=true], main div[aria-busy=true]:empty')).toHaveCount(0);
  const folder = process.env.SCREENSHOTS;
  const size = page.viewportSize();

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    // Only colours differ between the themes.
    const rules = colorScheme === 'dark' ? ['color-contrast', 'link-in-text-block'] : WCAG_22_AA;
    await expect
      .poll(() => violations(page, rules), { message: `${name}, ${colorScheme}`, timeout: 15_000 })
      .toEqual([]);
    if (folder) await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
  }

  if (!size || size.width > 500) return;
  await page.setViewportSize(SMALL_PHONE);
  await settle(page);
  const width = () => page.evaluate(() => document.documentElement.scrollWidth);
  await expect.poll(width, `${name} fits a small phone`).toBeLessThanOrEqual(SMALL_PHONE.width);
  if (folder) await page.screenshot({ path: join(folder, `${name}-small.png`) });
  await page.setViewportSize(size);
}
