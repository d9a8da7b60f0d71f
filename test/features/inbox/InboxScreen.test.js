import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { InboxScreen } from '../../../src/features/inbox/screens/InboxScreen';
import { ROUTES } from '../../../src/navigation/routes';
import {
  buildConnections,
  createErrorResponse,
  createPendingResponse,
  emitEvent,
  mockListRoute,
  mockRoute,
  renderScreen,
  setIsOnline,
} from '../../support';
import { buildConversation, buildLastMessage, getTimeHoursAgo } from './builders';
import { advanceServerClock } from './serverClock';

function matchesQuery(conversation, { archived = 'false', awaitingReply, automationState }) {
  return (
    String(conversation.archived) === archived &&
    (!awaitingReply || conversation.awaitingReply) &&
    (!automationState || conversation.automationState === automationState)
  );
}

function mockConversations(conversations) {
  mockListRoute('/conversations', ({ query }) =>
    conversations.filter((conversation) => matchesQuery(conversation, query)),
  );
  mockRoute('GET /conversations/awaiting-reply', () => ({
    count: conversations.filter((conversation) => conversation.awaitingReply).length,
    nextWindowClosesAt: null,
  }));
  return mockRoute('PATCH /conversations/:id', ({ params, body }) =>
    Object.assign(
      conversations.find(({ id }) => id === params.id),
      body,
    ),
  );
}

const findRow = () => screen.findByRole('button', { name: /^nora\.bakes,/ });
const swipeRow = async () => fireEvent(await findRow(), 'accessibilityAction');

beforeEach(() => mockConversations([]));

