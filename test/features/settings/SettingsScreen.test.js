import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { Linking } from 'react-native';

import { SettingsScreen } from '../../../src/features/settings/screens/SettingsScreen';
import { usePreferencesStore } from '../../../src/stores/preferences';
import { useSessionStore } from '../../../src/stores/session';
import { getUserStorageKey } from '../../../src/stores/userStorage';
import {
  buildConnections,
  buildWorkspace,
  CONSOLE_URL,
  createErrorResponse,
  createNetworkError,
  createPendingResponse,
  emitEvent,
  mockRoute,
  renderScreen,
  SESSION_TOKEN,
  USER_ID,
} from '../../support';

const getTimeHoursAgo = (hours) => subHours(Date.now(), hours + 0.5).toISOString();

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('connections', () => {
  async function renderConnections(connections) {
    mockRoute('GET /connections', buildConnections(connections));
    await renderScreen(SettingsScreen);
    await screen.findByText('Instagram');
  }

  test('show the account and its last activity', async () => {
    await renderConnections({ social: { lastEventAt: getTimeHoursAgo(2) } });

    expect(screen.getByText('@maya.bakes')).toBeOnTheScreen();
    expect(screen.getByText('Last activity 2h ago')).toBeOnTheScreen();
  });

  test.each([
    ['not_connected', 'Not connected'],
    ['token_expired', /The connection has expired/],
    ['access_denied', /Instagram denied access/],
  ])('explain the social status %s', async (status, text) => {
    await renderConnections({ social: { status } });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("report the shop's refused event", async () => {
    await renderConnections({
      shop: { lastError: 'Currency EUR is not USD.', lastErrorAt: getTimeHoursAgo(1) },
    });

    expect(screen.getByText(/refused 1h ago: Currency EUR is not USD/)).toBeOnTheScreen();
    expect(screen.getByText('Needs attention')).toBeOnTheScreen();
  });

  test('update live', async () => {
    await renderConnections();
    mockRoute('GET /connections', buildConnections({ shop: { status: 'not_connected' } }));

    await emitEvent('connection.updated');

    expect(await screen.findByText('Not connected')).toBeOnTheScreen();
  });

  test('link to the console', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderConnections();

    fireEvent.press(screen.getByRole('link', { name: /Open the web version/ }));

    expect(Linking.openURL).toHaveBeenCalledWith(CONSOLE_URL);
  });

  test.each([
    ['Loading connections', createPendingResponse, 'findByLabelText'],
    ["Couldn't load your connections", createErrorResponse(500, 'internal_error'), 'findByText'],
  ])('show %p without blocking sign-out', async (text, response, queryName) => {
    mockRoute('GET /connections', response);

    await renderScreen(SettingsScreen);

    expect(await screen[queryName](text)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
  });
});

describe('workspace name', () => {
  async function submitName(name, response) {
    const requests = mockRoute('PATCH /workspace', response);
    await renderScreen(SettingsScreen);
    pressButton('Rename workspace, Maya Bakes');
    fireEvent.changeText(screen.getByLabelText('Workspace name'), name);
    pressButton('Save');
    return requests;
  }

  test('is saved trimmed by the owner', async () => {
    const requests = await submitName('  Crumb Club ', ({ body }) => buildWorkspace(body));

    expect(await screen.findByText('Crumb Club')).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ name: 'Crumb Club' });
  });

  test.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(61), 'Use at most 60 characters'],
  ])('rejects %p without a request', async (name, message) => {
    const requests = await submitName(name);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('keeps the typed text when saving fails', async () => {
    await submitName('Crumb Club', createNetworkError);

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Workspace name')).toHaveDisplayValue('Crumb Club');
  });

  test('asks before discarding the typed text', async () => {
    await renderScreen(SettingsScreen);
    pressButton('Rename workspace, Maya Bakes');
    fireEvent.changeText(screen.getByLabelText('Workspace name'), 'Crumb Club');

    pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('is read-only for a member', async () => {
    await renderScreen(SettingsScreen, { user: { role: 'member' } });

    expect(screen.getByText('Only the owner can change this')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Rename workspace/ })).toBeNull();
  });
});

test('changes the appearance', async () => {
  await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByRole('tab', { name: 'Dark' }));

  expect(usePreferencesStore.getState().appearance).toBe('dark');
});

test('passes the appearance to the platform', async () => {
  const { services } = await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByRole('tab', { name: 'Light' }));

  expect(services.systemAppearance.setScheme).toHaveBeenLastCalledWith('light');
});

describe('sign-out', () => {
  async function signOut(response) {
    const requests = mockRoute('POST /auth/sign-out', response);
    await renderScreen(SettingsScreen);
    pressButton('Sign out');
    pressButton('Yes, sign out');
    await waitFor(() => expect(requests).toHaveLength(1));
    return requests;
  }

  test('revokes the token on the server', async () => {
    const requests = await signOut();

    expect(requests[0].headers.authorization).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  test("removes this user's stored data and no one else's", async () => {
    const otherUserKey = getUserStorageKey('other-user', 'drafts');
    await AsyncStorage.setItem(getUserStorageKey(USER_ID, 'drafts'), 'Hi Nora');
    await AsyncStorage.setItem(otherUserKey, 'Hi Theo');

    await signOut();

    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.includes(USER_ID))).toEqual([]);
    expect(keys).toContain(otherUserKey);
  });

  test('ends the session when the server is unreachable', async () => {
    await signOut(createNetworkError);

    expect(useSessionStore.getState().status).toBe('signedOut');
  });
});
