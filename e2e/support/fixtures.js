import { test as baseTest, expect } from '@playwright/test';

import { getTestStackSettings } from '../../dev/scripts/stackSettings';
import { createHttpClient } from './httpClient';
import { createInstagram } from './instagram';
import { createShop } from './shop';
import { createTouch } from './touch';

const stack = getTestStackSettings();

export const test = baseTest.extend({
  /** The body of the stand-in server's `POST /workspaces`, such as `{ demo: true }`. */
  workspaceOptions: [{}, { option: true }],

  standInApi: ({ request }, use) => use(createHttpClient(request, stack.standInUrl)),

  publicApi: ({ request }, use) => use(createHttpClient(request, stack.apiUrl)),

  workspace: async ({ standInApi, timezoneId, workspaceOptions }, use) =>
    use(await standInApi.post('/workspaces', { timeZone: timezoneId, ...workspaceOptions })),

  ownerApi: ({ request, workspace }, use) =>
    use(createHttpClient(request, stack.apiUrl, workspace.token)),

  memberApi: ({ request, workspace }, use) =>
    use(createHttpClient(request, stack.apiUrl, workspace.memberToken)),

  instagram: ({ publicApi, standInApi, workspace }, use) =>
    use(createInstagram(publicApi, standInApi, workspace)),

  shop: ({ publicApi, workspace }, use) => use(createShop(publicApi, workspace)),

  /** Resolves to `{ to, subject, text, html }` for each email sent to the recipient. */
  listMail: ({ standInApi }, use) =>
    use(async (recipient) => (await standInApi.get('/mail/messages', { to: recipient })).items),

  page: async ({ page }, use) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await use(page);
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  /** Opens a fresh install of the app, signed in. `page.reload()` then acts as a relaunch. */
  openApp: ({ page, request, workspace }, use) =>
    use(async ({ role = 'owner' } = {}) => {
      const token = role === 'owner' ? workspace.token : workspace.memberToken;
      const profile = await createHttpClient(request, stack.apiUrl, token).get('/me');
      const localStorage = [
        { name: 'leadlight.sessionToken', value: token },
        { name: 'leadlight.profile', value: JSON.stringify(profile) },
      ];
      await page
        .context()
        .setStorageState({ cookies: [], origins: [{ origin: stack.previewUrl, localStorage }] });
      await page.goto('/');
    }),

  cdpSession: async ({ page }, use) => use(await page.context().newCDPSession(page)),

  touch: ({ cdpSession }, use) => use(createTouch(cdpSession)),
});

export { expect };
