import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Opens the workspace's socket and returns a function that closes it. */
export function connectSocket({ apiUrl, token, sequencer, onSessionExpired }) {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryTimer = null;

  // Socket.IO retries transport failures itself, but not a server's refusal.
  function retryAfterRefusal() {
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
    }
  }

  function skipBackoff(isAvailable) {
    if (isAvailable && !socket.connected) {
      socket.disconnect().connect();
    }
  }

  socket.onAny((name, payload) => {
    if (name === 'session.revoked') {
      onSessionExpired();
    } else if (name === 'sync.heartbeat') {
      sequencer.receiveRevision(payload.revision);
    } else {
      sequencer.receiveEvent({ ...payload, name });
    }
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'session_expired') {
      onSessionExpired();
    } else {
      retryAfterRefusal();
    }
  });
  socket.on('disconnect', retryAfterRefusal);
  const unsubscribeFromFocus = focusManager.subscribe(skipBackoff);
  const unsubscribeFromOnline = onlineManager.subscribe(skipBackoff);

  return () => {
    unsubscribeFromFocus();
    unsubscribeFromOnline();
    socket.disconnect();
    clearTimeout(retryTimer);
  };
}
