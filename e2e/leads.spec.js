import { expect, test } from './support/fixtures';
import {
  createLeads,
  findLead,
  findStage,
  getLeadCard,
  getLeadSummary,
  getStageTab,
  moveLeadToStage,
  openLeads,
} from './support/leads';
import { relaunchOffline, waitForCachedQuery } from './support/offline';

async function expectStageCount(page, stageName, leadCount) {
  await expect(getStageTab(page, stageName)).toHaveAccessibleName(`${stageName}, ${leadCount}`);
}

async function moveBothLeadsToHot({ page, touch }) {
  await touch.longPress(getLeadSummary(page, 'nora.bakes'), {
    onBeforeRelease: () => expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible(),
  });
  await getLeadSummary(page, 'theo.makes').tap();
  await page.getByRole('button', { name: 'Move', exact: true }).tap();
  await page.getByRole('radio', { name: 'Hot' }).tap();
}

test.describe('with two leads in DM sent', () => {
  let nora;

  test.beforeEach(async ({ page, openApp, instagram, ownerApi }) => {
    [nora] = await createLeads({ instagram, ownerApi }, ['nora.bakes', 'theo.makes']);
    await openApp();
    await openLeads(page);
    await expect(getLeadCard(page, 'nora.bakes')).toBeVisible();
  });

  test('acceptance check 2: tapping Hot moves the lead and updates stageChangedAt', async ({
    page,
    ownerApi,
  }) => {
    const hotStage = await findStage(ownerApi, 'Hot');

    await getLeadCard(page, 'nora.bakes').getByRole('button', { name: 'Move to Hot' }).tap();

    await expect(getLeadCard(page, 'nora.bakes')).toBeHidden();
    await expectStageCount(page, 'Hot', 1);
    await getStageTab(page, 'Hot').tap();
    await expect(getLeadCard(page, 'nora.bakes')).toBeInViewport();
    await expect
      .poll(() => findLead(ownerApi, 'nora.bakes'))
      .toMatchObject({ stageId: hotStage.id });
    const { stageChangedAt } = await findLead(ownerApi, 'nora.bakes');
    expect(Date.parse(stageChangedAt)).toBeGreaterThan(Date.parse(nora.stageChangedAt));
  });

  test('acceptance check 10: a cold start with no network shows cached leads and disables the chips', async ({
    page,
    workspace,
  }) => {
    await waitForCachedQuery(page, 'stages');
    await waitForCachedQuery(page, nora.stageId);

    await relaunchOffline(page, workspace);
    await openLeads(page);

    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await expectStageCount(page, 'DM sent', 2);
    await expect(
      getLeadCard(page, 'nora.bakes').getByRole('button', { name: 'Move to Hot' }),
    ).toBeDisabled();
  });

  test("another member's move appears live", async ({ page, memberApi }) => {
    await moveLeadToStage(memberApi, nora, 'Hot');

    await expect(getLeadCard(page, 'nora.bakes')).toBeHidden();
    await expectStageCount(page, 'Hot', 1);
  });

  test("another member's move appears after a reconnect", async ({ page, context, memberApi }) => {
    const connection = { isUp: true, sockets: [] };
    await page.routeWebSocket(/socket\.io/, (socket) => {
      connection.sockets.push(socket);
      return connection.isUp ? socket.connectToServer() : socket.close();
    });
    await page.reload();
    await openLeads(page);
    await expect(getLeadCard(page, 'nora.bakes')).toBeVisible();
    await expect.poll(() => connection.sockets.length).toBeGreaterThan(0);
    connection.isUp = false;
    await context.setOffline(true);
    await Promise.all(connection.sockets.map((socket) => socket.close()));
    await moveLeadToStage(memberApi, nora, 'Hot');
    await expect(getLeadCard(page, 'nora.bakes')).toBeVisible();

    connection.isUp = true;
    await context.setOffline(false);

    await expect(getLeadCard(page, 'nora.bakes')).toBeHidden();
    await expectStageCount(page, 'Hot', 1);
  });

  test('a new DM appears as a lead without a refresh', async ({ page, instagram }) => {
    await instagram.sendDirectMessage(await instagram.createUser('isla.and.oak'), 'Hello!');

    await expect(getLeadCard(page, 'isla.and.oak')).toBeInViewport({ ratio: 1 });
    await expect(getLeadCard(page, 'isla.and.oak')).toContainText('Hello!');
    await expectStageCount(page, 'DM sent', 3);
  });

  test('a new lead shifts no row under a finger, and appears after the release', async ({
    page,
    instagram,
    touch,
  }) => {
    const card = getLeadCard(page, 'theo.makes');
    const initialBox = await card.boundingBox();
    const user = await instagram.createUser('isla.and.oak');

    await touch.drag(
      { x: 195, y: 600 },
      {
        onBeforeRelease: async () => {
          await instagram.sendDirectMessage(user, 'Hello!');
          await expect(page.getByRole('button', { name: '1 new lead' })).toBeVisible();
          expect(await card.boundingBox()).toEqual(initialBox);
        },
      },
    );

    await expect(getLeadCard(page, 'isla.and.oak')).toBeInViewport({ ratio: 1 });
  });

  test('a swipe on a card opens the next stage', async ({ page, touch }) => {
    const { y } = await getLeadSummary(page, 'nora.bakes').boundingBox();

    await touch.drag({ x: 340, y: y + 30 }, { dx: -280 });

    await expect(getStageTab(page, 'Email given')).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByRole('heading', { name: 'No leads in Email given' })).toBeInViewport();
  });

  test('a swipe on the chips scrolls them and keeps the stage', async ({ page, touch }) => {
    const card = getLeadCard(page, 'nora.bakes');
    const { y } = await card.getByRole('button', { name: 'Move to Hot' }).boundingBox();

    await touch.drag({ x: 340, y: y + 22 }, { dx: -280 });

    await expect(card.getByRole('button', { name: 'Move to Bought' })).toBeInViewport({ ratio: 1 });
    await expect(getStageTab(page, 'DM sent')).toHaveAttribute('aria-selected', 'true');
  });

  test('a long press selects leads to move together', async ({ page, ownerApi, touch }) => {
    await moveBothLeadsToHot({ page, touch });

    await expect.poll(() => findStage(ownerApi, 'Hot')).toMatchObject({ leadCount: 2 });
    await expect(page.getByRole('heading', { name: 'No leads in DM sent' })).toBeVisible();
  });

  test('Undo restores the leads that moved together', async ({ page, ownerApi, touch }) => {
    const undoResponse = page.waitForResponse(
      (response) => response.request().postData()?.includes('stageChangedAt') && response.ok(),
      { timeout: 0 },
    );
    await moveBothLeadsToHot({ page, touch });

    await page.getByRole('button', { name: 'Undo' }).tap();

    await undoResponse;
    await expect(getLeadCard(page, 'nora.bakes')).toBeVisible();
    await expectStageCount(page, 'DM sent', 2);
    await expect
      .poll(() => findLead(ownerApi, 'nora.bakes'))
      .toMatchObject({ stageId: nora.stageId, stageChangedAt: nora.stageChangedAt });
  });

  test('a tag filter narrows the cards and counts until it is removed', async ({
    page,
    ownerApi,
  }) => {
    await ownerApi.post(`/contacts/${nora.contactId}/tags`, { name: 'Baker' });

    await page.getByRole('button', { name: 'Filter' }).tap();
    await page.getByRole('dialog').getByRole('button', { name: 'baker' }).tap();
    await page.getByRole('button', { name: 'Show 1 lead' }).tap();

    await expect(getLeadCard(page, 'nora.bakes')).toBeVisible();
    await expect(getLeadCard(page, 'theo.makes')).toBeHidden();
    await expectStageCount(page, 'DM sent', 1);

    await page.getByRole('button', { name: 'Remove filter baker' }).tap();

    await expect(getLeadCard(page, 'theo.makes')).toBeVisible();
  });

  test('a source filter shows only keyword comments', async ({ page, instagram }) => {
    await instagram.sendComment(await instagram.createUser('june.kitchen'), 'GUIDE please');
    await expectStageCount(page, 'DM sent', 3);

    await page.getByRole('button', { name: 'Filter' }).tap();
    await page.getByRole('button', { name: 'Keyword comment' }).tap();
    await page.getByRole('button', { name: 'Show 1 lead' }).tap();

    await expect(page.getByRole('group')).toHaveCount(1);
    await expect(getLeadCard(page, 'june.kitchen')).toContainText('Commented GUIDE');
  });
});

