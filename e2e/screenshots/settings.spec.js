import { expect, test } from '../support/screenshotFixtures';

async function openSettings(page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

test('owner', async ({ page, context, openApp, capture }) => {
  await openApp();
  await openSettings(page);
  await capture('owner');

  await page.getByRole('button', { name: /^Rename workspace/ }).click();
  await page.getByLabel('Workspace name').fill('');
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('rename-invalid');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await context.setOffline(true);
  await capture('offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture('sign-out');
});

test.describe('without connections', () => {
  test.use({ workspaceOptions: { connected: false } });

  test('member', async ({ page, openApp, capture }) => {
    await openApp({ role: 'member' });
    await openSettings(page);
    await capture('member-not-connected');
  });
});

test('connection problems', async ({ page, openApp, ownerApi, capture }) => {
  const json = await ownerApi.get('/connections');
  json.social.status = 'token_expired';
  json.shop.lastError = 'The order is in EUR, but the workspace uses USD.';
  json.shop.lastErrorAt = new Date().toISOString();
  await page.route('**/connections', (route) => route.fulfill({ json }));
  await openApp();
  await openSettings(page);
  await capture('needs-attention');
});

test('connections loading', async ({ page, openApp, capture }) => {
  await page.route('**/connections', () => {});
  await openApp();
  await openSettings(page);
  await capture('loading');
});

test('connections failed', async ({ page, openApp, capture }) => {
  await page.route('**/connections', (route) => route.fulfill({ status: 500 }));
  await openApp();
  await openSettings(page);
  await capture('error');
});
