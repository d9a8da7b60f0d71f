import { expect } from '@playwright/test';

import { getButton, getDialog } from './controls';

export const getSearchField = (page) => page.getByRole('searchbox', { name: 'Search contacts' });

export const getSearchResult = (page, displayName) =>
  page.getByRole('button').filter({ has: page.getByText(displayName, { exact: true }) });

/** Resolves to the first search result for `query`, once the worker has created it. */
export async function waitForContact(api, query) {
  const findContact = async () => (await api.get('/contacts', { query })).items[0];
  await expect.poll(findContact).toBeDefined();
  return findContact();
}

/** Resolves to a new contact who has sent one DM. */
export async function createInstagramContact({ instagram, ownerApi }, handle, name) {
  const user = await instagram.createUser(handle, { name });
  await instagram.sendDirectMessage(user, 'Does it cover rye?');
  return { ...(await waitForContact(ownerApi, handle)), user };
}

export async function openSearch(page) {
  await page.getByRole('button', { name: /^Search/ }).click();
  await expect(getSearchField(page)).toBeVisible();
}

/** Opens the contact whose handle, or else name or email, is `displayName` through Search. */
export async function openContact(page, displayName) {
  await openSearch(page);
  await getSearchField(page).fill(displayName);
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await getSearchResult(page, displayName).first().click();
}

export async function submitContactEdit(page, fields) {
  await getButton(page, 'More').click();
  await page.getByRole('button', { name: 'Edit name and email' }).click();
  const dialog = getDialog(page, 'Edit contact');
  for (const [name, value] of Object.entries(fields)) {
    await dialog.getByRole('textbox', { name }).fill(value);
  }
  await getButton(dialog, 'Save').click();
}

/** Scrolls the list in the middle of the screen until `locator` is in the viewport. */
export async function scrollUntilVisible(page, locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1_500);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
}
