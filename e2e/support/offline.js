import { expect } from '@playwright/test';

/** Relaunches the app with no network. The preview's files still load, as a phone's bundle does. */
export async function relaunchOffline(page, { apiUrl }) {
  const context = page.context();
  await context.route(
    (url) => url.port === new URL(apiUrl).port,
    (route) => route.abort('internetdisconnected'),
  );
  await context.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await context.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();
}

/** Leaves every later request and socket handshake unanswered, while the device stays online. */
export async function holdRequests(page, { apiUrl }) {
  await page.route(`${apiUrl}/**`, () => {});
  await page.routeWebSocket(/socket\.io/, () => {});
}

/** Resolves once the device cache has a query whose key contains `keyPart`. */
export async function waitForCachedQuery(page, keyPart) {
  // Only a query's hash contains escaped quotes, so a response field of that name does not match.
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain(`\\"${keyPart}\\"`);
}
