import {
  acceptInvitation,
  addVirtualAuthenticator,
  createEmail,
  NEW_PASSWORD,
  runAccountCommand,
  waitForMailedLink,
} from './support/console';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createInstagram } from './support/instagram';
import { submitCredentials } from './support/signIn';

const INSTAGRAM_APP_SECRET = 'development-app-secret';

test.use({ timezoneId: 'Asia/Kolkata' });

test('goes from an invitation to a first lead in the app, with no seeded data', async ({
  page,
  cdpSession,
  listMail,
  publicApi,
  standInApi,
}) => {
  test.slow();
  const email = createEmail('priya');
  await addVirtualAuthenticator(cdpSession);

  await test.step('accept the invitation', async () => {
    await runAccountCommand('invite-owner', email);
    await acceptInvitation(page, await waitForMailedLink(listMail, email, /Set up/), 'Priya Nair');
  });

  await test.step('create the workspace', async () => {
    await page.getByLabel('Workspace name').fill('Priya Prints');
    await expect(page.getByLabel('Time zone')).toHaveValue('Asia/Kolkata');
    await page.getByLabel('Currency').selectOption('INR');
    await clickButton(page, 'Create workspace');
  });

  const instagram = await test.step('connect Instagram', async () => {
    await page.getByRole('link', { name: 'Continue setup' }).click();
    await clickButton(page, 'Connect Instagram');
    await page.getByLabel('Username').fill('priya.prints');
    const socialAccountId = await page.getByLabel('Account ID').inputValue();
    await clickButton(page, 'Allow');
    await expect(page.getByText('@priya.prints is connected')).toBeVisible();
    const account = { socialAccountId, instagramAppSecret: INSTAGRAM_APP_SECRET };
    return createInstagram(publicApi, standInApi, account);
  });

  await test.step('create an automation', async () => {
    await page.getByRole('link', { name: 'Automations' }).click();
    await page.getByRole('link', { name: 'New automation' }).click();
    await page.getByLabel('Keyword').fill('LINO');
    await page.getByLabel('Title').fill('Linocut basics');
    await page.getByLabel('Link').fill('https://example.com/linocut.pdf');
    await page.getByLabel('Opening DM').fill('Where should I send it?');
    await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Where should I');
    await clickButton(page, 'Create automation');
    await expect(page.getByRole('article', { name: 'LINO' })).toContainText('Active');
  });

  await test.step('receive a comment', async () => {
    await instagram.sendComment(await instagram.createUser('tom.carves'), 'Lino please!');
    await expect
      .poll(instagram.listSentMessages)
      .toMatchObject([{ text: 'Where should I send it?' }]);
  });

  await test.step('sign in to the app with the same passkey', async () => {
    await page.goto('/?passkeys=browser');
    await submitCredentials(page, { email, password: NEW_PASSWORD });
    await page.getByRole('tab', { name: /Leads/ }).click();
    await expect(page.getByText('tom.carves').filter({ visible: true })).toBeVisible();
    await expect(page.getByText('Commented LINO').first()).toBeVisible();
  });
});
