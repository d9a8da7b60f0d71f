import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns';

import {
  createInstagramContact,
  getSearchField,
  openContact,
  scrollUntilVisible,
  submitContactEdit,
  waitForContact,
} from './support/contacts';
import { getButton, getDialog } from './support/controls';
import { test as baseTest, expect } from './support/fixtures';
import { relaunchOffline, waitForCachedQuery } from './support/offline';

const EMAIL = 'nora@example.com';

// Presses the avatar, because the stage button may cover the centre.
const openContactFromConversation = (page) =>
  page.getByRole('button', { name: /^View contact/ }).click({ position: { x: 20, y: 20 } });

const test = baseTest.extend({
  nora: async ({ instagram, ownerApi }, use) =>
    use(await createInstagramContact({ instagram, ownerApi }, 'nora.bakes', 'Nora Lind')),

  /** Opens the app on Nora's Contact screen. */
  openNora: ({ page, openApp, nora }, use) =>
    use(async () => {
      await openApp();
      await openContact(page, nora.handle);
      await expect(getButton(page, 'Stage: DM sent')).toBeVisible();
    }),
});

test("acceptance check 3: an order moves the lead to Bought and raises the contact's lifetime value", async ({
  page,
  openApp,
  ownerApi,
  shop,
}) => {
  await shop.sendEvent('signup.created', { email: EMAIL });
  await waitForContact(ownerApi, EMAIL);
  await shop.sendEvent('freebie.opened', { email: EMAIL });
  await openApp();
  await openContact(page, EMAIL);
  await expect(getButton(page, 'Stage: Freebie opened')).toBeVisible();
  await expect(page.getByLabel('Lifetime value: $0')).toBeVisible();

  await shop.sendOrder({ email: EMAIL });

  await expect(getButton(page, 'Stage: Bought')).toBeVisible();
  await expect(page.getByLabel('Lifetime value: $85')).toBeVisible();
  await expect(page.getByText('Bought Sourdough Course')).toBeVisible();
});

test('changes the stage', async ({ page, ownerApi, nora, openNora }) => {
  await openNora();

  await getButton(page, 'Stage: DM sent').click();
  await page.getByRole('radio', { name: 'Hot' }).click();

  await expect(getButton(page, 'Stage: Hot')).toBeVisible();
  await expect
    .poll(async () => (await ownerApi.get(`/contacts/${nora.id}`)).lead.stageId)
    .not.toBe(nora.stageId);
});

test('adds a typed and a suggested tag, and removes one', async ({
  page,
  instagram,
  ownerApi,
  nora,
  openNora,
}) => {
  const theo = await createInstagramContact({ instagram, ownerApi }, 'theo.makes');
  await ownerApi.post(`/contacts/${theo.id}/tags`, { name: 'baker' });
  await openNora();

  await getButton(page, 'Add tag').click();
  await page.getByRole('textbox', { name: 'Tag' }).fill(' Rye & SPELT ');
  await page.keyboard.press('Enter');
  await expect(getDialog(page, 'Add tag')).toBeHidden();
  await getButton(page, 'Add tag').click();
  await getButton(getDialog(page, 'Add tag'), 'baker').click();
  await getButton(page, 'Remove tag rye & spelt').click();

  await expect(getButton(page, 'Remove tag rye & spelt')).toBeHidden();
  await expect
    .poll(async () => (await ownerApi.get(`/contacts/${nora.id}`)).tags)
    .toEqual(['baker']);
});

test('adds, edits and deletes a note', async ({ page, ownerApi, nora, openNora }) => {
  const listBodies = async () =>
    (await ownerApi.get(`/contacts/${nora.id}/notes`)).items.map((note) => note.body);
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await openNora();

  await getButton(page, 'Add note').click();
  await noteField.pressSequentially('Prefers <b>rye</b>');
  await getButton(page, 'Save note').click();
  await expect(noteField).toBeHidden();
  await page.getByRole('button', { name: /^Prefers <b>rye<\/b>/ }).click();
  await noteField.fill('Prefers spelt');
  await getButton(page, 'Save note').click();
  await expect.poll(listBodies).toEqual(['Prefers spelt']);

  await expect(noteField).toBeHidden();
  await page.getByRole('button', { name: /^Prefers spelt.*edited/ }).click();
  await getButton(page, 'Delete note').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText(/^No notes yet/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await listBodies()).toEqual([]);
});

