/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {string} [conversationId] The conversation that the message opens.
 *
 * @typedef {object} PushService
 * @property {() => Promise<boolean>} register Resolves to false, and never
 *   rejects, if the user denies permission or push is unavailable.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage
 *   Adds a listener and returns a function that removes it.
 */

/**
 * Leadlight has no push vendor, so a release build asks for no permission and
 * receives no push message. An open app is updated through its socket.
 *
 * @type {PushService}
 */
export const push = {
  register: async () => false,
  onMessage: () => () => {},
};
