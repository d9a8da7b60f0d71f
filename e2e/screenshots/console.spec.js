import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { PROJECT_ROOT } from '../../dev/scripts/stackSettings';
import {
  acceptInvitation,
  addVirtualAuthenticator,
  CONSOLE_URL,
  createEmail,
  inviteMember,
  openConsole,
  runAccountCommand,
  waitForMailedLink,
} from '../support/console';
import { clickButton } from '../support/controls';
import { test as baseTest, expect } from '../support/fixtures';
import { submitCredentials } from '../support/signIn';

const VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

const test = baseTest.extend({
  /** Saves the whole page as screenshots/console/<state name>-<light|dark>-<width>.png. */
  capture: ({ page }, use) =>
    use(async (stateName) => {
      await page.waitForLoadState();
      for (const { width, height } of VIEWPORTS) {
        await page.setViewportSize({ width, height });
        const pageHeight = await page.evaluate(() => document.documentElement.scrollHeight);
        await page.setViewportSize({ width, height: pageHeight });
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          const fileName = `${stateName}-${colorScheme}-${width}.png`;
          await page.screenshot({ path: path.join(PROJECT_ROOT, 'screenshots/console', fileName) });
        }
      }
    }),
});

test.use({ deviceScaleFactor: 1 });

test('signed out', async ({ page, capture, workspace, cdpSession, listMail }) => {
  await addVirtualAuthenticator(cdpSession);
  await page.goto(CONSOLE_URL);
  await capture('sign-in');
  await submitCredentials(page, { email: workspace.email, password: 'wrong' });
  await capture('sign-in-refused');
  await submitCredentials(page, workspace);
  await expect(page.getByRole('alert')).toContainText('prompt was closed');
  await capture('passkey-cancelled');
  await page.goto(`${CONSOLE_URL}/reset-password`);
  await capture('reset-request');
  await page.getByLabel('Email').fill(workspace.email);
  await clickButton(page, 'Email me a link');
  await capture('reset-sent');
  await page.goto(await waitForMailedLink(listMail, workspace.email, /Reset/));
  await capture('reset-password');
  await runAccountCommand('recover', workspace.email);
  await page.goto(await waitForMailedLink(listMail, workspace.email, /Recover/));
  await capture('recovery');
  await page.goto(`${CONSOLE_URL}/reset-password/unknown`);
  await capture('link-expired');
  await page.goto(`${CONSOLE_URL}/data-deletion/5f1c0a9e7b3d4c28`);
  await capture('data-deletion');
  await page.goto('about:blank');
  await page.setContent((await listMail(workspace.email))[0].html);
  await capture('mail');
});

test('a new workspace', async ({ page, capture, cdpSession, listMail }) => {
  const email = createEmail('priya');
  await addVirtualAuthenticator(cdpSession);
  await runAccountCommand('invite-owner', email);
  const link = await waitForMailedLink(listMail, email, /Set up/);
  await page.goto(link);
  await capture('invitation');
  await acceptInvitation(page, link, 'Priya Nair');
  await page.getByLabel('Workspace name').fill('Priya Prints');
  await capture('new-workspace');
  await clickButton(page, 'Create workspace');
  await capture('overview-setup');
  for (const name of ['connections', 'automations', 'automations/stopped', 'stories']) {
    await page.goto(`${CONSOLE_URL}/${name}`);
    await capture(`${name.replace('/', '-')}-empty`);
  }
  await page.goto(`${CONSOLE_URL}/automations/new`);
  await page.getByLabel('Keyword').fill('!!!');
  await page.getByLabel('Title').fill('Linocut basics');
  await page.getByLabel('Link').fill('my guide');
  await clickButton(page, 'Create automation');
  await capture('automation-invalid');
});

test.describe('a busy workspace', () => {
  test.use({ workspaceOptions: { demo: true } });

  test('as the owner', async ({ page, capture, workspace, ownerApi, shop }) => {
    const { items } = await ownerApi.get('/conversations', {
      automationState: 'running',
      limit: 4,
    });
    for (const { id } of items) {
      await ownerApi.patch(`/conversations/${id}`, { automationState: 'stopped' });
    }
    await expect(shop.sendOrder({ orderId: '1042', currency: 'EUR' })).rejects.toThrow('422');
    await openConsole(page, workspace.email);
    await capture('overview');
    await inviteMember(page, createEmail('alexandra.konstantinopoulou'));
    await capture('workspace');
    await clickButton(page, 'Remove');
    await capture('confirmation');
    for (const name of ['connections', 'account', 'automations/stopped', 'automations']) {
      await page.goto(`${CONSOLE_URL}/${name}`);
      await capture(name.replace('/', '-'));
    }
    await page.getByRole('link', { name: 'Edit' }).first().click();
    await capture('automation');
  });
});

test('an expired Instagram token', async ({ page, capture, workspace, instagram, ownerApi }) => {
  await instagram.setBehavior({ error: 'token_expired' });
  await instagram.sendComment(await instagram.createUser('tom.carves'), 'GUIDE');
  await expect
    .poll(() => ownerApi.get('/connections'))
    .toMatchObject({ social: { status: 'token_expired' } });
  await openConsole(page, workspace.email, '/connections');
  await capture('connections-expired');
  await page.goto(`${CONSOLE_URL}/automations`);
  await capture('automations-expired');
});

test('a removed member', async ({ page, capture, workspace }) => {
  await openConsole(page, workspace.email, '/workspace');
  await clickButton(page, 'Remove');
  await clickButton(page.getByRole('dialog'), 'Remove');
  await expect(page.getByRole('status')).toContainText('is removed');
  await openConsole(page, workspace.memberEmail);
  await capture('no-workspace');
});

test('as a member', async ({ page, capture, workspace }) => {
  await openConsole(page, workspace.memberEmail, '/connections');
  await capture('member-connections');
  await page.goto(`${CONSOLE_URL}/automations`);
  await page.getByRole('link', { name: 'View messages' }).click();
  await capture('member-automation');
});

test('stories', async ({ page, capture, workspace, ownerApi, standInApi }) => {
  async function uploadFrame(subject, variant) {
    const image = await standInApi.fetch(
      `/instagram/images/${subject}-${variant}.jpg?format=story`,
    );
    const file = { name: 'frame.jpg', mimeType: 'image/jpeg', buffer: await image.body() };
    const response = await ownerApi.fetch('/media', { method: 'POST', multipart: { file } });
    return (await response.json()).mediaKey;
  }

  async function createStory(title, frameCount) {
    const frames = Array.from({ length: frameCount }, (_, position) => ({
      id: randomUUID(),
      position,
      background: '#6D28D9',
      layers: [],
    }));
    return ownerApi.put(`/stories/${randomUUID()}`, { title, frames });
  }

  await createStory('Behind the scenes at the weekend market', 1);
  const { id } = await createStory('Course launch', 3);
  const mediaKeys = await Promise.all(['boule', 'crumb', 'bagels'].map(uploadFrame));
  await ownerApi.put(`/stories/${id}/exports`, { mediaKeys });
  await openConsole(page, workspace.email, '/stories');
  await capture('stories');
  await page.getByRole('link', { name: /Course launch/ }).click();
  await capture('story');
});
