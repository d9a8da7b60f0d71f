import { getTestStackSettings } from '../../dev/scripts/stackSettings';

afterEach(() => jest.restoreAllMocks());

test('the test stack uses its own database on the server that DATABASE_URL names', () => {
  jest.replaceProperty(process, 'env', { DATABASE_URL: 'postgresql://maya@db.test:6543/my_data' });

  const { environment } = getTestStackSettings();

  expect(environment.DATABASE_URL).toBe('postgresql://maya@db.test:6543/leadlight_e2e');
});
