import { expect, test } from './support/fixtures';
import {
  createLeads,
  getLeadCard,
  getStageTab,
  moveLeadToStage,
  openStageEditor,
} from './support/leads';

async function listStageNames(api) {
  const { items } = await api.get('/stages');
  return items.map((stage) => stage.name);
}

/** Drags the handle of `stageName` onto the row of `targetName`. */
async function dragStage({ page, touch }, stageName, targetName) {
  const handle = page.getByTestId(`stage-handle-${stageName}`);
  // react-native-sortables ignores touches until it has measured and positioned its items.
  await expect(
    page.locator('[style*="position: absolute"]').filter({ has: handle, hasNotText: 'DM sent' }),
  ).not.toHaveCount(0);
  const start = await handle.boundingBox();
  const end = await page.getByTestId(`stage-handle-${targetName}`).boundingBox();
  await touch.drag(handle, { dy: end.y - start.y, holdMs: 300 });
}

async function getRowTop(page, stageName) {
  return (await page.getByTestId(`stage-handle-${stageName}`).boundingBox()).y;
}

test('dragging a custom stage saves the new order', async ({ page, openApp, ownerApi, touch }) => {
  await openApp();
  await openStageEditor(page);

  await dragStage({ page, touch }, 'Hot', 'Email given');

  await expect
    .poll(() => listStageNames(ownerApi))
    .toEqual(['DM sent', 'Hot', 'Email given', 'Freebie opened', 'Bought']);
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('tablist', { name: 'Stages' }).getByRole('tab').nth(1)).toContainText(
    'Hot',
  );
});

test('a stage returns to its position when the new order is not saved', async ({
  page,
  openApp,
  touch,
}) => {
  await page.route('**/stages/order', (route) => route.abort());
  await openApp();
  await openStageEditor(page);

  await dragStage({ page, touch }, 'Hot', 'Email given');

  await expect(page.getByText(/^Order not saved/)).toBeVisible();
  await expect
    .poll(async () => (await getRowTop(page, 'Hot')) - (await getRowTop(page, 'Freebie opened')))
    .toBeGreaterThan(0);
});

test('an added stage can be renamed and becomes a tab', async ({ page, openApp, ownerApi }) => {
  await openApp();
  await openStageEditor(page);

  await page.getByRole('button', { name: 'Add stage' }).tap();
  await page.getByLabel('Stage name').fill('  Call   booked ');
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await page.getByRole('button', { name: /^Call booked,/ }).tap();
  await page.getByRole('button', { name: 'Rename' }).tap();
  await page.getByLabel('Stage name').fill('Call done');
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(getStageTab(page, 'Call done')).toBeVisible();
  expect((await listStageNames(ownerApi)).slice(-2)).toEqual(['Call done', 'Bought']);
});

test('deleting a stage moves its leads to the chosen stage', async ({
  page,
  openApp,
  instagram,
  ownerApi,
}) => {
  const [lead] = await createLeads({ instagram, ownerApi }, ['nora.bakes']);
  await moveLeadToStage(ownerApi, lead, 'Hot');
  await openApp();
  await openStageEditor(page);

  await page.getByRole('button', { name: 'Hot, 1 lead' }).tap();
  await page.getByRole('button', { name: 'Delete' }).tap();
  await page.getByRole('radio', { name: 'Email given' }).tap();
  await page.getByRole('button', { name: 'Move 1 lead and delete' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(getStageTab(page, 'Hot')).toBeHidden();
  await getStageTab(page, 'Email given').tap();
  await expect(getLeadCard(page, 'nora.bakes')).toBeInViewport();
});
