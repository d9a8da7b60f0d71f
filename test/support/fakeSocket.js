import { EventEmitter } from 'node:events';

class FakeSocket extends EventEmitter {
  active = true;
  connected = true;

  constructor(url, options) {
    super();
    this.url = url;
    this.options = options;
  }

  onAny(listener) {
    this.receiveFromServer = listener;
  }

  connect() {
    this.active = this.connected = true;
    return this;
  }

  disconnect() {
    this.active = this.connected = false;
    return this;
  }
}

let latestSocket = null;

/** Replaces `io` of socket.io-client. */
export function io(url, options) {
  latestSocket = new FakeSocket(url, options);
  return latestSocket;
}

export function getSocket() {
  return latestSocket;
}
