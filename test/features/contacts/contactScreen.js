import { ContactScreen } from '../../../src/features/contacts/screens/ContactScreen';
import {
  buildPage,
  createErrorResponse,
  mockListRoute,
  mockRoute,
  renderScreen,
} from '../../support';
import { STAGES } from '../stages/builders';
import { buildContact } from './builders';

/** Serves one contact from the returned `{contact, notes, events}`, which a test may change. */
export function mockContactServer(contactOverrides) {
  const server = { contact: buildContact(contactOverrides), notes: [], events: [] };
  const addContactId = (row) => ({ ...row, contactId: server.contact?.id });

  mockRoute('GET /stages', buildPage(STAGES));
  mockRoute('GET /tags', buildPage([]));
  mockRoute('GET /contacts/:id', ({ params }) =>
    params.id === server.contact?.id ? server.contact : createErrorResponse(404, 'not_found'),
  );
  mockListRoute('/contacts/:id/notes', () => server.notes.map(addContactId));
  mockListRoute('/contacts/:id/timeline', ({ query }) =>
    server.events
      .filter(({ type }) => !query.type || query.type.split(',').includes(type))
      .map(addContactId),
  );
  return server;
}

export function renderContact({ contact }, options) {
  return renderScreen(ContactScreen, { params: { contactId: contact.id }, ...options });
}
