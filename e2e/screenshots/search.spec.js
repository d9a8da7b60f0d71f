import { getSearchField, getSearchResult, openSearch } from '../support/contacts';
import { getButton } from '../support/controls';
import { expect, test } from '../support/screenshotFixtures';

const SEARCH_URL = /\/contacts\?/;

test.describe('with demo data', () => {
  test.use({ workspaceOptions: { demo: true } });

  test('searching', async ({ page, context, openApp, capture }) => {
    await openApp();
    await openSearch(page);
    await expect(getSearchResult(page, 'isla.and.oak')).toBeVisible();
    await capture('recent');

    await getSearchField(page).fill('the');
    await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
    await capture('results');

    await getSearchField(page).fill('zzyzx');
    await expect(page.getByText('No one found')).toBeVisible();
    await capture('no-match');

    await context.setOffline(true);
    await getSearchField(page).fill('nora');
    await expect(page.getByText('Search needs a connection')).toBeVisible();
    await capture('offline');
  });
});

test('no contacts', async ({ page, openApp, capture }) => {
  await openApp();
  await openSearch(page);
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await capture('empty');
});

test('loading', async ({ page, openApp, capture }) => {
  await page.route(SEARCH_URL, () => {});
  await openApp();
  await openSearch(page);
  await capture('loading');
});

test('error', async ({ page, openApp, capture }) => {
  await page.route(SEARCH_URL, (route) => route.abort());
  await openApp();
  await openSearch(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('error');
});
