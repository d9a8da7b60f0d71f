import {
  createInstagramContact,
  getSearchField,
  getSearchResult,
  openSearch,
  scrollUntilVisible,
  waitForContact,
} from './support/contacts';
import { expect, test } from './support/fixtures';

const getResultsHeading = (page) => page.getByRole('heading', { name: 'Results' });

test('finds a contact by handle, name or email, ignoring case, accents and @', async ({
  page,
  openApp,
  instagram,
  ownerApi,
}) => {
  const { id } = await createInstagramContact({ instagram, ownerApi }, 'zoe.bakes', 'Zoë Müller');
  await ownerApi.patch(`/contacts/${id}`, { email: 'orders@example.com' });
  await createInstagramContact({ instagram, ownerApi }, 'theo.makes', 'Theo Marsh');
  await openApp();
  await openSearch(page);

  for (const text of ['@ZOE.Bakes', 'muller', ' MÜLLER zoé ', 'Orders@Example']) {
    await test.step(text, async () => {
      await getSearchField(page).fill(text);

      await expect(getResultsHeading(page)).toBeVisible();
      await expect(getSearchResult(page, 'zoe.bakes')).toBeVisible();
      await expect(getSearchResult(page, 'theo.makes')).toBeHidden();

      await page.getByRole('button', { name: 'Clear search' }).click();
      await expect(getSearchResult(page, 'theo.makes')).toBeVisible();
    });
  }
});

test('treats % as text', async ({ page, openApp, instagram, ownerApi }) => {
  await createInstagramContact({ instagram, ownerApi }, 'theo.makes');
  await openApp();
  await openSearch(page);

  await getSearchField(page).fill('%');

  await expect(page.getByText('No one found')).toBeVisible();
});

for (const tabName of ['Home', 'Leads', 'Inbox']) {
  test(`opens from ${tabName} with the field focused`, async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('tab', { name: tabName }).click();

    await openSearch(page);

    await expect(getSearchField(page)).toBeFocused();
  });
}

test('pages the results', async ({ page, openApp, ownerApi, shop }) => {
  for (let index = 1; index <= 60; index += 1) {
    await shop.sendEvent('signup.created', { email: `baker${index}@example.com` });
  }
  await waitForContact(ownerApi, 'baker60@example.com');
  await openApp();
  await openSearch(page);

  await getSearchField(page).fill('baker');
  await expect(getResultsHeading(page)).toBeVisible();

  await scrollUntilVisible(page, getSearchResult(page, 'baker1@example.com'));
});
