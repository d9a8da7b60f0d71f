import { fireEvent, screen } from '@testing-library/react-native';

import { ConversationScreen } from '../../../src/features/inbox/screens/ConversationScreen';
import {
  buildPage,
  createId,
  mockListRoute,
  mockRoute,
  pressButton,
  renderScreen,
  USER_ID,
} from '../../support';
import { buildConversation, buildMessage } from './builders';

export const STAGES = [
  { id: createId(), name: 'DM sent', system: true, systemKey: 'dm_sent', leadCount: 1 },
  { id: createId(), name: 'Hot', system: false, systemKey: null, leadCount: 0 },
];

/**
 * Serves one conversation and everything that its screen requests. Returns the server's mutable
 * rows, and the requests of `POST …/messages` and `PATCH /conversations/:id`.
 */
export function mockConversation({
  messages: messageFields = [{}],
  events = [],
  savedReplies = [],
  otherConversations = [],
  ...overrides
} = {}) {
  const conversation = buildConversation(overrides);
  const conversationId = conversation.id;
  const messages = messageFields.map((fields) => buildMessage({ conversationId, ...fields }));
  const contact = {
    ...conversation.contact,
    tags: [],
    lifetimeValueMinor: 12_640,
    lead: { id: createId(), stageId: STAGES[0].id },
  };

  function storeMessage(fields) {
    const sentAt = new Date().toJSON();
    const reply = { conversationId, direction: 'out', status: 'sending', authorId: USER_ID };
    messages.unshift(buildMessage({ ...reply, sentAt, ...fields }));
    return messages[0];
  }

  mockRoute(`GET /conversations/${conversationId}`, () => conversation);
  mockRoute('GET /contacts/:id', () => contact);
  mockRoute('GET /stages', buildPage(STAGES));
  mockListRoute('/conversations', () => [conversation, ...otherConversations]);
  mockListRoute('/conversations/:id/messages', () => messages);
  mockListRoute('/contacts/:id/timeline', () =>
    events.map((event) => ({ id: createId(), contactId: contact.id, ...event })),
  );
  mockListRoute('/saved-replies', () => savedReplies);
  const updateRequests = mockRoute('PATCH /conversations/:id', ({ body }) =>
    Object.assign(conversation, body),
  );
  const sendRequests = mockRoute('POST /conversations/:id/messages', ({ body: { id, text } }) => {
    Object.assign(conversation, { awaitingReply: false, unreplied: false });
    return storeMessage({ id, text });
  });

  return { conversation, contact, messages, storeMessage, updateRequests, sendRequests };
}

export function renderConversationScreen({ id }, options) {
  return renderScreen(ConversationScreen, { params: { conversationId: id }, ...options });
}

/** Takes the options of `mockConversation` and waits until the messages and the stage have loaded. */
export async function renderConversation(options) {
  const server = mockConversation(options);
  const app = await renderConversationScreen(server.conversation);
  await screen.findByRole('heading', { name: /^(Today|Yesterday)$/ });
  await screen.findByRole('button', { name: /^Stage: / });
  return { ...server, ...app };
}

export const getComposer = () => screen.getByLabelText('Message');

export async function sendReply(text) {
  fireEvent.changeText(getComposer(), text);
  await pressButton('Send');
}