test('asks before discarding a typed note', async ({ page, openNora }) => {
  await openNora();
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Prefers rye');

  await getButton(getDialog(page, 'New note'), 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Prefers rye');
  await getButton(getDialog(page, 'New note'), 'Close').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('saves a name and an email, which advances the stage', async ({ page, openNora }) => {
  await openNora();

  await submitContactEdit(page, { Name: 'Nora Åberg', Email: ' Nora@Example.com ' });

  await expect(page.getByRole('heading', { name: 'Nora Åberg' })).toBeVisible();
  await expect(page.getByRole('button', { name: `Nora Åberg @nora.bakes ${EMAIL}` })).toBeVisible();
  await expect(getButton(page, 'Stage: Email given')).toBeVisible();
});

test('shows an email that only the server rejects beside the field', async ({ page, openNora }) => {
  await openNora();

  await submitContactEdit(page, { Email: 'nora@example..com' });

  await expect(page.getByText('Enter an email like name@example.com')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('nora@example..com');
});

test('merges with the buyer who has the email', async ({ page, ownerApi, shop, openNora }) => {
  await shop.sendOrder({ email: EMAIL });
  await waitForContact(ownerApi, EMAIL);
  await openNora();

  await submitContactEdit(page, { Email: EMAIL });
  await getButton(page, 'Merge contacts').click();

  await expect(page.getByLabel('Lifetime value: $85')).toBeVisible();
  await expect(page.getByText('Bought Sourdough Course')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await ownerApi.get('/contacts')).items).toHaveLength(1);
});

test('follows the remaining contact after a merge', async ({
  page,
  openApp,
  ownerApi,
  shop,
  nora,
}) => {
  await ownerApi.patch(`/contacts/${nora.id}`, { email: EMAIL });
  await shop.sendOrder();
  await waitForContact(ownerApi, 'buyer@example.com');
  await openApp();
  await openContact(page, 'buyer@example.com');

  await submitContactEdit(page, { Email: EMAIL });
  await getButton(page, 'Merge contacts').click();

  await expect(page.getByRole('heading', { name: 'Nora Lind' })).toBeVisible();
  await expect(page.getByLabel('Lifetime value: $85')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('links to and from the conversation', async ({ page, openNora }) => {
  await openNora();

  await getButton(page, 'Open conversation').click();
  await expect(getButton(page, 'Archive')).toBeVisible();
  await openContactFromConversation(page);
  await getButton(page, 'Back').click();

  await expect(getSearchField(page)).toBeVisible();
});

test('deleting a contact also closes their conversation', async ({
  page,
  openApp,
  ownerApi,
  nora,
}) => {
  await openApp();
  await page.getByRole('button', { name: /^Search/ }).click();
  await getButton(page, `Open conversation with ${nora.handle}`).click();
  await openContactFromConversation(page);

  await getButton(page, 'More').click();
  await page.getByRole('button', { name: 'Delete contact' }).click();
  await getButton(getDialog(page, 'Delete Nora Lind?'), 'Delete contact').click();

  await expect(page.getByText('No contacts yet')).toBeVisible();
  expect((await ownerApi.fetch(`/contacts/${nora.id}`)).status()).toBe(404);
});

test("reports a teammate's deletion", async ({ page, memberApi, nora, openNora }) => {
  await openNora();

  await memberApi.delete(`/contacts/${nora.id}`);

  await expect(page.getByText('Contact not found')).toBeVisible();
});

test('pages a long timeline', async ({ page, ownerApi, instagram, nora, openNora }) => {
  const now = new Date();
  for (let index = 1; index <= 60; index += 1) {
    const sentAt = subMinutes(now, index);
    await instagram.sendDirectMessage(nora.user, `Message ${index}`, { sentAt });
  }
  await expect
    .poll(async () => (await ownerApi.get(`/contacts/${nora.id}/timeline`, { limit: 100 })).items)
    .toHaveLength(61);
  await openNora();

  await scrollUntilVisible(page, page.getByText('“Message 60”'));
});

test('shows a cached contact after an offline relaunch', async ({
  page,
  workspace,
  ownerApi,
  nora,
  openNora,
}) => {
  await ownerApi.post(`/contacts/${nora.id}/notes`, { id: randomUUID(), body: 'Likes rye' });
  await openNora();
  for (const keyPart of ['contactSearch', 'contact', 'notes', 'timeline', 'stages']) {
    await waitForCachedQuery(page, keyPart);
  }

  await relaunchOffline(page, workspace);
  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('button', { name: /^nora\.bakes Nora Lind/ }).click();

  await expect(page.getByText('Likes rye')).toBeVisible();
  await expect(page.getByText('Sent a DM', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Stage: DM sent')).toBeDisabled();
});
