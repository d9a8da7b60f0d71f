import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PasskeyError } from '../../../src/native/PasskeyError';
import {
  buildUser,
  buildWorkspace,
  createDeferred,
  createErrorResponse,
  createNetworkError,
  mockRoute,
  setIsOnline,
} from '../../support';
import { PASSKEY_CREDENTIAL } from '../../support/fakeServices';
import { renderApp } from '../../support/renderApp';

const PASSKEY_OPTIONS = { challenge: 'challenge', rpId: 'leadlight.test' };
const SESSION = { token: 'new-token', user: buildUser(), workspace: buildWorkspace() };

async function renderSignIn({ password = { challengeToken: 'challenge-token' }, verify } = {}) {
  const passwordRequests = mockRoute('POST /auth/password', password);
  mockRoute('POST /auth/passkey/options', PASSKEY_OPTIONS);
  const verifyRequests = mockRoute('POST /auth/passkey/verify', verify ?? SESSION);
  const { services } = await renderApp({ isSignedIn: false });
  return { services, passwordRequests, verifyRequests };
}

function submitCredentials(email = 'maya@example.com', password = 'secret') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

const findStoriesTab = () => screen.findByRole('tab', { name: 'Stories' });

test('opens the app and stores the token after the password and the passkey', async () => {
  const { services } = await renderSignIn();

  submitCredentials();

  expect(await findStoriesTab()).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toBe('new-token');
});

test("verifies the passkey's credential under the challenge token", async () => {
  const { services, verifyRequests } = await renderSignIn();

  submitCredentials();
  await findStoriesTab();

  expect(services.passkeys.getAssertion).toHaveBeenCalledWith(PASSKEY_OPTIONS);
  expect(verifyRequests).toMatchObject([
    {
      body: { credential: PASSKEY_CREDENTIAL },
      headers: { authorization: 'Bearer challenge-token' },
    },
  ]);
});

test('trims the email but not the password', async () => {
  const { passwordRequests } = await renderSignIn();

  submitCredentials(' maya@example.com ', ' secret ');
  await findStoriesTab();

  expect(passwordRequests[0].body).toEqual({ email: 'maya@example.com', password: ' secret ' });
});

test.each([
  ['', 'secret', 'Enter your email'],
  ['maya', 'secret', 'Enter an email like name@example.com'],
  ['maya@example.com', '', 'Enter your password'],
])('rejects email %p and password %p without a request', async (email, password, message) => {
  const { passwordRequests } = await renderSignIn();

  submitCredentials(email, password);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(passwordRequests).toEqual([]);
});

test.each([
  ['Wrong email or password', { password: createErrorResponse(401, 'invalid_credentials') }],
  [
    'Too many attempts. Wait a few minutes and try again.',
    { password: createErrorResponse(429, 'rate_limited') },
  ],
  ["Couldn't reach Leadlight. Check your connection.", { password: createNetworkError }],
  ['Create your workspace on the web first.', { verify: createErrorResponse(404, 'no_workspace') }],
  ['That took too long. Sign in again.', { verify: createErrorResponse(401, 'challenge_expired') }],
])('shows %p and keeps the typed email', async (message, responses) => {
  await renderSignIn(responses);

  submitCredentials();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

test('shows "Passkey not accepted" and stores no token', async () => {
  const { services } = await renderSignIn({ verify: createErrorResponse(403, 'passkey_rejected') });

  submitCredentials();

  expect(await screen.findByText('Passkey not accepted')).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('shows the passkey step while the prompt is open', async () => {
  const { services } = await renderSignIn();
  services.passkeys.getAssertion.mockReturnValue(createDeferred().promise);

  submitCredentials();

  await waitFor(() => expect(services.passkeys.getAssertion).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: 'Waiting for your passkey' })).toBeDisabled();
});

test('retries a cancelled prompt without sending the password again', async () => {
  const { services, passwordRequests } = await renderSignIn();
  services.passkeys.getAssertion.mockRejectedValueOnce(new PasskeyError('passkey_cancelled'));
  submitCredentials();

  fireEvent.press(await screen.findByRole('button', { name: 'Try passkey again' }));

  expect(await findStoriesTab()).toBeOnTheScreen();
  expect(passwordRequests).toHaveLength(1);
});

test('disables Continue while offline', async () => {
  await renderSignIn();

  await setIsOnline(false);

  expect(screen.getByText('Connect to the internet to sign in.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
