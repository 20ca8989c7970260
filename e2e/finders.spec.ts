import type { Page } from '@playwright/test';
import { expect, look, test } from './support';
import { button, field, goOffline, goOnline, title } from './support/app';

const entries = (page: Page) => page.getByRole('button', { name: /\d mi$/ });
const map = (page: Page) => page.getByRole('region', { name: 'Map of the places in the list' });
const mapIsDrawn = (page: Page) => expect(page.locator('[aria-busy=false] canvas')).toBeVisible();

async function searchFor(page: Page, text: string) {
  await field(page, 'ZIP code or address').fill(text);
  await button(page, 'Search').click();
}

async function distances(page: Page) {
  const texts = await entries(page).allInnerTexts();
  return texts.map((text) => Number(/([\d.]+) mi$/.exec(text)[1]));
}

test('10. Agent Finder without location', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await button(page, 'Agent Finder').click();
  await expect(page.getByText('Location is off for this app')).toBeVisible();
  await look(page, 'finder-prompt');

  await searchFor(page, '06103');
  await expect(page.getByText('Near Hartford, CT 06103')).toBeVisible();
  await expect(entries(page).first()).toContainText('Insurance Agency');
  const miles = await distances(page);
  expect(miles.length).toBeGreaterThan(3);
  expect(miles).toEqual(miles.toSorted((a, b) => a - b));
  expect(miles.at(-1)).toBeLessThanOrEqual(25);

  await button(page, 'Change the location').click();
  await searchFor(page, '09012');
  await expect(page.getByText('A military ZIP code has no place on the map')).toBeVisible();
  await searchFor(page, 'Portland');
  await expect(button(page, 'Portland, OR')).toBeVisible();
  await look(page, 'finder-candidates');
  await button(page, 'Portland, ME').click();
  await expect(entries(page).first()).toContainText('Portland, ME');
});

test('the map and the list follow each other', async ({ page, context, server }) => {
  // At sea, away from the demo's own places.
  const csv = `id,kind,name,phone,lat,lng,address
e2e_near,repair,Near Shop,555-0101,38,-69,1 Buoy Way
e2e_far,repair,Far Shop,555-0102,38.2,-69,2 Buoy Way`;
  await server.call('POST', '/imports/places', csv);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 38, longitude: -69 });
  await page.goto('/find/repair');
  await expect(page.getByText('The choice of repair shop is yours')).toBeVisible();
  await mapIsDrawn(page);

  // The map is centered on the position, where the near shop's pin is.
  const [near, far] = [entries(page).first(), entries(page).last()];
  const tapMiddleToOpen = (entry) =>
    expect(async () => {
      await map(page).click();
      await expect(entry).toHaveAttribute('aria-expanded', 'true', { timeout: 1000 });
    }).toPass();
  await tapMiddleToOpen(near);
  await expect(button(page, 'Call Near Shop')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Directions to Near Shop' })).toBeVisible();

  await far.click();
  await expect(button(page, 'Call Far Shop')).toBeInViewport();
  await expect(near).toHaveAttribute('aria-expanded', 'false');
  await map(page).press('ArrowLeft');
  await button(page, 'Search this area').click();
  await expect(page.getByText('In this area')).toBeVisible();
  await expect(entries(page).first()).toContainText('Far Shop');

  await page.getByRole('radio', { name: '5 mi', exact: true }).click();
  await expect(page.getByText('No places within 5 miles')).toBeVisible();
  await look(page, 'finder-empty');
});

test('a finder goes on without its map, without geocoding, and says when it is offline', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.76, longitude: -72.67 });
  await page.goto('/find/rental');
  await expect(title(page)).toHaveText('Rental Locator');
  await entries(page).nth(1).click();
  await mapIsDrawn(page);
  await expect(page.getByText('GeoNames')).toBeVisible();
  await look(page, 'finder-details');

  await context.route('**/api/v1/map/style*', (route) => route.abort());
  await page.reload();
  await expect(entries(page).first()).toBeVisible();
  await expect(page.locator('[aria-busy] canvas, link[href*=maplibre]')).toHaveCount(0);
  await context.unrouteAll();

  await context.route('**/api/v1/geocode?*', (route) => route.abort());
  await button(page, 'Change the location').click();
  await searchFor(page, '87501');
  await expect(page.getByText('These are near your last location')).toBeVisible();
  await expect(entries(page).first()).toContainText('Hartford');
  await expect(map(page)).toHaveCount(0);
  await context.unrouteAll();

  await goOffline(page);
  await page.reload();
  await expect(page.getByText('You are offline')).toBeVisible();
  await look(page, 'finder-offline');
  await goOnline(page);
  await expect(entries(page).first()).toBeVisible();
});
