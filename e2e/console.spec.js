import {
  acceptInvitation,
  addVirtualAuthenticator,
  CONSOLE_URL,
  createEmail,
  inviteMember,
  NEW_PASSWORD,
  openConsole,
  runAccountCommand,
  waitForMailedLink,
} from './support/console';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { submitCredentials } from './support/signIn';

async function signOut(page) {
  await page.goto(`${CONSOLE_URL}/account`);
  await clickButton(page, 'Sign out');
}

function expectHeading(page, name) {
  return expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
}

test.describe('an invited member', () => {
  let email;
  let removeAuthenticator;

  test.beforeEach(async ({ page, workspace, cdpSession, listMail }) => {
    email = createEmail('sam');
    removeAuthenticator = await addVirtualAuthenticator(cdpSession);
    await openConsole(page, workspace.email);
    await inviteMember(page, email);
    await acceptInvitation(page, await waitForMailedLink(listMail, email, /Join/), 'Sam Okafor');
    await expectHeading(page, 'Overview');
  });

  test('signs in with the password and the passkey', async ({ page }) => {
    await signOut(page);

    await submitCredentials(page, { email, password: NEW_PASSWORD });

    await expectHeading(page, 'Overview');
  });

  test('resets the password with the passkey', async ({ page, listMail }) => {
    await signOut(page);
    await page.getByRole('link', { name: 'Forgot your password?' }).click();
    await page.getByLabel('Email').fill(email);
    await clickButton(page, 'Email me a link');

    await page.goto(await waitForMailedLink(listMail, email, /Reset/));
    await page.getByLabel('New password').fill('a different long password');
    await clickButton(page, 'Confirm with my passkey');

    await expect(page.getByText('Your password is changed')).toBeVisible();
  });

  test('is told that this device already has a passkey', async ({ page }) => {
    await page.goto(`${CONSOLE_URL}/account`);

    await clickButton(page, 'Add a passkey');

    await expect(page.getByRole('alert')).toContainText('already has a passkey');
  });

  test('adds a passkey from another device and removes the first', async ({ page, cdpSession }) => {
    await removeAuthenticator();
    await addVirtualAuthenticator(cdpSession);
    await page.goto(`${CONSOLE_URL}/account`);
    await clickButton(page, 'Add a passkey');

    await clickButton(page.getByRole('listitem').first(), 'Remove');
    await clickButton(page.getByRole('dialog'), 'Remove');
    await expect(page.getByRole('listitem')).toHaveCount(1);
    await signOut(page);
    await submitCredentials(page, { email, password: NEW_PASSWORD });

    await expectHeading(page, 'Overview');
  });

  test('recovers the account after losing the passkey', async ({ page, cdpSession, listMail }) => {
    await removeAuthenticator();
    await addVirtualAuthenticator(cdpSession);
    await runAccountCommand('recover', email);

    await page.goto(await waitForMailedLink(listMail, email, /Recover/));
    await page.getByLabel('New password').fill(NEW_PASSWORD);
    await clickButton(page, 'Create a new passkey');

    await expect(page.getByText('Your account is recovered')).toBeVisible();
  });
});

test('removing a member signs their open app out', async ({ page, openApp, workspace }) => {
  await openApp({ role: 'member' });
  await expect(page.getByRole('tab', { name: /Leads/ })).toBeVisible();
  const consolePage = await page.context().newPage();
  await openConsole(consolePage, workspace.email, '/workspace');

  await clickButton(consolePage, 'Remove');
  await clickButton(consolePage.getByRole('dialog'), 'Remove');

  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
});

test('cancelling a confirmation changes nothing', async ({ page, workspace }) => {
  await openConsole(page, workspace.email, '/connections');

  await clickButton(page, 'Replace secret');
  await clickButton(page.getByRole('dialog'), 'Cancel');
  await page.reload();

  await expect(page.getByLabel('Signing secret')).toHaveValue(workspace.shopWebhookSecret);
});

test('copies the shop’s secret', async ({ page, workspace }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openConsole(page, workspace.email, '/connections');

  await page.getByRole('button', { name: 'Copy' }).last().click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(workspace.shopWebhookSecret);
});

test('no page violates the content security policy or overflows a small phone', async ({
  page,
  workspace,
}) => {
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.setViewportSize({ width: 320, height: 568 });
  await openConsole(page, workspace.email);

  for (const name of [
    '',
    'automations',
    'automations/new',
    'connections',
    'workspace',
    'account',
  ]) {
    await page.goto(`${CONSOLE_URL}/${name}`);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  }

  expect(errors).toEqual([]);
});
