import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { misplacedFocus, unseenFocus } from './focus';
import { doubleAppText, doubleConsoleText } from './large-text';
import { lostText } from './lost-text';

export const SMALL_PHONE = { width: 320, height: 568 };
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Waits until a change of theme or size has been drawn. */
function settle(page: Page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

const expectNone = (find: () => Promise<string[]>, message: string) =>
  expect.poll(find, message).toEqual([]);

async function violations(runOnly: string[]) {
  // What is behind a dialog is dimmed and out of reach, and has a look of its own.
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
  const results = await window.axe.run(scope, {
    runOnly,
    resultTypes: ['violations'],
    selectors: false,
  });
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** A field's error must be read out as it appears, and again with the field. */
function unspokenErrors() {
  const isAlert = (id: string) => document.getElementById(id)?.role === 'alert';
  return [...document.querySelectorAll('[aria-invalid=true]')]
    .filter((field) => !field.getAttribute('aria-describedby')?.split(' ').some(isAlert))
    .map((field) => field.outerHTML);
}

async function savePicture(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  // A map is drawn afresh for each theme.
  await expect(page.locator('[aria-busy=true] > link[href*=maplibre]')).toHaveCount(0);
  await page.screenshot({ path: join(folder, `${name}.png`) });
}

async function lookInBothThemes(page: Page, name: string) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);

  async function runAxe(theme: 'light' | 'dark') {
    // Only colors differ between the themes.
    const rules = theme === 'dark' ? ['color-contrast', 'link-in-text-block'] : WCAG_22_AA;
    await expectNone(() => page.evaluate(violations, rules), `${name}, ${theme}`);
    await savePicture(page, `${name}-${theme}`);
  }

  // The page stays in the second theme, which spares the next look one change.
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [first, second] = isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const);
  await runAxe(first);
  await page.emulateMedia({ colorScheme: second });
  await settle(page);
  await runAxe(second);
}

async function expectNothingLost(page: Page, name: string) {
  await expectNone(() => page.evaluate(lostText), name);
  await savePicture(page, name);
}

const isConsole = (page: Page) => new URL(page.url()).pathname.startsWith('/console');

export async function lookAtLargeText(page: Page, name: string) {
  await page.evaluate(isConsole(page) ? doubleConsoleText : doubleAppText);
  await expectNothingLost(page, `${name}-large`);
  await page.evaluate(() => window.restoreText?.());
}

/** A screen's title comes a frame before its body. */
export const expectArrived = (page: Page) =>
  expect(page.locator('main[aria-busy=true], main div[aria-busy=true]:empty')).toHaveCount(0);

/**
 * Holds what is on screen to WCAG 2.2 AA: in both themes, by keyboard, with reduced motion, at 320
 * wide and with text at 200%. With `SCREENSHOTS` set, also saves pictures there.
 */
export async function look(page: Page, name: string) {
  const size = page.viewportSize() ?? SMALL_PHONE;
  await expectArrived(page);
  await lookInBothThemes(page, name);
  await expectNone(() => page.evaluate(unspokenErrors), `${name}, errors`);
  await expectNone(() => page.evaluate(misplacedFocus), `${name}, the focus`);
  await expectNone(() => page.evaluate(() => window.movements), `${name}, with reduced motion`);

  // A phone's text grows in a narrow window too. At a desk, it is zoom that narrows the window.
  if (isConsole(page)) await lookAtLargeText(page, name);
  await page.setViewportSize(SMALL_PHONE);
  await settle(page);
  await expectNothingLost(page, `${name}-small`);
  await expectNone(() => page.evaluate(unseenFocus), `${name}, each stop of Tab`);
  if (!isConsole(page)) await lookAtLargeText(page, name);
  await page.setViewportSize(size);
  await settle(page);
}

/** Opens a dialog by keyboard, looks at it and escapes, after which its opener has the focus again. */
export async function lookAtDialog(opener: Locator, name: string) {
  const page = opener.page();
  await opener.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
  await look(page, name);
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
}
