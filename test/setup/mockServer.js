import { setupServer } from 'msw/native';

/** Intercepts every HTTP request. A test adds its handlers with `mockServer.use()`. */
export const mockServer = setupServer();
