import { apiClient } from '../../src/api/client';

const CANNED_TEXTS = [
  'Does the course cover rye starters?',
  'Just baked my first loaf from your guide!',
  "I paid but can't find my download",
];

/** A `PushService` that emits messages on demand. */
export class FakePushService {
  listeners = new Set();
  emittedCount = 0;

  async register() {
    return true;
  }

  onMessage(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitMessage(message) {
    this.listeners.forEach((listener) => listener(message));
  }

  /** Emits the next canned text as a message in the newest conversation. */
  async emitCannedMessage() {
    const { items } = await apiClient.get('/conversations', {
      params: { limit: 1 },
    });
    this.emitMessage({
      title: items[0]?.contact.handle ?? 'New message',
      body: CANNED_TEXTS[this.emittedCount % CANNED_TEXTS.length],
      conversationId: items[0]?.id,
    });
    this.emittedCount += 1;
  }
}
