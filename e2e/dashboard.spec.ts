import type { Route } from '@playwright/test';
import { expect, test } from './support';
import { button, signIn } from './support/app';

const FIRST_ROUND = [
  'policies',
  'claims',
  'change-requests',
  'service-requests',
  'payment-methods',
];

test('one round of requests after signing in makes the dashboard complete', async ({ page }) => {
  const held: Route[] = [];
  await page.route('**/api/v1/**', (route) =>
    route.request().method() === 'GET' ? held.push(route) : route.continue(),
  );
  const asked = () =>
    held.map((route) => new URL(route.request().url()).pathname.slice('/api/v1/'.length));

  // None has been answered, so none has waited for another's answer.
  await signIn(page, 'driver@example.com');
  await expect.poll(asked).toEqual(expect.arrayContaining(FIRST_ROUND));
  expect(asked().filter((path) => path === 'policies')).toHaveLength(1);

  // Whatever is asked from here on is never answered.
  await Promise.all(held.map((route) => route.continue()));
  await expect(button(page, /DEMO-A-1001/).first()).toBeVisible();
  await expect(button(page, /DEMO-H-1001/)).toBeVisible();
  await expect(page.getByText('$120.00')).toBeVisible();
  await expect(button(page, /CL-\d/)).toBeVisible();
  await expect(button(page, /Sample Teen/)).toBeVisible();
  await expect(button(page, 'Save to device')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});