describe('states', () => {
  test('shows a skeleton while loading', async () => {
    mockRoute('GET /conversations', createPendingResponse);

    await renderScreen(InboxScreen);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test.each([
    ['all', 'No conversations'],
    ['awaitingReply', "You're all caught up"],
    ['automated', 'No automations running'],
    ['archived', 'No archived conversations'],
  ])('the empty %s filter shows "%s"', async (filter, title) => {
    await renderScreen(InboxScreen, { params: { filter } });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('loads the list on Retry after an error', async () => {
    mockRoute('GET /conversations', createErrorResponse(500, 'server_error'));
    await renderScreen(InboxScreen);
    await screen.findByText("Couldn't load conversations");
    mockConversations([buildConversation()]);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await findRow()).toBeOnTheScreen();
  });

  test('points to the web when Instagram is not connected', async () => {
    mockRoute('GET /connections', buildConnections({ social: { status: 'not_connected' } }));

    await renderScreen(InboxScreen);

    expect(await screen.findByRole('button', { name: 'Connect on the web' })).toBeOnTheScreen();
  });

  test('keeps the rows under a notice when the token has expired', async () => {
    mockRoute('GET /connections', buildConnections({ social: { status: 'token_expired' } }));
    mockConversations([buildConversation()]);

    await renderScreen(InboxScreen);

    expect(await screen.findByText('Instagram connection expired')).toBeOnTheScreen();
    expect(await findRow()).toBeOnTheScreen();
  });

  test('offers no archive action while offline', async () => {
    mockConversations([buildConversation()]);
    await renderScreen(InboxScreen);
    await findRow();

    await setIsOnline(false);

    expect(await findRow()).not.toHaveProp('accessibilityActions');
  });
});

describe('rows', () => {
  test('describes a waiting conversation with its countdown', async () => {
    mockConversations([buildConversation()]);

    await renderScreen(InboxScreen);

    expect(await findRow()).toHaveAccessibleName(
      'nora.bakes, awaiting reply, Does the course cover rye?, 1h ago, 22h left to reply',
    );
  });

  test.each([
    [true, { awaitingReply: false }],
    [false, { awaitingReply: false, unreplied: false }],
    [false, { awaitingReply: false, lastMessage: buildLastMessage({ automated: true }) }],
  ])('marks a conversation as unreplied: %s (case %#)', async (expected, overrides) => {
    mockConversations([buildConversation(overrides)]);

    await renderScreen(InboxScreen);
    await findRow();

    expect(screen.queryByRole('button', { name: /unreplied/ }) !== null).toBe(expected);
  });

  test.each([
    ['Auto', { lastMessage: buildLastMessage({ direction: 'out', automated: true }) }],
    ['Not sent', { lastMessage: buildLastMessage({ direction: 'out', status: 'failed' }) }],
    ['Closed', { lastInboundAt: getTimeHoursAgo(25) }],
    ['No reply', { lastInboundAt: null }],
    ['Opening DM queued', { openingQueued: true }],
  ])('shows "%s"', async (label, overrides) => {
    mockConversations([buildConversation(overrides)]);

    await renderScreen(InboxScreen);

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  test('opens the conversation', async () => {
    const conversation = buildConversation();
    mockConversations([conversation]);
    const { getCurrentRoute } = await renderScreen(InboxScreen);

    fireEvent.press(await findRow());

    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.CONVERSATION,
      params: { conversationId: conversation.id },
    });
  });

  test('adds a conversation from a realtime event', async () => {
    await renderScreen(InboxScreen);
    await screen.findByText('No conversations');

    await emitEvent('conversation.updated', { item: buildConversation() });

    expect(await findRow()).toBeOnTheScreen();
  });

  test('holds a new conversation while a finger is down', async () => {
    mockConversations([buildConversation({ lastMessageAt: getTimeHoursAgo(2) })]);
    await renderScreen(InboxScreen);
    fireEvent(await findRow(), 'touchStart');

    await emitEvent('conversation.updated', {
      item: buildConversation({ handle: 'new.baker', lastMessageAt: getTimeHoursAgo(0) }),
    });

    expect(await screen.findByRole('button', { name: '1 new conversation' })).toBeOnTheScreen();
    expect(screen.queryByText('new.baker')).not.toBeOnTheScreen();
  });
});

describe('filters', () => {
  test.each([
    ['Awaiting reply · 1', 'nora.bakes'],
    ['Automated', 'isla.and.oak'],
  ])('"%s" lists only %s', async (label, expectedHandle) => {
    mockConversations([
      buildConversation(),
      buildConversation({
        handle: 'isla.and.oak',
        awaitingReply: false,
        automationState: 'running',
      }),
    ]);
    await renderScreen(InboxScreen);

    fireEvent.press(await screen.findByRole('button', { name: label }));

    expect(await screen.findByText(/^(nora\.bakes|isla\.and\.oak)$/)).toHaveTextContent(
      expectedHandle,
    );
  });

  test('removes a conversation from Awaiting reply when its window closes', async () => {
    mockConversations([buildConversation({ lastInboundAt: getTimeHoursAgo(23) })]);
    await renderScreen(InboxScreen, { params: { filter: 'awaitingReply' } });
    await findRow();

    await advanceServerClock({ hours: 2 });

    expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
  });
});

describe('archiving', () => {
  test('moves the conversation to Archived', async () => {
    const requests = mockConversations([buildConversation()]);
    await renderScreen(InboxScreen);

    await swipeRow();
    await screen.findByText('No conversations');
    await waitFor(() => expect(requests).toHaveLength(1));
    fireEvent.press(screen.getByRole('tab', { name: 'Archived' }));

    expect(await findRow()).toBeOnTheScreen();
  });

  test('Undo restores the conversation', async () => {
    const requests = mockConversations([buildConversation()]);
    await renderScreen(InboxScreen);
    await swipeRow();

    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

    await waitFor(() =>
      expect(requests.map(({ body }) => body)).toEqual([{ archived: true }, { archived: false }]),
    );
    expect(await findRow()).toBeOnTheScreen();
  });

  test('rolls back and reports a failure', async () => {
    mockConversations([buildConversation()]);
    mockRoute('PATCH /conversations/:id', createErrorResponse(500, 'server_error'));
    await renderScreen(InboxScreen);

    await swipeRow();

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(await findRow()).toBeOnTheScreen();
  });
});
