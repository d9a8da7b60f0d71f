import { subHours } from 'date-fns';

import { clickButton } from '../support/controls';
import {
  getComposer,
  getConversationRow,
  openConversation,
  openInbox,
  sendReply,
} from '../support/inbox';
import { expect, test } from '../support/screenshotFixtures';

const MESSAGES_URL = /\/conversations\/[^/]+\/messages/;

async function openWaitingConversation(page, handle) {
  await openInbox(page);
  await page.getByRole('button', { name: /^Awaiting reply/ }).click();
  await getConversationRow(page, handle).click();
}

test.describe('demo workspace', () => {
  test.use({ workspaceOptions: { demo: true } });

  test.beforeEach(({ openApp }) => openApp());

  test('replying', async ({ page, capture }) => {
    await openWaitingConversation(page, 'nora.bakes');
    await capture('story-reply');
    await clickButton(page, 'Insert a saved reply');
    await capture('saved-reply-sheet');
    await clickButton(page, 'Close');
    await getComposer(page).fill('/');
    await capture('saved-reply-suggestions');
    await getComposer(page).fill('Rye starters are lively and quick to ferment. '.repeat(23));
    await capture('too-long');
    await sendReply(page, 'It does! Module 3 is all rye: example.com/sourdough-course');
    await expect(page.getByRole('button', { name: /^Next/ })).toBeVisible();
    await capture('sent');
    await page.getByRole('button', { name: /^Stage/ }).click();
    await capture('stage-picker');
  });

  test('contents', async ({ page, capture }) => {
    for (const [handle, stateName] of [
      ['theo.makes', 'buyer'],
      ['the.tiny.tokyo.sourdough.diary', 'long-handle'],
      ['layla.khubz', 'right-to-left'],
      ['lena.backt', 'photo'],
    ]) {
      await openWaitingConversation(page, handle);
      await capture(stateName);
      await clickButton(page, 'Back');
    }
  });

  test('automation', async ({ page, capture }) => {
    await openConversation(page, 'isla.and.oak');
    await capture('not-replied-yet');
    await clickButton(page, 'Back');
    await openConversation(page, 'ravi_proofs');
    await capture('automation-running');
    await sendReply(page, 'No catch at all!');
    await capture('stop-prompt');
    await clickButton(page, 'Stop and send');
    await capture('automation-stopped');
  });
});

test.describe('one contact', () => {
  const HANDLE = 'june.kitchen';
  let june;

  test.beforeEach(async ({ openApp, instagram }) => {
    june = await instagram.createUser(HANDLE);
    const sentAt = subHours(new Date(), 3);
    await instagram.sendStoryReply(june, 'Do I flour the banneton?', { sentAt });
    await openApp();
  });

  test('failures', async ({ page, instagram, capture }) => {
    await openConversation(page, HANDLE);
    await instagram.setBehavior({ error: 'window_closed' });
    await sendReply(page, 'Rice flour, no liner.');
    await expect(page.getByRole('alert')).toHaveCount(1);
    await page.route(MESSAGES_URL, (route) => route.abort(), { times: 1 });
    await sendReply(page, 'It never sticks.');
    await capture('failed');
    await instagram.setBehavior({ error: 'token_expired' });
    await sendReply(page, 'Are you there?');
    await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
    await capture('token-expired');
    await clickButton(page, 'Back');
    await capture('token-expired-inbox');
  });

  test('changed messages', async ({ page, instagram, workspace, capture }) => {
    const editedId = await instagram.sendDirectMessage(june, 'Or the liner?');
    const unsentId = await instagram.sendDirectMessage(june, 'Wrong chat');
    const event = {
      sender: june,
      recipient: { id: workspace.socialAccountId },
      timestamp: Date.now(),
    };
    await instagram.sendEntry({
      messaging: [
        { ...event, message_edit: { mid: editedId, text: 'Or the cloth liner?', num_edit: 1 } },
        { ...event, message: { mid: unsentId, is_deleted: true } },
      ],
    });
    await instagram.sendDirectMessage(june, '', { attachments: [{ type: 'image' }] });
    await instagram.sendEcho(june, 'Rice flour, no liner.');
    await openConversation(page, HANDLE);
    await page.route(MESSAGES_URL, () => {}, { times: 1 });
    await sendReply(page, 'It never sticks.');
    await capture('edited-unsent-sending');

    await page.getByRole('article').last().hover();
    await page.mouse.wheel(0, -300);
    await instagram.sendDirectMessage(june, 'Thank you!');
    await capture('scrolled-back');
  });

  test('offline', async ({ page, context, capture }) => {
    await openConversation(page, HANDLE);
    await expect(page.getByRole('article')).toBeVisible();
    await context.setOffline(true);
    await capture('offline');
  });

  test('window closed while drafting', async ({ page, ownerApi, capture }) => {
    await openConversation(page, HANDLE);
    await getComposer(page).fill('Sorry for the wait! Use rice flour and skip the liner.');
    const [conversation] = (await ownerApi.get('/conversations')).items;
    const json = { ...conversation, lastInboundAt: subHours(new Date(), 25) };
    await page.route(`**/conversations/${conversation.id}`, (route) => route.fulfill({ json }));
    await page.reload();
    await openConversation(page, HANDLE);
    await capture('window-closed');
  });

  test('loading', async ({ page, capture }) => {
    await page.route(MESSAGES_URL, () => {});
    await openConversation(page, HANDLE);
    await capture('loading');
  });

  test('error', async ({ page, capture }) => {
    await page.route(MESSAGES_URL, (route) => route.fulfill({ status: 500 }));
    await openConversation(page, HANDLE);
    await capture('error');
  });
});
