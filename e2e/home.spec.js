import { expect, test } from './support/fixtures';
import { submitCredentials } from './support/signIn';

test("acceptance check 1: signing in opens Home with this week's tiles", async ({
  page,
  workspace,
  shop,
  instagram,
}) => {
  await shop.sendOrder();
  await instagram.sendDirectMessage(await instagram.createUser('nora.bakes'), 'Does it cover rye?');
  await page.goto('/');

  await submitCredentials(page, workspace);

  await expect(page.getByRole('heading', { name: 'This week' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Net income, \$85\.00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New leads: 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Awaiting reply: 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Followers/ })).toBeVisible();
});

test('a new order reaches the income tile, which opens the same week', async ({
  page,
  openApp,
  shop,
}) => {
  await openApp();
  await expect(page.getByRole('heading', { name: 'Pipeline' })).toBeVisible();

  await shop.sendOrder();
  await page.getByRole('button', { name: /^Net income, \$85\.00/ }).click();

  await expect(page.getByRole('tab', { name: 'This week', selected: true })).toBeVisible();
  await expect(page.getByRole('slider', { name: /^Net income chart\. \$85\.00/ })).toBeVisible();
});
