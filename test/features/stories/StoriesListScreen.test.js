import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { StoriesListScreen } from '../../../src/features/stories/screens/StoriesListScreen';
import { ROUTES } from '../../../src/navigation/routes';
import {
  createErrorResponse,
  createPendingResponse,
  emitEvent,
  mockRoute,
  renderScreen,
  setIsOnline,
  USER_ID,
} from '../../support';
import { addLocalStory, buildStory, mockStoryServer } from '../../support/stories';

const EMPTY_TITLE = 'No stories yet — create one';

const findCard = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function chooseAction(label) {
  await addLocalStory({ title: 'Launch' });
  await renderScreen(StoriesListScreen, { isOnline: false });
  await pressButton('Options for Launch');
  await pressButton(label);
}

async function submitTitle(title) {
  await chooseAction('Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await pressButton('Save');
}

test('starts empty', async () => {
  await renderScreen(StoriesListScreen);

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('shows a skeleton until the first response', async () => {
  mockRoute('GET /stories', createPendingResponse);

  await renderScreen(StoriesListScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading stories' })).toBeOnTheScreen();
});

test('retries a failed first load', async () => {
  mockRoute('GET /stories', createErrorResponse(500, 'server_error'));
  await renderScreen(StoriesListScreen);
  await screen.findByText("Couldn't load your stories");
  mockStoryServer([buildStory({ title: 'Launch', version: 1 })]);

  await pressButton('Retry');

  expect(await findCard(/^Launch, 1 frame, Edited just now, Saved$/)).toBeOnTheScreen();
});

test('reports unreadable device storage instead of an empty list', async () => {
  const storage = createAsyncStorage(`stories-${USER_ID}`);
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));

  await renderScreen(StoriesListScreen);

  expect(await screen.findByText("Couldn't load your stories")).toBeOnTheScreen();
});

test('creates a story offline and opens the editor', async () => {
  const { getCurrentRoute } = await renderScreen(StoriesListScreen, { isOnline: false });

  await pressButton('Create a story');

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.STORY_EDITOR,
    params: { storyId: expect.any(String) },
  });
});

test('orders stories by last edit', async () => {
  await addLocalStory({ title: 'Older', updatedAt: '2026-01-01T10:00:00Z' });
  await addLocalStory({ title: 'Newer', updatedAt: '2026-01-01T10:00:00.5Z' });

  await renderScreen(StoriesListScreen, { isOnline: false });

  const titles = await screen.findAllByText(/^(Older|Newer)$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Newer', 'Older']);
});

test('syncs an offline story when the connection returns', async () => {
  mockStoryServer();
  await addLocalStory();
  await renderScreen(StoriesListScreen, { isOnline: false });
  await screen.findByText('Saved on phone');

  await setIsOnline(true);

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('marks a story that failed to sync', async () => {
  mockRoute('PUT /stories/:id', createErrorResponse(500, 'server_error'));
  await addLocalStory();

  await renderScreen(StoriesListScreen);

  expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't sync")).toBeOnTheScreen();
});

test('removes a story that another device deleted', async () => {
  const story = buildStory({ title: 'Launch', version: 1 });
  const server = mockStoryServer([story]);
  await renderScreen(StoriesListScreen);
  await findCard(/^Launch/);
  server.removeStory(story.id);

  await emitEvent('story.updated', { removedId: story.id });

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('labels a conflict copy, whose suffix a long title hides', async () => {
  await addLocalStory({ title: 'Launch (conflict copy)' });

  await renderScreen(StoriesListScreen, { isOnline: false });

  expect(await screen.findByText('Conflict copy')).toBeOnTheScreen();
});

test('renames a story', async () => {
  await submitTitle('  Teaser ');

  expect(await findCard(/^Teaser, /)).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter a title'],
  ['a'.repeat(81), 'Use at most 80 characters'],
])('rejects the title %j', async (title, message) => {
  await submitTitle(title);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('duplicates a story', async () => {
  await chooseAction('Duplicate');

  expect(await findCard(/^Launch \(copy\)/)).toBeOnTheScreen();
});

test('deletes a story after confirmation', async () => {
  await chooseAction('Delete');

  await pressButton('Delete story');

  await waitFor(() => expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen());
});

test('keeps a story when the confirmation is cancelled', async () => {
  await chooseAction('Delete');

  await pressButton('Cancel');

  expect(await findCard(/^Launch/)).toBeOnTheScreen();
});
