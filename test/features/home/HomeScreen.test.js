import { fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import { Linking } from 'react-native';

import { HomeScreen } from '../../../src/features/home/screens/HomeScreen';
import { ROUTES, TABS } from '../../../src/navigation/routes';
import {
  buildConnections,
  buildContactSummary,
  CONSOLE_URL,
  createErrorResponse,
  createId,
  createPendingResponse,
  emitEvent,
  mockRoute,
  renderScreen,
  setIsOnline,
} from '../../support';
import { buildConversation, buildLastMessage } from '../inbox/builders';

const HOT_STAGE = { id: createId(), name: 'Hot', systemKey: null, leadCount: 96 };

function buildHome(overrides) {
  return {
    weekStartDate: '2027-01-11',
    weekEndDate: '2027-01-17',
    income: {
      netMinor: 428_600,
      previousNetMinor: 363_200,
      changeRatio: 0.18,
      days: [{ date: '2027-01-11', netMinor: 428_600 }],
    },
    newLeadCount: 318,
    awaitingReplyCount: 12,
    followers: { count: 82_415, change: 642, changeDayCount: 7 },
    replySoon: [],
    stages: [
      { id: createId(), name: 'DM sent', systemKey: 'dm_sent', leadCount: 1_158 },
      HOT_STAGE,
    ],
    connections: buildConnections(),
    ...overrides,
  };
}

async function renderHome(overrides) {
  mockRoute('GET /home', buildHome(overrides));
  const rendered = await renderScreen(HomeScreen);
  await screen.findByText('Mon 11 – Sun 17 Jan');
  return rendered;
}

test('shows a skeleton while loading', async () => {
  mockRoute('GET /home', createPendingResponse);

  await renderScreen(HomeScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading your week' })).toBeOnTheScreen();
});

test('offers Retry and Settings after an error', async () => {
  mockRoute('GET /home', createErrorResponse(500, 'server_error'));

  await renderScreen(HomeScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('keeps its figures offline', async () => {
  await renderHome();

  await setIsOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('$4,286')).toBeOnTheScreen();
});

test.each([
  [
    'Net income, $4,286, Up 18% vs this time last week',
    TABS.INSIGHTS,
    { section: 'income', period: 'week' },
  ],
  ['New leads: 318', TABS.LEADS, undefined],
  ['Awaiting reply: 12', TABS.INBOX, { filter: 'awaitingReply' }],
  ['Followers, 7d: +642', TABS.INSIGHTS, { section: 'audience' }],
  ['Hot, 96 leads', TABS.LEADS, { stageId: HOT_STAGE.id }],
])('"%s" opens %s', async (name, tabName, params) => {
  const { getCurrentRoute } = await renderHome();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute().params).toEqual(expect.objectContaining({ screen: tabName, params }));
});

test('opens a conversation whose window closes soon', async () => {
  const conversation = {
    id: createId(),
    contact: buildContactSummary(),
    lastInboundAt: subMinutes(new Date(), 20.5 * 60).toISOString(),
    lastMessage: { direction: 'in', text: 'Does it cover rye?', status: 'sent' },
  };
  const { getCurrentRoute } = await renderHome({ replySoon: [conversation] });
  expect(screen.getByText('3h left')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Does it cover rye?'));

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.CONVERSATION,
    params: { conversationId: conversation.id },
  });
});

test.each([
  ['Not sent: It does', { status: 'failed' }],
  ['Auto: It does', { automated: true }],
])('previews an outbound last message as "%s"', async (expectedText, overrides) => {
  const lastMessage = buildLastMessage({ direction: 'out', text: 'It does', ...overrides });

  await renderHome({ replySoon: [buildConversation({ lastMessage })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows a new workspace what is still missing', async () => {
  await renderHome({
    followers: { count: null, change: null, changeDayCount: null },
    stages: [{ ...HOT_STAGE, leadCount: 0 }],
    connections: buildConnections({
      social: { status: 'not_connected' },
      shop: { status: 'not_connected' },
    }),
  });

  expect(screen.getByText('Connect Instagram')).toBeOnTheScreen();
  expect(screen.getByText('Connect your shop to see it')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Followers, 7d: —' })).toBeOnTheScreen();
  expect(screen.getByText('No leads yet')).toBeOnTheScreen();
});

test('links an expired connection to the web console', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderHome({ connections: buildConnections({ social: { status: 'token_expired' } }) });

  fireEvent.press(screen.getByRole('button', { name: 'Fix' }));

  expect(openUrl).toHaveBeenCalledWith(CONSOLE_URL);
});

test('reports a refused shop event', async () => {
  const shop = { lastError: 'currency must be USD', lastErrorAt: new Date().toISOString() };

  await renderHome({ connections: buildConnections({ shop }) });

  expect(screen.getByText('Your shop needs attention')).toBeOnTheScreen();
});

test('updates when a lead arrives', async () => {
  await renderHome();
  mockRoute('GET /home', buildHome({ newLeadCount: 319 }));

  await emitEvent('lead.moved');

  expect(await screen.findByRole('button', { name: 'New leads: 319' })).toBeOnTheScreen();
});
