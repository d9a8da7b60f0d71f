import { randomUUID } from 'node:crypto';

import { subHours, subMinutes } from 'date-fns';

import { clickButton } from './support/controls';
import { expect, test as baseTest } from './support/fixtures';
import {
  getComposer,
  getConversationRow,
  getMessage,
  listSentTexts,
  openConversation,
  openInbox,
  sendReply,
} from './support/inbox';

const HANDLE = 'nora.bakes';
const QUESTION = 'Does the course cover rye?';

const test = baseTest.extend({
  nora: async ({ instagram }, use) =>
    use(await instagram.createUser(HANDLE, { name: 'Nora Lind' })),

  /** The app on the conversation that Nora started with `QUESTION`. */
  conversationPage: async ({ page, openApp, instagram, nora }, use) => {
    await instagram.sendDirectMessage(nora, QUESTION);
    await openApp();
    await openConversation(page, HANDLE);
    await use(page);
  },
});

test('acceptance check 4: the composer is disabled 25 hours after the last message', async ({
  page,
  openApp,
  instagram,
  nora,
}) => {
  await instagram.sendDirectMessage(nora, QUESTION, { sentAt: subHours(new Date(), 25) });
  await openApp();

  await openConversation(page, HANDLE);

  await expect(page.getByPlaceholder('Reply window closed')).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('acceptance check 6: a new message returns an archived conversation to Open', async ({
  page,
  openApp,
  instagram,
  nora,
  touch,
}) => {
  const row = getConversationRow(page, HANDLE);
  await instagram.sendDirectMessage(nora, QUESTION);
  await openApp();
  await openInbox(page);
  await expect(row).toBeVisible();

  await touch.drag(row, { dx: -150 });
  await expect(page.getByRole('heading', { name: 'No conversations' })).toBeVisible();
  await page.getByRole('tab', { name: 'Archived' }).click();
  await expect(row).toBeVisible();

  await instagram.sendDirectMessage(nora, 'And spelt?');
  await expect(row).toBeHidden();
  await page.getByRole('tab', { name: 'Open' }).click();
  await expect(row).toContainText('And spelt?');
});

test('a new DM appears without a refresh', async ({ page, openApp, instagram, nora }) => {
  await openApp();
  await openInbox(page);
  await expect(page.getByRole('heading', { name: 'No conversations' })).toBeVisible();

  await instagram.sendDirectMessage(nora, QUESTION);

  await expect(getConversationRow(page, HANDLE)).toContainText(QUESTION);
  await expect(page.getByRole('tab', { name: 'Inbox, 1 awaiting reply' })).toBeVisible();
});

test('a DM that arrived while offline appears after reconnecting', async ({
  conversationPage: page,
  context,
  instagram,
  ownerApi,
  nora,
}) => {
  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await instagram.sendDirectMessage(nora, 'And spelt?');
  await expect
    .poll(async () => (await ownerApi.get('/conversations')).items[0].lastMessage.text)
    .toBe('And spelt?');
  await expect(getMessage(page, 'And spelt?')).toBeHidden();

  await context.setOffline(false);

  await expect(getMessage(page, 'And spelt?')).toBeVisible();
});

test('a reply reaches Instagram once', async ({ conversationPage: page, instagram }) => {
  await sendReply(page, 'It does! Module 3 is all rye.');

  await expect(page.getByText(/^Sent · /)).toBeVisible();
  await expect(getMessage(page, 'It does!')).toHaveCount(1);
  expect(await listSentTexts(instagram)).toEqual(['It does! Module 3 is all rye.']);
});

test('a reply that Instagram refuses shows "Window closed" and can be retried', async ({
  conversationPage: page,
  instagram,
}) => {
  await instagram.setBehavior({ error: 'window_closed', requestCount: 1 });
  await sendReply(page, 'It does!');
  await expect(page.getByRole('alert')).toContainText('Window closed');

  await clickButton(page, 'Retry');

  await expect(page.getByText(/^Sent · /)).toBeVisible();
  expect(await listSentTexts(instagram)).toEqual(['It does!']);
});

test('an expired token disables sending and points to the web', async ({
  conversationPage: page,
  instagram,
}) => {
  await instagram.setBehavior({ error: 'token_expired' });

  await sendReply(page, 'It does!');

  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await getComposer(page).fill('Hello?');
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a reply that never reached the server survives a relaunch', async ({
  conversationPage: page,
  instagram,
}) => {
  await page.route('**/conversations/*/messages', (route) => route.abort());
  await sendReply(page, 'It does!');
  await expect(page.getByRole('alert')).toContainText("Couldn't reach Leadlight");
  await page.unrouteAll();

  await page.reload();
  await openConversation(page, HANDLE);
  await clickButton(page, 'Retry');

  await expect.poll(() => listSentTexts(instagram)).toEqual(['It does!']);
});

test("a teammate's reply shows its author", async ({ conversationPage: page, memberApi }) => {
  const { user } = await memberApi.get('/me');
  const [{ id }] = (await memberApi.get('/conversations')).items;

  await memberApi.post(`/conversations/${id}/messages`, { id: randomUUID(), text: 'It does!' });

  await expect(page.getByText(`${user.name} · Sent`)).toBeVisible();
});

test('the awaiting-reply queue is cleared in order, with three taps per reply', async ({
  page,
  openApp,
  ownerApi,
  instagram,
  nora,
}) => {
  const theo = await instagram.createUser('theo.makes');
  const savedReply = { id: randomUUID(), title: 'Rye', text: 'Hi {first_name}! It does.' };
  await ownerApi.post('/saved-replies', savedReply);
  await instagram.sendDirectMessage(theo, 'Thanks!', { sentAt: subHours(new Date(), 2) });
  await instagram.sendDirectMessage(nora, QUESTION, { sentAt: subHours(new Date(), 23) });
  await openApp();
  await openInbox(page);
  await clickButton(page, 'Awaiting reply · 2');
  await expect(
    page.getByText(/^(nora\.bakes|theo\.makes)$/).filter({ visible: true }),
  ).toContainText([HANDLE, 'theo.makes']);
  await getConversationRow(page, HANDLE).click();

  await clickButton(page, 'Rye');
  await clickButton(page, 'Send');
  await clickButton(page, 'Next: theo.makes');
  await clickButton(page, 'No reply needed');
  await clickButton(page, 'Back');

  await expect(page.getByRole('heading', { name: "You're all caught up" })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await expect.poll(() => listSentTexts(instagram)).toEqual(['Hi Nora! It does.']);
});

test('a saved reply written in the app is inserted by typing /', async ({
  conversationPage: page,
}) => {
  await clickButton(page, 'Insert a saved reply');
  await clickButton(page, 'Write a saved reply');
  await clickButton(page, 'New saved reply');
  const sheet = page.getByRole('dialog', { name: 'New saved reply' });
  await sheet.getByLabel('Title').fill('Price');
  await sheet.getByLabel('Message').fill('It is $100, {first_name}.');
  await clickButton(page, 'Save');
  await expect(sheet).toBeHidden();
  await clickButton(page, 'Back');

  await getComposer(page).pressSequentially('/pri');
  await page.getByRole('button', { name: /^Price/ }).click();

  await expect(getComposer(page)).toHaveValue('It is $100, Nora.');
});

test('a long draft stays on screen in the height that a keyboard leaves', async ({
  conversationPage: page,
}) => {
  await page.setViewportSize({ width: 320, height: 230 });

  await getComposer(page).fill('Rye starters are lively. '.repeat(20));

  await expect(getComposer(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport({ ratio: 1 });
});

test('the header links to the contact, which links back', async ({ conversationPage: page }) => {
  await clickButton(page, `View contact ${HANDLE}`);
  await expect(page.getByRole('heading', { name: 'Nora Lind' })).toBeVisible();

  await page.getByRole('button', { name: /conversation/i }).click();

  await expect(getComposer(page)).toBeVisible();
});

test('a push banner opens its conversation', async ({ conversationPage: page }) => {
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();

  await page.evaluate(() => window.leadlightDev.push.emitCannedMessage());
  await page.getByText('Does the course cover rye starters?').click();

  await expect(getMessage(page, QUESTION)).toBeVisible();
});

test.describe('an inbox that scrolls', () => {
  // Beyond the initially rendered rows, where FlashList updates its anchor without a delay.
  const SCROLL_DISTANCE = 900;
  const VISIBLE_ROW_INDEX = 16;

  test.use({ workspaceOptions: { demo: true } });

  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openInbox(page);
    await getConversationRow(page, 'mika.loaf').hover();
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await expect(getConversationRow(page, 'mika.loaf')).not.toBeInViewport();
  });

  test('keeps its rows in position when a conversation arrives', async ({
    page,
    instagram,
    ownerApi,
  }) => {
    const { items } = await ownerApi.get('/conversations');
    const row = getConversationRow(page, items[VISIBLE_ROW_INDEX].contact.handle);
    const inboxTab = page.getByRole('tab', { name: /^Inbox/ });
    await row.hover();
    const expectedBox = await row.boundingBox();
    const previousTabText = await inboxTab.textContent();

    await instagram.sendDirectMessage(await instagram.createUser('new.baker'), QUESTION);

    await expect(inboxTab).not.toHaveText(previousTabText);
    await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
  });

  test('shows a new conversation at the top and scrolls on from it', async ({
    page,
    instagram,
  }) => {
    const row = getConversationRow(page, 'new.baker');
    await page.mouse.wheel(0, -SCROLL_DISTANCE);
    await expect(getConversationRow(page, 'isla.and.oak')).toBeInViewport({ ratio: 1 });
    await instagram.sendDirectMessage(await instagram.createUser('new.baker'), QUESTION);
    await expect(row).toBeInViewport({ ratio: 1 });
    const { y } = await row.boundingBox();

    await page.mouse.wheel(0, 20);

    await expect(row).not.toBeInViewport({ ratio: 1 });
    await row.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })),
    );
    expect((await row.boundingBox()).y).toBe(y - 20);
  });
});

