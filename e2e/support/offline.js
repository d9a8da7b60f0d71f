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
