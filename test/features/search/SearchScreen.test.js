import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SearchScreen } from '../../../src/features/search/screens/SearchScreen';
import { ROUTES } from '../../../src/navigation/routes';
import {
  buildPage,
  createErrorResponse,
  createId,
  createPendingResponse,
  mockListRoute,
  mockRoute,
  renderScreen,
  setIsOnline,
} from '../../support';
import { buildSearchResult } from '../contacts/builders';
import { STAGES } from '../stages/builders';

const NORA = buildSearchResult({ conversationId: createId(), lifetimeValueMinor: 12_640 });
const THEO = buildSearchResult({ handle: 'theo.makes', name: 'Theo Marsh', stageId: null });

let contacts;
let requests;

const enterSearchText = (text) =>
  fireEvent.changeText(screen.getByLabelText('Search contacts'), text);

async function renderRecentContacts() {
  const rendered = await renderScreen(SearchScreen);
  await screen.findByText('nora.bakes');
  return rendered;
}

beforeEach(() => {
  contacts = [NORA, THEO];
  mockRoute('GET /stages', buildPage(STAGES));
  requests = mockListRoute('/contacts', ({ query }) =>
    contacts.filter(({ handle }) => handle.includes(query.query)),
  );
});

test('lists recent people with stage and lifetime value before typing', async () => {
  await renderRecentContacts();

  expect(screen.getByText('Recently active')).toBeOnTheScreen();
  expect(screen.getByText('$126.40')).toBeOnTheScreen();
  expect(await screen.findByText('DM sent')).toBeOnTheScreen();
});

test('sends one request for a burst of keystrokes, without the leading @', async () => {
  await renderRecentContacts();

  ['@', '@t', '@th', '@theo '].forEach(enterSearchText);

  await screen.findByText('Results');
  expect(requests.map(({ query }) => query.query)).toEqual(['', 'theo']);
  expect(screen.queryByText('nora.bakes')).not.toBeOnTheScreen();
});

test('keeps the previous results while the next ones load', async () => {
  await renderRecentContacts();
  mockRoute('GET /contacts', createPendingResponse);

  enterSearchText('theo');

  expect(await screen.findByLabelText('Searching')).toBeOnTheScreen();
  expect(screen.getByText('nora.bakes')).toBeOnTheScreen();
});

test('quotes the text that matches no one', async () => {
  await renderRecentContacts();

  enterSearchText('zed');

  expect(await screen.findByText(/matches “zed”/)).toBeOnTheScreen();
});

test('shows an empty state in a workspace without contacts', async () => {
  contacts = [];

  await renderScreen(SearchScreen);

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
});

test('shows a skeleton during the first load', async () => {
  mockRoute('GET /contacts', createPendingResponse);

  await renderScreen(SearchScreen);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('retries a failed search', async () => {
  await renderRecentContacts();
  mockRoute('GET /contacts', createErrorResponse(500, 'server_error'));
  enterSearchText('theo');
  await screen.findByText("Couldn't search");
  mockRoute('GET /contacts', buildPage([THEO]));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('theo.makes')).toBeOnTheScreen();
});

test('replaces the previous results with the offline state', async () => {
  await renderRecentContacts();
  await setIsOnline(false);

  enterSearchText('theo');

  expect(await screen.findByText('Search needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText('nora.bakes')).not.toBeOnTheScreen();
});

test.each([
  [/^nora\.bakes/, ROUTES.CONTACT, { contactId: NORA.id }],
  [/^Open conversation/, ROUTES.CONVERSATION, { conversationId: NORA.conversationId }],
])('the button %s opens %s', async (text, name, params) => {
  const { getCurrentRoute } = await renderRecentContacts();

  fireEvent.press(screen.queryByText(text) ?? screen.getByLabelText(text));

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test('reloads the results on return from a contact', async () => {
  const { navigationRef } = await renderRecentContacts();
  fireEvent.press(screen.getByText('nora.bakes'));
  contacts = [THEO];

  await act(async () => navigationRef.goBack());

  await waitFor(() => expect(screen.queryByText('nora.bakes')).not.toBeOnTheScreen());
  expect(screen.getByText('theo.makes')).toBeOnTheScreen();
});
