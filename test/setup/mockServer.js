import { setImmediate } from 'node:timers/promises';

import { HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

/** Intercepts every HTTP request. A test adds its handlers with `mockServer.use()`. */
export const mockServer = setupServer();

const pendingResolvers = [];

/** Resolves with `response`, or with a network error if the test ends first. */
export function failAtTestEnd(response) {
  return Promise.race([
    response,
    new Promise((resolve) => pendingResolvers.push(() => resolve(HttpResponse.error()))),
  ]);
}

/** Fails the unanswered requests, and any that follow from them, until none is left. */
export async function settleRequests() {
  do {
    pendingResolvers.splice(0).forEach((resolve) => resolve());
    await setImmediate();
    await setImmediate();
  } while (pendingResolvers.length > 0);
}
