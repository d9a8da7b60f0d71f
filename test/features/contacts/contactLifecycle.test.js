import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../src/navigation/routes';
import {
  buildPage,
  createDeferred,
  createErrorResponse,
  emitEvent,
  enterText,
  mockRoute,
  pressButton,
} from '../../support';
import { buildContact, buildSearchResult } from './builders';
import { mockContactServer, renderContact } from './contactScreen';

const EMAIL = 'nora@example.com';
const EMAIL_ONLY_FIELDS = { handle: null, name: null, conversationId: null };

function mockUpdateRoute(server) {
  return mockRoute('PATCH /contacts/:id', ({ body }) => Object.assign(server.contact, body));
}

/** Makes `EMAIL` belong to the returned contact. */
function mockEmailHolder(overrides) {
  const emailHolder = buildSearchResult({ email: EMAIL, ...overrides });
  mockRoute('GET /contacts', buildPage([emailHolder]));
  const updateRequests = mockRoute('PATCH /contacts/:id', ({ body }) =>
    body.email ? createErrorResponse(409, 'email_in_use', { email: 'in use' }) : {},
  );
  return { emailHolder, updateRequests };
}

async function submitEdit(server, fields) {
  const rendered = await renderContact(server);
  await pressButton('More');
  await pressButton(/Edit name and email/);
  Object.entries(fields).forEach(([label, text]) => enterText(label, text));
  await pressButton('Save');
  return rendered;
}

describe('editing', () => {
  test.each([
    [{ Name: ' Nora Berg ' }, { name: 'Nora Berg' }],
    [{ Email: ' Nora@Example.COM ' }, { email: EMAIL }],
    [{ Name: '' }, { name: null }],
  ])('sends only the changed field of %j', async (fields, expectedBody) => {
    const server = mockContactServer();
    const requests = mockUpdateRoute(server);

    await submitEdit(server, fields);

    await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
    expect(requests[0].body).toEqual(expectedBody);
  });

  test.each([
    ['Email', 'nora@example', 'Enter an email like name@example.com'],
    ['Name', 'a'.repeat(101), 'Use at most 100 characters'],
  ])('rejects an invalid %s and keeps the text', async (label, text, expectedError) => {
    await submitEdit(mockContactServer(), { [label]: text });

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  test('explains that an email-only contact needs an email', async () => {
    mockRoute('PATCH /contacts/:id', createErrorResponse(422, 'email_required', { email: 'x' }));

    await submitEdit(mockContactServer({ ...EMAIL_ONLY_FIELDS, email: EMAIL }), { Email: '' });

    expect(await screen.findByText(/needs an email/)).toBeOnTheScreen();
  });

  test('shows a failed save and keeps the text', async () => {
    mockRoute('PATCH /contacts/:id', createErrorResponse(500, 'server_error'));

    await submitEdit(mockContactServer(), { Name: 'Nora Berg' });

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('value', 'Nora Berg');
  });

  test('saves the email that was typed in a DM', async () => {
    const server = mockContactServer({ claimedEmail: EMAIL });
    const requests = mockUpdateRoute(server);
    await renderContact(server);

    await pressButton('Save');

    expect(await screen.findByText('Email saved')).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ email: EMAIL });
  });

  test('dismisses the email that was typed in a DM', async () => {
    const server = mockContactServer({ claimedEmail: EMAIL });
    const requests = mockUpdateRoute(server);
    await renderContact(server);

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText(EMAIL)).not.toBeOnTheScreen());
    expect(requests[0].body).toEqual({ claimedEmail: null });
  });

  test('says when the email that was typed in a DM is not dismissed', async () => {
    const server = mockContactServer({ claimedEmail: EMAIL });
    mockRoute('PATCH /contacts/:id', () => createErrorResponse(503, 'unavailable'));
    await renderContact(server);

    await pressButton('Dismiss');

    expect(await screen.findByText(/^Not dismissed/)).toBeOnTheScreen();
  });
});

describe('merging', () => {
  test('warns that the current email will be removed', async () => {
    mockEmailHolder(EMAIL_ONLY_FIELDS);

    await submitEdit(mockContactServer({ email: 'old@example.com' }), { Email: EMAIL });

    expect(await screen.findByText('old@example.com will be removed.')).toBeOnTheScreen();
  });

  test("refuses another Instagram account's email beside the field", async () => {
    mockEmailHolder({ handle: 'nora.private' });

    await submitEdit(mockContactServer(), { Email: EMAIL });

    expect(await screen.findByText(/^nora\.private already has this email/)).toBeOnTheScreen();
  });

  test("refuses another Instagram account's email that was typed in a DM", async () => {
    mockEmailHolder({ handle: 'nora.private' });
    await renderContact(mockContactServer({ claimedEmail: EMAIL }));

    await pressButton('Save');

    expect(await screen.findByText('This email is taken')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Merge contacts' })).not.toBeOnTheScreen();
  });

  test('saves the typed name on the remaining contact', async () => {
    const { emailHolder, updateRequests } = mockEmailHolder();
    const server = mockContactServer({ ...EMAIL_ONLY_FIELDS, email: 'old@example.com' });
    mockRoute('POST /contacts/:id/merge', buildContact({ id: emailHolder.id }));
    await submitEdit(server, { Name: 'Nora Berg', Email: EMAIL });

    await pressButton('Merge contacts');

    await screen.findByText('Contacts merged');
    expect(updateRequests.at(-1).params.id).toBe(emailHolder.id);
    expect(updateRequests.at(-1).body).toEqual({ name: 'Nora Berg' });
  });

  test('follows the remaining contact when the removal event precedes the response', async () => {
    const { emailHolder } = mockEmailHolder();
    const server = mockContactServer({ ...EMAIL_ONLY_FIELDS, email: 'old@example.com' });
    const removedId = server.contact.id;
    const response = createDeferred();
    mockRoute('POST /contacts/:id/merge', () => response.promise);
    await submitEdit(server, { Email: EMAIL });
    await pressButton('Merge contacts');

    server.contact = buildContact({ id: emailHolder.id, email: EMAIL });
    await emitEvent('contact.updated', { removedId });
    expect(screen.queryByText('Contact not found')).not.toBeOnTheScreen();
    response.resolve(server.contact);

    expect(await screen.findByText('@nora.bakes')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  async function confirmDeletion() {
    const rendered = await renderContact(mockContactServer());
    await pressButton('More');
    await pressButton(/Delete contact/);
    await pressButton('Delete contact');
    return rendered;
  }

  test('closes the screen after confirmation', async () => {
    mockRoute('DELETE /contacts/:id', null);

    const { getCurrentRoute } = await confirmDeletion();

    await waitFor(() => expect(getCurrentRoute().name).toBe(ROUTES.TABS));
  });

  test('shows a failure in the sheet', async () => {
    mockRoute('DELETE /contacts/:id', createErrorResponse(500, 'server_error'));

    await confirmDeletion();

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });
});
