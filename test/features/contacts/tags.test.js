import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, createErrorResponse, enterText, mockRoute, pressButton } from '../../support';
import { mockContactServer, renderContact } from './contactScreen';

let server;
let addRequests;

const queryTag = (name) => screen.queryByRole('button', { name: `Remove tag ${name}` });

async function submitTag(text) {
  await renderContact(server);
  await pressButton('Add tag');
  enterText('Tag', text);
  await pressButton('Add');
}

beforeEach(() => {
  server = mockContactServer({ tags: ['vip'] });
  addRequests = mockRoute('POST /contacts/:id/tags', ({ body }) => {
    server.contact.tags.push(body.name);
    return server.contact;
  });
  mockRoute('DELETE /contacts/:id/tags', ({ query }) => {
    server.contact.tags = server.contact.tags.filter((name) => name !== query.name);
    return server.contact;
  });
});

test('adds a tag in lower case without extra spaces', async () => {
  await submitTag('  Spring   LAUNCH ');

  await waitFor(() => expect(screen.queryByLabelText('Tag')).not.toBeOnTheScreen());
  expect(addRequests[0].body).toEqual({ name: 'spring launch' });
  expect(queryTag('spring launch')).toBeOnTheScreen();
});

test('counts an emoji as one character', async () => {
  await submitTag('🍞'.repeat(24));

  await waitFor(() => expect(addRequests).toHaveLength(1));
});

test.each([
  [' ', 'Enter a tag'],
  ['a'.repeat(25), 'Use at most 24 characters'],
  ['VIP ', 'This contact already has that tag'],
])('rejects "%s" and keeps the text', async (text, expectedError) => {
  await submitTag(text);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tag')).toHaveProp('value', text);
});

test("shows the server's refusal beside the field", async () => {
  mockRoute('POST /contacts/:id/tags', createErrorResponse(422, 'too_many_tags'));

  await submitTag('rye');

  expect(await screen.findByText(/^A contact can have 20 tags/)).toBeOnTheScreen();
  expect(queryTag('rye')).not.toBeOnTheScreen();
});

test('suggests only the tags that the contact lacks', async () => {
  mockRoute('GET /tags', buildPage([{ name: 'vip' }, { name: 'baker' }]));
  await renderContact(server);

  await pressButton('Add tag');

  expect(await screen.findByRole('button', { name: 'baker' })).toBeOnTheScreen();
  expect(screen.getAllByText('vip')).toHaveLength(1);
});

test('explains the limit instead of opening the sheet at 20 tags', async () => {
  server.contact.tags = Array.from({ length: 20 }, (_, index) => `tag ${index}`);
  await renderContact(server);

  await pressButton('Add tag');

  expect(await screen.findByText(/^A contact can have 20 tags/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Tag')).not.toBeOnTheScreen();
});

test('restores a removed tag with Undo', async () => {
  await renderContact(server);
  await pressButton('Remove tag vip');
  await waitFor(() => expect(queryTag('vip')).not.toBeOnTheScreen());

  await pressButton('Undo');

  await waitFor(() => expect(addRequests).toHaveLength(1));
  expect(queryTag('vip')).toBeOnTheScreen();
});

test('rolls back a failed removal', async () => {
  mockRoute('DELETE /contacts/:id/tags', createErrorResponse(500, 'server_error'));
  await renderContact(server);

  await pressButton('Remove tag vip');

  expect(await screen.findByText(/^Tag not removed/)).toBeOnTheScreen();
  expect(queryTag('vip')).toBeOnTheScreen();
});
