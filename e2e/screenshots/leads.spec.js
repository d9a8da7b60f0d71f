import { createLeads, getLeadCard, getStageTab, openLeads } from '../support/leads';
import { expect, test } from '../support/screenshotFixtures';

test.describe('demo workspace', () => {
  test.use({ workspaceOptions: { demo: true } });

  test('list, move and offline', async ({ page, context, openApp, capture }) => {
    await openApp();
    await openLeads(page);
    await expect(page.getByRole('group').first()).toBeVisible();
    await capture('list');

    await getStageTab(page, 'Email given').click();
    await page.getByRole('button', { name: 'Move to Hot' }).nth(1).click();
    await capture('moved');

    await context.setOffline(true);
    await capture('offline');
  });

  test('filter and selection', async ({ page, openApp, touch, capture }) => {
    await openApp();
    await openLeads(page);
    await page.getByRole('button', { name: 'Filter' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Story reply' }).click();
    await capture('filter');

    await page.getByRole('button', { name: /^Show/ }).click();
    await capture('filtered');

    await touch.longPress(page.getByRole('group').first());
    await page.getByRole('group').nth(2).tap();
    await capture('selection');

    await page.getByRole('button', { name: 'Move', exact: true }).click();
    await capture('selection-move');
  });

  test('held arrivals', async ({ page, openApp, instagram, touch, capture }) => {
    await openApp();
    await openLeads(page);
    await touch.drag(page.getByRole('group').nth(3), { dy: -300 });
    const user = await instagram.createUser('new.baker');
    await instagram.sendDirectMessage(user, 'Hello!');
    await expect(page.getByRole('button', { name: '1 new lead' })).toBeVisible();
    await capture('new-leads');
  });
});

test('long names', async ({ page, openApp, instagram, ownerApi, capture }) => {
  const handle = 'the.very.long.sourdough.handle';
  const leads = await createLeads({ instagram, ownerApi }, [handle, 'mo']);
  for (const { contactId } of leads) {
    for (const name of ['asked about the workshop', 'vip', 'rye']) {
      await ownerApi.post(`/contacts/${contactId}/tags`, { name });
    }
  }
  await ownerApi.post('/stages', { name: 'Waiting for the spring cohort' });
  await openApp();
  await openLeads(page);
  await expect(getLeadCard(page, handle)).toBeVisible();
  await capture('long-names');

  await getStageTab(page, 'Hot').click();
  await capture('empty-stage');

  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'vip' }).click();
  await page.getByRole('button', { name: /^Show/ }).click();
  await capture('no-match');
});

test('empty', async ({ page, openApp, capture }) => {
  await openApp();
  await openLeads(page);
  await expect(page.getByRole('heading', { name: 'No leads yet' })).toBeVisible();
  await capture('empty');
});

test.describe('without connections', () => {
  test.use({ workspaceOptions: { connected: false } });

  test('not connected', async ({ page, openApp, capture }) => {
    await openApp();
    await openLeads(page);
    await expect(page.getByRole('heading', { name: 'Connect Instagram' })).toBeVisible();
    await capture('not-connected');
  });
});

test('loading', async ({ page, openApp, capture }) => {
  await page.route('**/stages', () => {});
  await openApp();
  await openLeads(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
});

test('error', async ({ page, openApp, capture }) => {
  await page.route('**/leads?*', (route) => route.abort());
  await openApp();
  await openLeads(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('error');
});
