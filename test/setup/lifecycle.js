import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { setUpTests } from 'react-native-reanimated';

import { mockServer, settleRequests } from './mockServer';

setUpTests();
// The default of 1 s is shorter than a screen's first render on a slow machine.
configure({ asyncUtilTimeout: 15_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));

// The app unmounts first, so that it makes no request or write after the mocks are reset. Testing
// Library's own hook, which `pure` omits, lets timers update the app before it unmounts.
afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
  await settleRequests();
  mockServer.resetHandlers();
  clearAllMockStorages();
});

afterAll(() => mockServer.close());
