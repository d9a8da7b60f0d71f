import { act } from '@testing-library/react-native';

import { BATCH_INTERVAL_MS } from '../../src/realtime/eventSequencer';
import { mockRoute } from './api';
import { buildPage } from './builders';
import { getSocket } from './fakeSocket';

let revision;
let connectedSocket;

beforeEach(() => {
  revision = buildPage([]).revision;
});

/** Delivers one socket message exactly as given. */
export async function emitRawEvent(name, payload) {
  await act(async () => getSocket().receiveFromServer(name, payload));
}

/** Sends the socket's first heartbeat, after which live rows and aggregates refetch once. */
export async function completeHandshake() {
  if (connectedSocket !== getSocket()) {
    connectedSocket = getSocket();
    await emitRawEvent('sync.heartbeat', { revision });
  }
}

/** Delivers `{item}`, `{removedId}` or an invalidation as the next revision, and awaits its batch. */
export async function emitEvent(name, payload) {
  await completeHandshake();
  revision += 1;
  await emitRawEvent(name, { revision, eventCount: 1, ...payload });
  await act(() => new Promise((resolve) => setTimeout(resolve, 2 * BATCH_INTERVAL_MS)));
}

/**
 * Serves a list endpoint, with paging and `since`, from `getRows(request)`. That function returns
 * the matching rows as the server has them now. Returns the requests.
 */
export function mockListRoute(path, getRows) {
  const servedIds = new Set();

  return mockRoute(`GET ${path}`, async (request) => {
    const rows = await getRows(request);
    const { since, cursor = 0, limit = rows.length } = request.query;
    const rowIds = new Set(rows.map((row) => row.id));
    rowIds.forEach((id) => servedIds.add(id));
    if (since) {
      const removedIds = [...servedIds].filter((id) => !rowIds.has(id));
      return buildPage(rows, { revision, removedIds });
    }
    const endIndex = Number(cursor) + Number(limit);
    const nextCursor = endIndex < rows.length ? String(endIndex) : null;
    return buildPage(rows.slice(Number(cursor), endIndex), { revision, nextCursor });
  });
}
