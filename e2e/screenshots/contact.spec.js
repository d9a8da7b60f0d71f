import {
  createInstagramContact,
  openContact,
  submitContactEdit,
  waitForContact,
} from '../support/contacts';
import { getButton, getDialog } from '../support/controls';
import { expect, test } from '../support/screenshotFixtures';

const CONTACT_URL = /\/contacts\/[\w-]+$/;

const getTimelineHeading = (page) => page.getByRole('heading', { name: 'Timeline' });

test.describe('with demo data', () => {
  test.use({ workspaceOptions: { demo: true } });

  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openContact(page, 'theo.makes');
    await expect(page.getByText(/^Opening a micro-bakery/)).toBeVisible();
  });

  test('a buyer', async ({ page, context, capture }) => {
    await capture('buyer');

    await getTimelineHeading(page).evaluate((heading) => heading.scrollIntoView());
    await capture('timeline');

    await getButton(page, 'Orders').click();
    await capture('timeline-filtered');

    await page.getByRole('heading', { name: 'Theo Marsh' }).scrollIntoViewIfNeeded();
    await context.setOffline(true);
    await capture('offline');
  });

  test('tags and notes', async ({ page, capture }) => {
    await getButton(page, 'Add tag').click();
    await capture('add-tag');
    await getButton(getDialog(page, 'Add tag'), 'Close').click();

    await page.getByText(/^Opening a micro-bakery/).click();
    await capture('edit-note');

    await page
      .getByRole('textbox', { name: 'Note' })
      .fill('Bakes forty loaves a week. '.repeat(80));
    await getButton(page, 'Save note').click();
    await capture('note-too-long');

    await getButton(getDialog(page, 'Edit note'), 'Close').click();
    await capture('discard');
  });

  test('editing and deleting', async ({ page, capture }) => {
    await getButton(page, 'More').click();
    await capture('menu');

    await page.getByRole('button', { name: 'Delete contact' }).click();
    await capture('delete');
    await getButton(page, 'Cancel').click();

    await submitContactEdit(page, { Email: 'theo@example' });
    await capture('edit-invalid');

    await page.getByRole('textbox', { name: 'Email' }).fill('nora@example.com');
    await getButton(page, 'Save').click();
    await expect(page.getByText(/^nora\.bakes already has this email/)).toBeVisible();
    await capture('email-taken');
  });
});

test('an unsaved email', async ({ page, openApp, instagram, ownerApi, shop, capture }) => {
  await shop.sendOrder({ email: 'nora.lindgren@example.com' });
  await waitForContact(ownerApi, 'nora.lindgren@example.com');
  const user = await instagram.createUser('nora.bakes', { name: 'Nora Lindgren' });
  await instagram.sendDirectMessage(user, 'GUIDE');
  await expect.poll(instagram.listSentMessages).toHaveLength(1);
  await instagram.sendDirectMessage(user, 'nora.lindgren@example.com');
  await openApp();
  await openContact(page, 'nora.bakes');
  await expect(page.getByText('Typed an email in a DM')).toBeVisible();
  await capture('claimed-email');

  await getButton(page, 'Save').click();
  await expect(getDialog(page, 'Merge these contacts?')).toBeVisible();
  await capture('merge');
});

test('a buyer without a lead, then deleted', async ({ page, openApp, ownerApi, shop, capture }) => {
  await shop.sendOrder();
  const { id } = await waitForContact(ownerApi, 'buyer@example.com');
  await openApp();
  await openContact(page, 'buyer@example.com');
  await expect(page.getByText('Bought Sourdough Course')).toBeVisible();
  await capture('no-lead');

  await ownerApi.delete(`/contacts/${id}`);
  await expect(page.getByText('Contact not found')).toBeVisible();
  await capture('deleted');
});

test.describe('one Instagram contact', () => {
  const HANDLE = 'the.tiny.tokyo.sourdough.diary';

  test.beforeEach(async ({ openApp, instagram, ownerApi }) => {
    await createInstagramContact({ instagram, ownerApi }, HANDLE);
    await openApp();
  });

  test('long values', async ({ page, ownerApi, shop, capture }) => {
    const { id } = await waitForContact(ownerApi, HANDLE);
    const email = 'hana.sato.wholesale.orders@tiny-tokyo-sourdough.example.com';
    await ownerApi.patch(`/contacts/${id}`, { name: 'Hana Sato-Featherstonehaugh 🍞', email });
    await shop.sendOrder({ email, grossMinor: 1_234_567 });
    for (const name of ['wholesale waiting list', 'vip', 'rye', 'خبز']) {
      await ownerApi.post(`/contacts/${id}/tags`, { name });
    }
    const stage = await ownerApi.post('/stages', { name: 'Waiting for the spring cohort' });
    await openContact(page, HANDLE);
    await expect(page.getByLabel('Orders: 1')).toBeVisible();
    const { lead } = await ownerApi.get(`/contacts/${id}`);
    await ownerApi.patch('/leads', { leadIds: [lead.id], stageId: stage.id });
    await expect(page.getByText(stage.name).last()).toBeVisible();
    await capture('long-values');
  });

  test('loading', async ({ page, capture }) => {
    await page.route(CONTACT_URL, () => {});
    await openContact(page, HANDLE);
    await expect(page.getByRole('progressbar', { name: 'Loading contact' })).toBeVisible();
    await capture('loading');
  });

  test('error', async ({ page, capture }) => {
    await page.route(CONTACT_URL, (route) => route.abort());
    await openContact(page, HANDLE);
    await expect(getButton(page, 'Retry')).toBeVisible();
    await capture('error');
  });

  test('failed sections', async ({ page, capture }) => {
    await page.route(/\/(notes|timeline)\?/, (route) => route.abort());
    await openContact(page, HANDLE);
    await expect(getButton(page, 'Retry')).toHaveCount(2);
    await capture('section-errors');
  });
});
