let idCount = 0;

/** Returns a UUID that sorts after all earlier ones. */
export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const USER_ID = createId();
export const WORKSPACE_ID = createId();
export const CONSOLE_URL = 'https://api.leadlight.test/console';

export function buildUser(overrides) {
  return {
    id: USER_ID,
    email: 'maya@example.com',
    name: 'Maya Santos',
    role: 'owner',
    ...overrides,
  };
}

export function buildWorkspace(overrides) {
  return {
    id: WORKSPACE_ID,
    name: 'Maya Bakes',
    timeZone: 'UTC',
    currency: 'USD',
    currencyDigits: 2,
    socialAccountId: '17841400000000001',
    shopConnected: true,
    ...overrides,
  };
}

export function buildConnections({ social, shop } = {}) {
  return {
    social: {
      status: 'connected',
      username: 'maya.bakes',
      lastEventAt: null,
      lastSyncedAt: null,
      ...social,
    },
    shop: {
      status: 'connected',
      lastEventAt: null,
      lastError: null,
      lastErrorAt: null,
      ...shop,
    },
    consoleUrl: CONSOLE_URL,
  };
}

/** The contact that lead and conversation rows embed. */
export function buildContactSummary(overrides) {
  return {
    id: createId(),
    handle: 'nora.bakes',
    name: 'Nora Lind',
    email: null,
    avatarUrl: null,
    ...overrides,
  };
}

export function buildPage(items, overrides) {
  return { items, nextCursor: null, revision: 1, removedIds: [], ...overrides };
}
