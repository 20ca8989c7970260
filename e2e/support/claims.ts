import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { button, field } from './app';
import { look } from './look';

export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const next = (page: Page) => button(page, 'Next').click();

export const REFERENCE = /^CL-\d{3}-\d{3}-\d{3}$/;

export async function makePhoto(number: number, width = 640, height = 480) {
  const background = `hsl(${number * 47}, 45%, 55%)`;
  const picture = sharp({ create: { width, height, channels: 3, background } });
  return { name: `${number}.jpg`, mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() };
}

export async function addPhotos(page: Page, photos: Awaited<ReturnType<typeof makePhoto>>[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(photos);
}

export async function answerAsGuest(page: Page, policyNumber: string) {
  await field(page, 'Policy number').fill(policyNumber);
  await radio(page, /^Mine/).click();
  await field(page, 'Your name').fill('Robin Marsh');
  await field(page, 'Your phone number').fill('(860) 555-0142');
}

export const answerWhere = (page: Page) =>
  page.getByLabel(/^Address/).fill('Main St at Pearl St, Hartford, CT');

export async function answerWhat(page: Page, lossType = 'Collision') {
  await radio(page, lossType).click();
  await field(page, 'Description').fill(
    'Hit from behind at a red light. The trunk will not close.',
  );
  await page.getByRole('radio', { name: 'No', exact: true }).click();
}

export async function sendMessage(page: Page, body: string) {
  await button(page, 'Send message').click();
  await field(page, 'Your message').fill(body);
  await look(page, 'claim-composer');
  await button(page, 'Send').click();
  await expect(page.getByRole('log')).toContainText(body);
}
