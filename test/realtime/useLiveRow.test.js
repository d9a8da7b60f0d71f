import { waitFor } from '@testing-library/react-native';

import { apiClient } from '../../src/api/client';
import { createQueryKey } from '../../src/api/queryKeys';
import { mergeEventIntoRow, useLiveRow } from '../../src/realtime/useLiveRow';
import {
  createDeferred,
  createErrorResponse,
  createPendingResponse,
  emitEvent,
  mockRoute,
  renderAppHook,
} from '../support';

const CONTACT = { id: 'contact-id', name: 'Nora', orderCount: 2 };

function useContact() {
  return useLiveRow({
    queryKey: createQueryKey('contact'),
    fetchRow: (signal) => apiClient.get('/contact', { signal }),
    on: { 'contact.updated': mergeEventIntoRow },
  });
}

async function renderContact() {
  mockRoute('GET /contact', CONTACT);
  const { result } = await renderAppHook(useContact);
  await waitFor(() => expect(result.current.data).toEqual(CONTACT));
  return result;
}

test("merges an event's fields into the row", async () => {
  const result = await renderContact();

  await emitEvent('contact.updated', { item: { id: CONTACT.id, name: 'Nora Lind' } });

  expect(result.current.data).toEqual({ ...CONTACT, name: 'Nora Lind' });
});

test("ignores another row's event", async () => {
  const result = await renderContact();

  await emitEvent('contact.updated', { item: { id: 'other-id', name: 'Theo' } });

  expect(result.current.data).toEqual(CONTACT);
});

test('is null after the row is deleted', async () => {
  const result = await renderContact();

  await emitEvent('contact.updated', { removedId: CONTACT.id });

  expect(result.current.data).toBeNull();
});

test('is null for a 404', async () => {
  mockRoute('GET /contact', createErrorResponse(404, 'not_found'));

  const { result } = await renderAppHook(useContact);

  await waitFor(() => expect(result.current.data).toBeNull());
});

test('keeps an event that arrived during the request', async () => {
  const response = createDeferred();
  const requests = mockRoute('GET /contact', () =>
    requests.length === 1 ? response.promise : createPendingResponse(),
  );
  const { result } = await renderAppHook(useContact);

  await emitEvent('contact.updated', { item: { id: CONTACT.id, name: 'Nora Lind' } });
  response.resolve(CONTACT);

  await waitFor(() => expect(result.current.data?.name).toBe('Nora Lind'));
});
