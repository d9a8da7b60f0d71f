import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { PROJECT_ROOT } from '../../dev/scripts/stackSettings';
import { test as baseTest } from './fixtures';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const TRANSITION_DURATION_MS = 400;
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

async function emulatePhone(page, cdpSession, { viewport, insets }) {
  await page.setViewportSize(viewport);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export const test = baseTest.extend({
  /** Saves screenshots/<spec name>/<state name>-<light|dark>-<390|320>.png. */
  capture: async ({ page, cdpSession }, use, testInfo) => {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.spec.js'));
    await emulatePhone(page, cdpSession, REGULAR_PHONE);

    await use(async (stateName) => {
      for (const phone of [REGULAR_PHONE, SMALL_PHONE]) {
        await emulatePhone(page, cdpSession, phone);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await sleep(TRANSITION_DURATION_MS);
          const fileName = `${stateName}-${colorScheme}-${phone.viewport.width}.png`;
          await page.screenshot({ path: path.join(directory, fileName) });
        }
      }
      await page.emulateMedia({ colorScheme: 'light' });
      await emulatePhone(page, cdpSession, REGULAR_PHONE);
      await sleep(TRANSITION_DURATION_MS);
    });
  },
});

export { expect } from './fixtures';
