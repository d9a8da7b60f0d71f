import { openStageEditor } from '../support/leads';
import { expect, test } from '../support/screenshotFixtures';

test.describe('demo workspace', () => {
  test.use({ workspaceOptions: { demo: true } });

  test('editing', async ({ page, context, openApp, capture }) => {
    await openApp();
    await openStageEditor(page);
    await capture('list');

    await page.getByRole('button', { name: 'Add stage' }).click();
    await page.getByLabel('Stage name').fill('hot');
    await page.getByRole('button', { name: 'Add', exact: true }).click();
    await expect(page.getByText('You already have a stage with this name')).toBeVisible();
    await capture('name-taken');
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Discard' }).click();

    await page.getByRole('button', { name: /^Hot,/ }).click();
    await capture('actions');

    await page.getByRole('button', { name: 'Delete' }).click();
    await capture('delete');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await context.setOffline(true);
    await capture('offline');
  });
});

test('at the limit', async ({ page, openApp, ownerApi, capture }) => {
  await ownerApi.post('/stages', { name: 'Waiting for the spring cohort' });
  for (let weekNumber = 1; weekNumber <= 10; weekNumber += 1) {
    await ownerApi.post('/stages', { name: `Week ${weekNumber}` });
  }
  await openApp();
  await openStageEditor(page);
  await expect(page.getByRole('button', { name: 'Add stage' })).toBeDisabled();
  await capture('limit');
});

test('loading', async ({ page, openApp, capture }) => {
  await page.route('**/stages', () => {});
  await openApp();
  await openStageEditor(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
});
