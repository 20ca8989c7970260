/** Takes the README's picture: four screens of the demo, side by side. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { demoPassword } from '@insurance/domain/demo';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions } from './browser';
import { spawnServer } from './server-process';

const viewport = { width: 390, height: 844 };
const GAP = 24;

const DATA_DIR = mkdtempSync(join(tmpdir(), 'insurance-screenshots-'));
const server = await spawnServer({ DATA_DIR });
const browser = await chromium.launch(launchOptions());

async function shoot(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await page.waitForLoadState('networkidle');
  await page.mouse.move(0, 0);
  return page.screenshot();
}

try {
  const page = await browser.newPage({ baseURL: server.url, viewport, reducedMotion: 'reduce' });
  await page.goto('/');
  const shots = [await shoot(page, 'Express Pay')];

  await page.goto('/id-card');
  await page.getByRole('textbox', { name: 'Email' }).fill('driver@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill(demoPassword);
  await page.keyboard.press('Enter');
  await page.getByText('Insurance Identification Card').waitFor();
  shots.push(await shoot(page, 'Insurance Identification Card'));

  await page.goto('/dashboard');
  shots.push(await shoot(page, '$120.00'));

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('button', { name: /CL-/ }).click();
  shots.push(await shoot(page, 'Progress'));

  const step = viewport.width + GAP;
  const size = { width: step * shots.length - GAP, height: viewport.height };
  await sharp({ create: { ...size, channels: 4, background: 'transparent' } })
    .composite(shots.map((input, index) => ({ input, left: index * step, top: 0 })))
    .png({ palette: true })
    .toFile('docs/screens.png');
} finally {
  await Promise.all([browser.close(), server.stop()]);
  rmSync(DATA_DIR, { recursive: true });
}
