import { expect, test } from './support/fixtures';
import { openInsights } from './support/insights';

test("acceptance check 9: Income shows a product's net after fee and tax", async ({
  page,
  openApp,
  shop,
}) => {
  await shop.sendOrder({ grossMinor: 10_000, feeMinor: 500, taxMinor: 1_000, refundMinor: 0 });
  await openApp();

  await openInsights(page, 'Income');

  await expect(page.getByRole('button', { name: /^Sourdough Course/ })).toContainText('$85.00');
});

test('scrubbing shows a day in the headline until release', async ({
  page,
  openApp,
  shop,
  touch,
}) => {
  await shop.sendOrder();
  await openApp();
  await openInsights(page, 'Income');
  const periodCaption = page.getByText('vs $0 in the previous 30 days');
  const chart = page.getByRole('slider', { name: /^Net income chart\. \$85\.00/ });
  await expect(chart).toBeVisible();

  await touch.drag(chart, {
    dx: -60,
    onBeforeRelease: () => expect(page.getByText('vs $0.00, 30 days earlier')).toBeVisible(),
  });

  await expect(periodCaption).toBeVisible();
});

test('Orders lists only the buyers who have not downloaded', async ({ page, openApp, shop }) => {
  const { orderId } = await shop.sendOrder({ email: 'nora@example.com', name: 'Nora Lind' });
  await shop.sendEvent('download.used', { orderId });
  await shop.sendOrder({ email: 'theo@example.com', name: 'Theo Marsh' });
  await openApp();
  await openInsights(page, 'Income');
  await page.getByRole('button', { name: 'Orders', exact: true }).click();
  await expect(page.getByRole('button', { name: /Nora Lind.*Downloaded/ })).toBeVisible();

  await page.getByRole('button', { name: 'Not downloaded', exact: true }).click();

  await expect(page.getByText('Theo Marsh')).toBeVisible();
  await expect(page.getByText('Nora Lind')).toBeHidden();
});

test('Orders shows a new order without a refresh', async ({ page, openApp, shop }) => {
  await shop.sendOrder({ email: 'nora@example.com', name: 'Nora Lind' });
  await openApp();
  await openInsights(page, 'Income');
  await page.getByRole('button', { name: 'Orders', exact: true }).click();
  await expect(page.getByText('Nora Lind')).toBeVisible();

  await shop.sendOrder({ email: 'theo@example.com', name: 'Theo Marsh' });

  await expect(page.getByText('Theo Marsh')).toBeInViewport();
  await expect(page.getByText('Nora Lind')).toBeInViewport();
});
