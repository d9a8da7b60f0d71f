import { randomUUID } from 'node:crypto';

import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  getConversationRow,
  getMessage,
  listSentTexts,
  openConversation,
  openInbox,
  sendReply,
} from './support/inbox';

const HANDLE = 'isla.and.oak';
const OPENING_TEXT = 'Where should I send the starter guide?';

test.describe('a running automation with an open window', () => {
  test.beforeEach(async ({ page, openApp, instagram }) => {
    await instagram.sendDirectMessage(await instagram.createUser(HANDLE), 'guide!!');
    await expect.poll(() => listSentTexts(instagram)).toHaveLength(1);
    await openApp();
    await openInbox(page);
    await clickButton(page, 'Automated');
    await getConversationRow(page, HANDLE).click();
  });

  test('acceptance check 5: a manual reply stops it after confirmation', async ({
    page,
    instagram,
    ownerApi,
  }) => {
    await sendReply(page, 'Hi Isla, Maya here!');
    await expect(page.getByRole('dialog', { name: 'Stop the automation?' })).toBeVisible();

    await clickButton(page, 'Stop and send');

    await expect.poll(() => listSentTexts(instagram)).toContain('Hi Isla, Maya here!');
    await expect(page.getByText('Automation stopped')).toBeVisible();
    expect((await ownerApi.get('/conversations')).items).toMatchObject([
      { automationState: 'stopped' },
    ]);
  });

  test('Stop automation removes it from the Automated filter', async ({ page }) => {
    await clickButton(page, 'Stop automation');
    await expect(page.getByRole('button', { name: 'Resume on the web' })).toBeVisible();

    await clickButton(page, 'Back');

    await expect(page.getByRole('heading', { name: 'No automations running' })).toBeVisible();
  });
});

test('a commenter gives an email, opens the freebie, buys and reaches Bought', async ({
  page,
  context,
  openApp,
  instagram,
  shop,
  listMail,
}) => {
  const getStageChip = (stageName) => page.getByRole('button', { name: `Stage: ${stageName}` });
  // The mail outbox is shared by all workspaces.
  const email = `isla.${randomUUID()}@example.com`;
  const isla = await instagram.createUser(HANDLE);
  await openApp();

  await instagram.sendComment(isla, 'Guíde 🙏');
  await openConversation(page, HANDLE);
  await expect(getMessage(page, OPENING_TEXT)).toContainText('Auto');
  await expect(page.getByText("They haven't replied yet")).toBeVisible();
  await expect(getStageChip('DM sent')).toBeVisible();
  await expect.poll(() => listSentTexts(instagram)).toHaveLength(1);

  await instagram.sendDirectMessage(isla, `it's ${email.toUpperCase()}, thanks!`);
  await expect(getStageChip('Email given')).toBeVisible();
  await expect(getMessage(page, 'in your inbox')).toBeVisible();

  await expect.poll(() => listMail(email)).toHaveLength(1);
  const [{ text: mailText }] = await listMail(email);
  const freebiePage = await context.newPage();

  await freebiePage.goto(mailText.match(/http\S+\/freebies\/\S+/)[0]);
  // The redirect to the freebie's external URL is not followed.
  await freebiePage.route('**/freebies/*', async (route) => {
    await route.fetch({ maxRedirects: 0 });
    await route.fulfill({ body: 'Starter guide' });
  });
  await freebiePage.getByRole('button').click();
  await expect(getStageChip('Freebie opened')).toBeVisible();
  await expect(page.getByText('Opened the freebie').filter({ visible: true })).toBeVisible();

  await shop.sendOrder({ email });
  await expect(getStageChip('Bought')).toBeVisible();
  await expect(page.getByText('Bought Sourdough Course').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('$85.00 so far')).toBeVisible();
});
