import { expect, test } from './support/fixtures';
import { holdRequests, waitForCachedQuery } from './support/offline';
import { submitCredentials } from './support/signIn';

const openSettings = (page) => page.getByRole('button', { name: 'Settings' }).click();

const getRenameButton = (page) => page.getByRole('button', { name: /^Rename workspace/ });

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
}

test('the owner renames the workspace', async ({ page, openApp, ownerApi }) => {
  await openApp();
  await openSettings(page);

  await getRenameButton(page).click();
  await page.getByLabel('Workspace name').fill(' Crumb Club 🍞 ');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getRenameButton(page)).toContainText('Crumb Club 🍞');
  expect((await ownerApi.get('/me')).workspace.name).toBe('Crumb Club 🍞');
});

test("a member sees the owner's rename live and cannot edit it", async ({
  page,
  openApp,
  ownerApi,
}) => {
  await openApp({ role: 'member' });
  await openSettings(page);

  await ownerApi.patch('/workspace', { name: 'Crumb Club' });

  await expect(page.getByText('Crumb Club')).toBeVisible();
  await expect(getRenameButton(page)).toBeHidden();
});

test('a downward swipe closes a sheet', async ({ page, openApp, touch }) => {
  await openApp();
  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  const heading = page.getByRole('heading', { name: 'Sign out?' });
  await heading.tap();

  await touch.drag(heading, { dx: 0, dy: 180 });

  await expect(heading).toBeHidden();
});

test('the appearance survives a relaunch', async ({ page, openApp }) => {
  await openApp();
  await openSettings(page);
  await page.getByRole('tab', { name: 'Dark' }).click();

  await page.reload();
  await openSettings(page);

  await expect(page.getByRole('tab', { name: 'Dark', selected: true })).toBeVisible();
});

test('cached connections show after a relaunch with no response', async ({
  page,
  openApp,
  workspace,
}) => {
  await openApp();
  await openSettings(page);
  await waitForCachedQuery(page, 'connections');

  await holdRequests(page, workspace);
  await page.reload();
  await openSettings(page);

  await expect(page.getByRole('link', { name: /Instagram.*Connected/ })).toBeVisible();
});

test('sign-out revokes the session and clears the device', async ({ page, openApp, ownerApi }) => {
  await openApp();
  await openSettings(page);

  await signOut(page);

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(async () => (await ownerApi.fetch('/me')).status()).toBe(401);
  await expect(page.getByText('Your session has expired')).toBeHidden();
  const storedKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storedKeys.filter((key) => key !== 'leadlight.preferences')).toEqual([]);
});

test('another user can sign in after sign-out', async ({ page, openApp, workspace }) => {
  await openApp();
  await openSettings(page);
  await signOut(page);

  await submitCredentials(page, { email: workspace.memberEmail, password: workspace.password });
  await openSettings(page);

  await expect(page.getByText(workspace.memberEmail)).toBeVisible();
});

test('sign-out warns about a story that has not synced', async ({ page, context, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Stories' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'New story' }).first().click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await openSettings(page);

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText("1 story hasn't synced")).toBeVisible();
});
