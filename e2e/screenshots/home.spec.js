import { expect, test } from '../support/screenshotFixtures';

const getPipelineHeading = (page) => page.getByRole('heading', { name: 'Pipeline' });

test.describe('with demo data', () => {
  test.use({ workspaceOptions: { demo: true } });

  test('the week', async ({ page, context, openApp, capture }) => {
    await openApp();
    await expect(getPipelineHeading(page)).toBeVisible();
    await capture('week');

    await page.getByRole('button', { name: /^Bought/ }).scrollIntoViewIfNeeded();
    await context.setOffline(true);
    await capture('offline');
  });

  test('large figures and an expired connection', async ({ page, openApp, ownerApi, capture }) => {
    const home = await ownerApi.get('/home');
    home.income.netMinor = 123_456_700;
    home.income.days = [30, 52, -18, 70, 44].map((netMinor) => ({ netMinor }));
    home.newLeadCount = 12_345;
    home.followers.change = -1_204;
    home.connections.social.status = 'token_expired';
    await page.route('**/home', (route) => route.fulfill({ json: home }));
    await openApp();
    await expect(getPipelineHeading(page)).toBeVisible();
    await capture('needs-attention');
  });
});

test.describe('not connected', () => {
  test.use({ workspaceOptions: { connected: false } });

  test('a new workspace', async ({ page, openApp, capture }) => {
    await openApp();
    await expect(getPipelineHeading(page)).toBeVisible();
    await capture('not-connected');
  });
});

test('loading', async ({ page, openApp, capture }) => {
  await page.route('**/home', () => {});
  await openApp();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
});

test('error', async ({ page, openApp, capture }) => {
  await page.route('**/home', (route) => route.abort());
  await openApp();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('error');
});
