import { expect, test } from './support/fixtures';
import { setPasskeyFault, submitCredentials } from './support/signIn';

const getTabBar = (page) => page.getByRole('tablist', { name: 'Main' });

test.describe('sign-in', () => {
  test.beforeEach(({ page }) => page.goto('/'));

  test('succeeds with the password and passkey, and survives a relaunch', async ({
    page,
    workspace: { email, password },
  }) => {
    await submitCredentials(page, { email: ` ${email.toUpperCase()} `, password });
    await expect(getTabBar(page)).toBeVisible();

    await page.reload();

    await expect(getTabBar(page)).toBeVisible();
  });

  test('refuses a wrong password', async ({ page, workspace }) => {
    await submitCredentials(page, { email: workspace.email, password: 'wrong-password' });

    await expect(page.getByText('Wrong email or password')).toBeVisible();
  });

  test('refuses a wrong passkey, then accepts the right one', async ({ page, workspace }) => {
    await setPasskeyFault(page, 'wrongKey');
    await submitCredentials(page, workspace);
    await expect(page.getByText('Passkey not accepted')).toBeVisible();

    await setPasskeyFault(page, 'none');
    await page.getByRole('button', { name: 'Try passkey again' }).click();

    await expect(getTabBar(page)).toBeVisible();
  });

  test('sends a user without a workspace to the web', async ({ page, standInApi }) => {
    await submitCredentials(page, await standInApi.post('/users'));

    await expect(page.getByText('Create your workspace on the web first.')).toBeVisible();
  });
});

test('a revoked session returns to Sign-in with a notice', async ({
  page,
  openApp,
  ownerApi,
  workspace,
}) => {
  await openApp();
  await expect(getTabBar(page)).toBeVisible();

  await ownerApi.fetch('/auth/sign-out', { method: 'POST' });

  await expect(page.getByText('Your session has expired')).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveValue(workspace.email);
});

test('the Offline banner follows the network', async ({ page, context, openApp }) => {
  await openApp();
  await expect(getTabBar(page)).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});
