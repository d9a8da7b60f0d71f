import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { setUpTests } from 'react-native-reanimated';

import { mockServer } from './mockServer';

setUpTests();

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));

afterEach(() => {
  mockServer.resetHandlers();
  clearAllMockStorages();
});

afterAll(() => mockServer.close());
