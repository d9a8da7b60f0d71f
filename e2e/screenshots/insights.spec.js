import { subDays } from 'date-fns';

import { openInsights } from '../support/insights';
import { expect, test } from '../support/screenshotFixtures';

const SECTIONS = [
  { name: 'Income', url: '**/income?*' },
  { name: 'Audience', url: '**/audience' },
];

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test.describe('with demo data', () => {
  test.use({ workspaceOptions: { demo: true } });

  test('income', async ({ page, openApp, capture }) => {
    await openApp();
    await openInsights(page, 'Income');
    await expect(page.getByRole('slider')).toBeVisible();
    await capture('income');

    await page.getByRole('tab', { name: '90 days' }).click();
    await expect(page.getByText('Last 90 days')).toBeVisible();
    await capture('income-90-days');

    await scrollToHeading(page, 'Products');
    await capture('income-products');

    await scrollToHeading(page, 'Funnel');
    await capture('income-funnel');

    await page.getByRole('tab', { name: 'By keyword' }).click();
    await scrollToHeading(page, 'What earned it');
    await capture('income-keywords');
  });

  test('orders', async ({ page, openApp, capture }) => {
    await openApp();
    await openInsights(page, 'Income');
    await page.getByRole('button', { name: 'Orders', exact: true }).click();
    await expect(page.getByText('Email opened').first()).toBeVisible();
    await capture('orders');

    await page.getByRole('button', { name: 'Product: All products' }).last().click();
    await capture('orders-product-sheet');
  });

  test('audience', async ({ page, openApp, capture }) => {
    await openApp();
    await openInsights(page, 'Audience');
    await expect(page.getByRole('link').first()).toBeVisible();
    await capture('audience');

    await page.getByRole('tablist', { name: 'Metric' }).getByText('Reach').click();
    await capture('audience-reach');

    await scrollToHeading(page, 'Top posts and reels');
    await capture('audience-posts');
  });
});

test('seven figures and a negative day', async ({ page, openApp, shop, capture }) => {
  const amounts = { grossMinor: 150_000_000, feeMinor: 30_000_000, taxMinor: 0 };
  await shop.sendOrder(amounts);
  await shop.sendOrder({
    ...amounts,
    refundMinor: amounts.grossMinor,
    paidAt: subDays(new Date(), 2),
  });
  await shop.sendOrder({ ...amounts, paidAt: subDays(new Date(), 4) });
  await openApp();
  await openInsights(page, 'Income');
  await page.getByRole('tab', { name: '7 days' }).click();
  await expect(page.getByRole('button', { name: /^Total.*3 orders/ })).toBeVisible();
  await capture('income-seven-figures');

  await page.getByRole('button', { name: 'Orders', exact: true }).click();
  await expect(page.getByText('Refunded')).toBeVisible();
  await capture('orders-refunded');

  await page.route('**/orders?*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, revision: 0 } }),
  );
  await page.getByRole('button', { name: 'Not downloaded', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();
  await capture('orders-empty');
});

test('no data', async ({ page, openApp, ownerApi, capture }) => {
  await openApp();
  await openInsights(page, 'Income');
  await expect(page.getByText('No orders in this period')).toBeVisible();
  await capture('income-empty');

  await openInsights(page, 'Audience');
  await expect(page.getByText('No posts yet')).toBeVisible();
  await capture('audience-empty');

  const audience = { ...(await ownerApi.get('/audience')), lastSyncedAt: null };
  await page.route('**/audience', (route) => route.fulfill({ json: audience }));
  await page.reload();
  await openInsights(page, 'Audience');
  await expect(page.getByText('Fetching your insights')).toBeVisible();
  await capture('audience-first-sync');
});

test.describe('not connected', () => {
  test.use({ workspaceOptions: { connected: false } });

  for (const { name } of SECTIONS) {
    test(`${name}`, async ({ page, openApp, capture }) => {
      await openApp();
      await openInsights(page, name);
      await expect(page.getByRole('button', { name: 'Connect on the web' })).toBeVisible();
      await capture(`${name.toLowerCase()}-not-connected`);
    });
  }
});

for (const { name, url } of SECTIONS) {
  test(`${name} loading and error`, async ({ page, openApp, capture }) => {
    await page.route(url, () => {});
    await openApp();
    await openInsights(page, name);
    await capture(`${name.toLowerCase()}-loading`);

    await page.route(url, (route) => route.abort());
    await page.reload();
    await openInsights(page, name);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(`${name.toLowerCase()}-error`);
  });
}

test('offline with nothing cached', async ({ page, context, openApp, capture }) => {
  await openApp();
  await expect(page.getByRole('tab', { name: 'Insights' })).toBeVisible();
  await context.setOffline(true);
  await openInsights(page, 'Income');
  await expect(page.getByText("You're offline")).toBeVisible();
  await capture('income-offline');
});
