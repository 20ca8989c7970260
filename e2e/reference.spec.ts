import { desk, expect, test } from './support';

test.use(desk);

test('the API reference lists the operations', async ({ page }) => {
  await page.goto('/api/docs');
  await page.getByRole('link', { name: 'policies', exact: true }).click();
  await expect(page.getByText("The customer's policies, with what is due")).toBeVisible();
});
