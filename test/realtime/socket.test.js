import { onlineManager } from '@tanstack/react-query';

import { connectSocket } from '../../src/realtime/socket';
import { getSocket } from '../support/fakeSocket';

jest.mock('socket.io-client', () => require('../support/fakeSocket'));

let onSessionExpired;
let closeSocket;

beforeEach(() => {
  jest.useFakeTimers();
  onSessionExpired = jest.fn();
  closeSocket = connectSocket({ apiUrl: 'https://api.test', token: 'token', onSessionExpired });
});

afterEach(() => {
  closeSocket();
  jest.useRealTimers();
});

function refuseHandshake(message) {
  getSocket().disconnect().emit('connect_error', new Error(message));
}

test('sends the token in the handshake', () => {
  expect(getSocket().options.auth).toEqual({ token: 'token' });
});

test('expires the session when the handshake is refused as session_expired', () => {
  refuseHandshake('session_expired');

  expect(onSessionExpired).toHaveBeenCalled();
});

test('reconnects after any other refusal', () => {
  refuseHandshake('Connection rejected by server');
  jest.runAllTimers();

  expect(getSocket().connected).toBe(true);
});

test('reconnects at once when the network returns', () => {
  onlineManager.setOnline(false);
  getSocket().disconnect();

  onlineManager.setOnline(true);

  expect(getSocket().connected).toBe(true);
});

test('does not reconnect after it is closed', () => {
  refuseHandshake('Connection rejected by server');

  closeSocket();
  jest.runAllTimers();

  expect(getSocket().connected).toBe(false);
});
