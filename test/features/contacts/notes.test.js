import { screen, waitFor } from '@testing-library/react-native';

import {
  buildPage,
  createErrorResponse,
  createId,
  createNetworkError,
  emitEvent,
  enterText,
  mockRoute,
  pressButton,
} from '../../support';
import { buildNote } from './builders';
import { mockContactServer, renderContact } from './contactScreen';

let server;

const waitForSheetToClose = () =>
  waitFor(() => expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen());

function storeNote({ params, body }) {
  server.notes = [buildNote({ id: params.noteId, contactId: params.id, ...body })];
  return server.notes[0];
}

async function typeNewNote(text) {
  await renderContact(server);
  await pressButton('Add note');
  enterText('Note', text);
}

async function openStoredNote() {
  server.notes = [buildNote()];
  await renderContact(server);
  await pressButton(/Opening a bakery/);
}

beforeEach(() => {
  server = mockContactServer();
  mockRoute('POST /contacts/:id/notes', storeNote);
  mockRoute('PATCH /contacts/:id/notes/:noteId', storeNote);
});

test('adds a note', async () => {
  await typeNewNote(' Prefers rye ');

  await pressButton('Save note');

  await waitForSheetToClose();
  expect(screen.getByText('Prefers rye')).toBeOnTheScreen();
});

test.each([
  ['blank', ' \n', 'Write a note first'],
  ['long', 'a'.repeat(2001), 'Use at most 2,000 characters'],
])('rejects a %s note and keeps the text', async (_description, text, expectedError) => {
  await typeNewNote(text);

  await pressButton('Save note');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveProp('value', text);
});

test('retries a failed save with the same ID and text', async () => {
  const requests = mockRoute('POST /contacts/:id/notes', createNetworkError);
  await typeNewNote('Prefers rye');
  await pressButton('Save note');
  await screen.findByText(/^Couldn't reach Leadlight/);

  await pressButton('Save note');

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body).toEqual(requests[0].body);
});

test('asks before discarding typed text', async () => {
  await typeNewNote('Prefers rye');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveProp('value', 'Prefers rye');
});

test('reopens an unsaved note after a relaunch', async () => {
  await typeNewNote('Prefers rye');
  screen.unmount();

  await renderContact(server);

  expect(await screen.findByLabelText('Note')).toHaveProp('value', 'Prefers rye');
});

test.each([[['Save note']], [['Close', 'Discard']]])(
  'does not reopen a note after %j and a relaunch',
  async (buttonNames) => {
    await typeNewNote('Prefers rye');
    for (const name of buttonNames) {
      await pressButton(name);
    }
    await waitForSheetToClose();
    screen.unmount();

    await renderContact(server);
    await screen.findByText('Timeline', { includeHiddenElements: true });

    expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
  },
);

test('keeps typed text when a teammate deletes the contact', async () => {
  const removedId = server.contact.id;
  await typeNewNote('Prefers rye');

  server.contact = null;
  await emitEvent('contact.updated', { removedId });

  await screen.findByText('Contact not found', { includeHiddenElements: true });
  expect(screen.getByLabelText('Note')).toHaveProp('value', 'Prefers rye');
});

test('edits a note', async () => {
  await openStoredNote();
  enterText('Note', 'Opened the bakery');

  await pressButton('Save note');

  await waitForSheetToClose();
  expect(screen.getByText('Opened the bakery')).toBeOnTheScreen();
  expect(screen.queryByText('Opening a bakery')).not.toBeOnTheScreen();
});

test('recreates an edited note that a teammate has deleted', async () => {
  mockRoute('PATCH /contacts/:id/notes/:noteId', createErrorResponse(404, 'not_found'));
  await openStoredNote();
  enterText('Note', 'Opened the bakery');

  await pressButton('Save note');

  await waitForSheetToClose();
  expect(screen.getByText('Opened the bakery')).toBeOnTheScreen();
});

test('deletes a note after confirmation', async () => {
  mockRoute('DELETE /contacts/:id/notes/:noteId', () => {
    server.notes = [];
  });
  await openStoredNote();

  await pressButton('Delete note');
  await pressButton('Delete');

  expect(await screen.findByText(/^No notes yet/)).toBeOnTheScreen();
});

test.each([
  [{}, /^You ·/],
  [{ authorId: createId(), authorName: 'Sam Reed' }, /^Sam Reed ·/],
  [{ authorId: null, authorName: null }, /^Former member ·/],
])('names the author %#', async (author, expectedCaption) => {
  server.notes = [buildNote(author)];

  await renderContact(server);

  expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
});

test('retries a failed load', async () => {
  mockRoute('GET /contacts/:id/notes', createErrorResponse(500, 'server_error'));
  await renderContact(server);
  await screen.findByText("Couldn't load notes");
  mockRoute('GET /contacts/:id/notes', buildPage([buildNote()]));

  await pressButton('Retry');

  expect(await screen.findByText('Opening a bakery')).toBeOnTheScreen();
});

test('shows three notes until asked for the older ones', async () => {
  server.notes = [1, 2, 3, 4].map((number) => buildNote({ body: `Note ${number}` }));
  await renderContact(server);
  expect(await screen.findAllByText(/^Note \d/)).toHaveLength(3);

  await pressButton('Show older notes');

  expect(screen.getAllByText(/^Note \d/)).toHaveLength(4);
});
