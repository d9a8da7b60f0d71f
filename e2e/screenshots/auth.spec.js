import { expect, test } from '../support/screenshotFixtures';
import { setPasskeyFault, submitCredentials } from '../support/signIn';

test('password step', async ({ page, context, workspace, standInApi, capture }) => {
  await page.goto('/');
  await expect(page.getByLabel('Email')).toBeVisible();
  await capture('empty');

  await submitCredentials(page, { email: 'maya', password: '' });
  await capture('invalid');

  await submitCredentials(page, { email: workspace.email, password: 'wrong-password' });
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await capture('wrong-password');

  await submitCredentials(page, await standInApi.post('/users'));
  await expect(page.getByText('Create your workspace on the web first.')).toBeVisible();
  await capture('no-workspace');

  await context.setOffline(true);
  await capture('offline');
});

test('passkey step', async ({ page, workspace, capture }) => {
  const retryButton = page.getByRole('button', { name: 'Try passkey again' });
  await page.goto('/');
  await setPasskeyFault(page, 'cancelled');
  await submitCredentials(page, workspace);
  await expect(retryButton).toBeVisible();
  await capture('passkey-cancelled');

  await setPasskeyFault(page, 'wrongKey');
  await retryButton.click();
  await expect(page.getByText('Passkey not accepted')).toBeVisible();
  await capture('passkey-rejected');

  await page.route('**/auth/passkey/verify', () => {});
  await retryButton.click();
  await capture('passkey-waiting');
});

test('expired session', async ({ page, openApp, ownerApi, capture }) => {
  await openApp();
  await ownerApi.fetch('/auth/sign-out', { method: 'POST' });
  await expect(page.getByText('Your session has expired')).toBeVisible();
  await capture('expired');
});
