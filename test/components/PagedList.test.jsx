import { fireEvent, screen } from '@testing-library/react-native';

import { apiClient } from '../../src/api/client';
import { createQueryKey } from '../../src/api/queryKeys';
import { PagedList } from '../../src/components/PagedList';
import { Text } from '../../src/design-system';
import { useLiveList } from '../../src/realtime/useLiveList';
import {
  buildPage,
  createErrorResponse,
  createPendingResponse,
  mockRoute,
  renderScreen,
} from '../support';

const SERVER_ERROR = createErrorResponse(500, 'internal_error');

function RowsScreen() {
  const list = useLiveList({
    queryKey: createQueryKey('rows'),
    fetchPage: (params, signal) => apiClient.get('/rows', { params, signal }),
  });
  return (
    <PagedList
      list={list}
      empty={<Text>No rows</Text>}
      renderItem={({ item }) => <Text>{item.id}</Text>}
    />
  );
}

test('shows a skeleton while loading', async () => {
  mockRoute('GET /rows', createPendingResponse);

  await renderScreen(RowsScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  mockRoute('GET /rows', buildPage([]));

  await renderScreen(RowsScreen);

  expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
  await renderScreen(RowsScreen, { isOnline: false });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('loads the rows on Retry after an error', async () => {
  mockRoute('GET /rows', SERVER_ERROR);
  await renderScreen(RowsScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockRoute('GET /rows', buildPage([{ id: 'first' }]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('first')).toBeOnTheScreen();
});

test('loads a failed next page on Retry', async () => {
  mockRoute('GET /rows', ({ query }) =>
    query.cursor ? SERVER_ERROR : buildPage([{ id: 'first' }], { nextCursor: 'cursor' }),
  );
  await renderScreen(RowsScreen);
  await screen.findByText("Couldn't load more");
  mockRoute('GET /rows', buildPage([{ id: 'second' }]));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});
