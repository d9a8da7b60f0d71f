import { clickButton } from '../support/controls';
import { getConversationRow, openInbox } from '../support/inbox';
import { expect, test } from '../support/screenshotFixtures';

const LIST_URL = /\/conversations\?/;

test.describe('demo workspace', () => {
  test.use({ workspaceOptions: { demo: true } });

  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openInbox(page);
    await expect(getConversationRow(page, 'mika.loaf')).toBeVisible();
  });

  test('lists', async ({ page, context, touch, capture }) => {
    await capture('open');
    await touch.drag(getConversationRow(page, 'mika.loaf'), { dx: -150 });
    await capture('archive-undo');
    await page.getByRole('button', { name: /^Awaiting reply/ }).click();
    await capture('awaiting-reply');
    await clickButton(page, 'Automated');
    await capture('automated');
    await page.getByRole('tab', { name: 'Archived' }).click();
    await capture('archived');
    await page.getByRole('tab', { name: 'Open' }).click();
    await context.setOffline(true);
    await capture('offline');
  });

  test('push banner', async ({ page, capture }) => {
    await page.evaluate(() => window.leadlightDev.push.emitCannedMessage());
    await capture('push-banner');
  });

  test('saved replies', async ({ page, capture }) => {
    await clickButton(page, 'Saved replies');
    await capture('saved-replies');
    await clickButton(page, 'New saved reply');
    await clickButton(page, 'First name');
    await clickButton(page, 'Save');
    await capture('saved-reply-form');
  });
});

test('empty', async ({ page, openApp, capture }) => {
  await openApp();
  await openInbox(page);
  await capture('empty');
  await clickButton(page, 'Awaiting reply');
  await capture('caught-up');
  await clickButton(page, 'Saved replies');
  await capture('saved-replies-empty');
});

test('loading', async ({ page, openApp, capture }) => {
  await page.route(LIST_URL, () => {});
  await openApp();
  await openInbox(page);
  await capture('loading');
});

test('error', async ({ page, openApp, capture }) => {
  await page.route(LIST_URL, (route) => route.fulfill({ status: 500 }));
  await openApp();
  await openInbox(page);
  await capture('error');
});

test.describe('without connections', () => {
  test.use({ workspaceOptions: { connected: false } });

  test('not connected', async ({ page, openApp, capture }) => {
    await openApp();
    await openInbox(page);
    await capture('not-connected');
  });
});
