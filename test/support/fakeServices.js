import { createStoryServices } from './storyServices';

export const PASSKEY_CREDENTIAL = { id: 'credential-id', type: 'public-key' };

function createTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
}

function createPushService() {
  const listeners = new Set();
  return {
    register: jest.fn().mockResolvedValue(true),
    onMessage: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage: (message) => listeners.forEach((listener) => listener(message)),
  };
}

export function createFakeServices() {
  return {
    passkeys: { getAssertion: jest.fn().mockResolvedValue(PASSKEY_CREDENTIAL) },
    tokenStorage: createTokenStorage(),
    haptics: {
      playSelection: jest.fn(),
      playImpact: jest.fn(),
      playSuccess: jest.fn(),
      playError: jest.fn(),
    },
    push: createPushService(),
    systemAppearance: { setScheme: jest.fn() },
    splashScreen: { hide: jest.fn() },
    ...createStoryServices(),
  };
}
