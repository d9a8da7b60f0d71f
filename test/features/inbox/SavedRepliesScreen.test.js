import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SavedRepliesScreen } from '../../../src/features/inbox/screens/SavedRepliesScreen';
import {
  createErrorResponse,
  mockListRoute,
  mockRoute,
  pressButton,
  renderScreen,
} from '../../support';
import { buildSavedReply } from './builders';

let savedReplies;

async function fillNewReply({ title = 'Refunds', text = 'You have 30 days.' } = {}) {
  await renderScreen(SavedRepliesScreen);
  await pressButton('New saved reply');
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

beforeEach(() => {
  savedReplies = [buildSavedReply()];
  mockListRoute('/saved-replies', () => savedReplies);
});

test('shows an empty state', async () => {
  savedReplies = [];

  await renderScreen(SavedRepliesScreen);

  expect(await screen.findByText('No saved replies yet')).toBeOnTheScreen();
});

test('creates a saved reply', async () => {
  const requests = mockRoute('POST /saved-replies', ({ body }) => {
    savedReplies = [...savedReplies, buildSavedReply(body)];
  });
  await fillNewReply({ title: ' Refunds ' });

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());
  expect(requests[0].body).toMatchObject({ title: 'Refunds', text: 'You have 30 days.' });
  expect(screen.getByText('Refunds')).toBeOnTheScreen();
});

test.each([
  [{ title: ' ' }, 'Enter a title'],
  [{ title: 'a'.repeat(41) }, 'Use at most 40 characters'],
  [{ text: '' }, 'Enter a message'],
  [{ text: '🍞'.repeat(251) }, 'Too long for Instagram. Remove 1 character.'],
])('rejects invalid input %#', async (values, expectedError) => {
  await fillNewReply(values);

  await pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('inserts the first name variable at the cursor', async () => {
  await fillNewReply({ text: 'Hi !' });
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 3, end: 3 } },
  });

  await pressButton('First name');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi {first_name}!');
});

test('keeps the input when saving fails', async () => {
  mockRoute('POST /saved-replies', createErrorResponse(422, 'too_many_saved_replies'));
  await fillNewReply();

  await pressButton('Save');

  expect(await screen.findByText(/You can keep 100 saved replies/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Refunds');
});

test('asks before discarding typed text', async () => {
  await fillNewReply();

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('edits a saved reply', async () => {
  const requests = mockRoute('PATCH /saved-replies/:id', {});
  await renderScreen(SavedRepliesScreen);
  fireEvent.press(await screen.findByText('Course price'));
  fireEvent.changeText(screen.getByLabelText('Message'), 'It is $120.');

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());
  expect(requests).toMatchObject([
    { params: { id: savedReplies[0].id }, body: { title: 'Course price', text: 'It is $120.' } },
  ]);
});

test('deletes a saved reply after confirmation', async () => {
  const requests = mockRoute('DELETE /saved-replies/:id', () => {
    savedReplies = [];
  });
  await renderScreen(SavedRepliesScreen);
  await pressButton('Delete Course price');

  await pressButton('Delete');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(await screen.findByText('No saved replies yet')).toBeOnTheScreen();
});