test('an order moves a card from Freebie opened to Bought', async ({ page, openApp, shop }) => {
  const email = 'ravi@example.com';
  await shop.sendEvent('signup.created', { email, name: 'Ravi Kumar' });
  await shop.sendEvent('freebie.opened', { email });
  await openApp();
  await openLeads(page);
  await getStageTab(page, 'Freebie opened').tap();
  await expect(getLeadCard(page, 'Ravi Kumar')).toBeVisible();

  await shop.sendOrder({ email, grossMinor: 10_000, feeMinor: 500, taxMinor: 1_000 });

  await expect(getLeadCard(page, 'Ravi Kumar')).toBeHidden();
  await getStageTab(page, 'Bought').tap();
  await expect(getLeadCard(page, 'Ravi Kumar')).toContainText('Bought Sourdough Course');
});

test.describe('in the demo workspace', () => {
  test.use({ workspaceOptions: { demo: true } });

  test('a lead that arrives while scrolled down waits behind a button', async ({
    page,
    openApp,
    instagram,
  }) => {
    await openApp();
    await openLeads(page);
    // A touch drag ends in a fling, and a tap during a fling only stops it.
    await page.getByRole('group').first().hover();
    await page.mouse.wheel(0, 600);
    await instagram.sendComment(await instagram.createUser('new.baker'), 'GUIDE');

    await page.getByRole('button', { name: '1 new lead' }).tap();

    await expect(getLeadCard(page, 'new.baker')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: '1 new lead' })).toBeHidden();
  });

  test('a short scroll after an arrival moves the list by that distance only', async ({
    page,
    openApp,
    instagram,
  }) => {
    const list = page.getByLabel('Leads in DM sent');
    const getScrollTop = () => list.evaluate((element) => element.scrollTop);
    await openApp();
    await openLeads(page);
    await page.getByRole('group').first().hover();
    await page.mouse.wheel(0, 600);
    await expect.poll(getScrollTop).toBe(600);
    await page.getByRole('tab', { name: 'Leads' }).tap();
    await expect.poll(getScrollTop).toBe(0);
    await instagram.sendComment(await instagram.createUser('new.baker'), 'GUIDE');
    await expect(getLeadCard(page, 'new.baker')).toBeInViewport({ ratio: 1 });

    await page.mouse.wheel(0, 20);

    await expect.poll(getScrollTop).toBe(20);
    await expect(getLeadCard(page, 'new.baker')).toBeInViewport({ ratio: 0.8 });
  });

  test('scrolling to the end loads every page', async ({ page, openApp, ownerApi }) => {
    const { id: stageId } = await findStage(ownerApi, 'Email given');
    const { items } = await ownerApi.get('/leads', { stageId, limit: 100 });
    const { handle, name } = items.at(-1).contact;
    expect(items.length).toBeGreaterThan(50);
    await openApp();
    await openLeads(page);
    await getStageTab(page, 'Email given').tap();
    await page.getByRole('group').first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, 3_000);
      await expect(getLeadCard(page, handle ?? name)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [100] });
  });

  test("a stage of Home's pipeline opens in Leads, also after another stage was chosen", async ({
    page,
    openApp,
  }) => {
    await openApp();
    await page.getByRole('button', { name: /^Hot/ }).tap();
    await expect(page.getByRole('button', { name: 'Current stage: Hot' }).first()).toBeInViewport();
    await getStageTab(page, 'Bought').tap();
    await page.getByRole('tab', { name: 'Home' }).tap();

    await page.getByRole('button', { name: /^Hot/ }).tap();

    await expect(page.getByRole('button', { name: 'Current stage: Hot' }).first()).toBeInViewport();
  });
});
