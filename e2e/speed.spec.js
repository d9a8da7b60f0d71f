import { expect, test } from './support/fixtures';
import { getConversationRow, getMessage, openConversation, openInbox } from './support/inbox';
import { createLeads, getLeadCard, openLeads } from './support/leads';
import { holdRequests, waitForCachedQuery } from './support/offline';
import { recordRenders } from './support/renders';

const HANDLES = ['nora.bakes', 'theo.makes', 'isla.oak'];
const LEADS_TAB = {
  name: 'Leads',
  open: openLeads,
  getRow: getLeadCard,
  rowPropNames: { LeadCard: 'lead' },
};
const INBOX_TAB = {
  name: 'Inbox',
  open: openInbox,
  getRow: getConversationRow,
  rowPropNames: { ConversationRow: 'conversation' },
};

async function findConversation(api, handle) {
  const { items } = await api.get('/conversations');
  return items.find((conversation) => conversation.contact.handle === handle);
}

test('a relaunch shows Home, Leads and Inbox before any response', async ({
  page,
  openApp,
  instagram,
  ownerApi,
  workspace,
}) => {
  await createLeads({ instagram, ownerApi }, ['nora.bakes']);
  await openApp();
  await waitForCachedQuery(page, 'home');
  await openLeads(page);
  await waitForCachedQuery(page, 'leads');
  await expect(getLeadCard(page, 'nora.bakes')).toBeVisible();
  await openInbox(page);
  await waitForCachedQuery(page, 'conversations');

  await holdRequests(page, workspace);
  await page.reload();

  await expect(page.getByRole('button', { name: 'New leads: 1' })).toBeVisible();
  await openLeads(page);
  await expect(getLeadCard(page, 'nora.bakes')).toBeVisible();
  await openInbox(page);
  await expect(getConversationRow(page, 'nora.bakes')).toBeVisible();
});

test.describe('an incoming DM', () => {
  let sender;

  test.beforeEach(async ({ instagram, ownerApi }) => {
    await createLeads({ instagram, ownerApi }, HANDLES);
    sender = await instagram.createUser('ravi.proofs');
    await instagram.sendDirectMessage(sender, 'Hello');
    await expect.poll(() => findConversation(ownerApi, sender.username)).toBeDefined();
  });

  test('re-renders only its row of the inbox', async ({ page, openApp, instagram, ownerApi }) => {
    const takeRenderedIds = await recordRenders(page, INBOX_TAB.rowPropNames);
    await openApp();
    await openInbox(page);
    await expect(getConversationRow(page, sender.username)).toBeVisible();
    await takeRenderedIds();

    await instagram.sendDirectMessage(sender, 'Does it cover rye?');

    await expect(getConversationRow(page, sender.username)).toContainText('Does it cover rye?');
    const { id } = await findConversation(ownerApi, sender.username);
    expect(await takeRenderedIds()).toEqual([id]);
  });

  test('renders only its bubble and the previous one', async ({ page, openApp, instagram }) => {
    const takeRenderedIds = await recordRenders(page, { TranscriptRow: 'message' });
    await instagram.sendDirectMessage(sender, 'One question');
    await instagram.sendDirectMessage(sender, 'About the course');
    await openApp();
    await openConversation(page, sender.username);
    await expect(page.getByRole('article')).toHaveCount(3);
    await takeRenderedIds();

    await instagram.sendDirectMessage(sender, 'Does it cover rye?');

    await expect(getMessage(page, 'Does it cover rye?')).toBeVisible();
    expect(await takeRenderedIds()).toHaveLength(2);
  });
});

for (const [visibleTab, hiddenTab] of [
  [INBOX_TAB, LEADS_TAB],
  [LEADS_TAB, INBOX_TAB],
]) {
  test(`${hiddenTab.name} renders a new row only once it is shown again`, async ({
    page,
    openApp,
    instagram,
    ownerApi,
  }) => {
    const takeRenderedIds = await recordRenders(page, hiddenTab.rowPropNames);
    await createLeads({ instagram, ownerApi }, ['nora.bakes']);
    await openApp();
    for (const tab of [hiddenTab, visibleTab]) {
      await tab.open(page);
      await expect(tab.getRow(page, 'nora.bakes')).toBeVisible();
    }
    await takeRenderedIds();

    await createLeads({ instagram, ownerApi }, ['theo.makes']);

    await expect(visibleTab.getRow(page, 'theo.makes')).toBeVisible();
    expect(await takeRenderedIds()).toEqual([]);
    await hiddenTab.open(page);
    await expect(hiddenTab.getRow(page, 'theo.makes')).toBeInViewport();
  });
}
