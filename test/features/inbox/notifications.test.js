import { act, fireEvent, screen } from '@testing-library/react-native';

import { createId, mockRoute } from '../../support';
import { createFakeServices } from '../../support/fakeServices';
import { renderApp } from '../../support/renderApp';

const PUSH_MESSAGE = { title: 'nora.bakes', body: 'Is rye covered?', conversationId: createId() };

async function emitPushMessage(services) {
  await screen.findByRole('tab', { name: /^Inbox/ });
  await act(async () => services.push.emitMessage(PUSH_MESSAGE));
}

test('registers once after sign-in and ignores a denial', async () => {
  const services = createFakeServices();
  services.push.register.mockResolvedValue(false);

  await renderApp({ services });

  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
  expect(services.push.register).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('does not register while signed out', async () => {
  const { services } = await renderApp({ isSignedIn: false });

  expect(services.push.register).not.toHaveBeenCalled();
});

test("opens the message's conversation", async () => {
  const { services } = await renderApp();
  await emitPushMessage(services);

  fireEvent.press(screen.getByText(PUSH_MESSAGE.body));

  expect(await screen.findByRole('heading', { name: 'Conversation' })).toBeOnTheScreen();
});

test('shows no banner for the conversation on screen', async () => {
  const { services } = await renderApp();
  await emitPushMessage(services);
  fireEvent.press(screen.getByText(PUSH_MESSAGE.body));
  await screen.findByRole('heading', { name: 'Conversation' });

  await act(async () => services.push.emitMessage(PUSH_MESSAGE));

  expect(screen.queryByText(PUSH_MESSAGE.body)).not.toBeOnTheScreen();
});

test('can be dismissed', async () => {
  const { services } = await renderApp();
  await emitPushMessage(services);

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByText(PUSH_MESSAGE.body)).not.toBeOnTheScreen();
});

test('the Inbox tab shows the number of conversations awaiting a reply', async () => {
  mockRoute('GET /conversations/awaiting-reply', { count: 12, nextWindowClosesAt: null });

  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Inbox, 12 awaiting reply' })).toBeOnTheScreen();
});