test.describe('a conversation with more than one page', () => {
  const MESSAGE_COUNT = 70;

  test.beforeEach(async ({ page, openApp, instagram, ownerApi, nora }) => {
    const now = new Date();
    for (let index = 1; index <= MESSAGE_COUNT; index += 1) {
      const sentAt = subMinutes(now, MESSAGE_COUNT - index);
      await instagram.sendDirectMessage(nora, `Question ${index}.`, { sentAt });
    }
    await expect
      .poll(async () => (await ownerApi.get('/conversations')).items[0]?.lastMessage.text)
      .toBe(`Question ${MESSAGE_COUNT}.`);
    await openApp();
    await openConversation(page, HANDLE);
    await getMessage(page, `Question ${MESSAGE_COUNT}.`).hover();
  });

  test('follows a new message from the end', async ({ page, instagram, nora }) => {
    await instagram.sendDirectMessage(nora, 'And spelt?');

    await expect(getMessage(page, 'And spelt?')).toBeInViewport({ ratio: 1 });
  });

  test('keeps its scroll position when a message arrives', async ({ page, instagram, nora }) => {
    const visibleMessage = getMessage(page, 'Question 55.');
    await page.mouse.wheel(0, -500);
    await expect(page.getByRole('button', { name: 'Go to latest' })).toBeVisible();
    await visibleMessage.hover();
    const expectedBox = await visibleMessage.boundingBox();

    await instagram.sendDirectMessage(nora, 'And spelt?');

    await expect(page.getByRole('button', { name: 'Go to latest, 1 new' })).toBeVisible();
    expect(await visibleMessage.boundingBox()).toEqual(expectedBox);
  });

  test('keeps its scroll position when an older page arrives', async ({ page }) => {
    const oldestLoadedMessage = getMessage(page, 'Question 21.');
    const visibleMessage = getMessage(page, 'Question 24.');
    const pageRoute = new Promise((resolve) => page.route(/messages\?.*cursor=/, resolve));
    await expect(async () => {
      await page.mouse.wheel(0, -1000);
      await expect(oldestLoadedMessage).toBeInViewport({ ratio: 1, timeout: 300 });
    }).toPass();
    await visibleMessage.hover();
    const expectedBox = await visibleMessage.boundingBox();

    await (await pageRoute).continue();

    await expect(getMessage(page, 'Question 20.')).toBeAttached();
    await expect.poll(() => visibleMessage.boundingBox()).toEqual(expectedBox);
  });

  test('loads older messages while scrolling back', async ({ page }) => {
    await expect(async () => {
      await page.mouse.wheel(0, -1000);
      await expect(getMessage(page, 'Question 1.')).toBeInViewport({ timeout: 300 });
    }).toPass();
  });
});
