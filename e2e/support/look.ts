import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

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

async function violations(axe: AxeBuilder) {
  const results = await axe.setLegacyMode().analyze();
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** Holds what is on screen to WCAG 2.2 AA in both themes. With `SCREENSHOTS` set, also saves it there. */
export async function look(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  const size = page.viewportSize();

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    // Only colours differ between the themes.
    const axe = () =>
      colorScheme === 'dark'
        ? new AxeBuilder({ page }).withRules(['color-contrast', 'link-in-text-block'])
        : new AxeBuilder({ page }).withTags(WCAG_22_AA);
    await expect
      .poll(() => violations(axe()), { message: `${name}, ${colorScheme}`, timeout: 15_000 })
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
