import { createHmac, randomInt, randomUUID } from 'node:crypto';

function createNumericId() {
  return `178${randomInt(1e13, 1e14)}`;
}

/** Simulates Instagram for one workspace: posts signed webhooks and reads the sent DMs. */
export function createInstagram(publicApi, standInApi, workspace) {
  const account = { id: workspace.socialAccountId };

  async function sendEntry(entry) {
    const body = JSON.stringify({ object: 'instagram', entry: [{ ...account, ...entry }] });
    const signature = createHmac('sha256', workspace.instagramAppSecret).update(body).digest('hex');
    await publicApi.post('/webhooks/instagram', body, {
      'Content-Type': 'application/json',
      'X-Hub-Signature-256': `sha256=${signature}`,
    });
  }

  /** `fields` extend the webhook's `message` object. Resolves to the message ID. */
  async function sendMessage(sender, recipient, { sentAt = new Date(), ...fields }) {
    const message = { mid: randomUUID(), ...fields };
    const event = {
      sender: { id: sender.id },
      recipient: { id: recipient.id },
      timestamp: sentAt.getTime(),
      message,
    };
    await sendEntry({ time: Date.now(), messaging: [event] });
    return message.mid;
  }

  /** Registers the profile that the server fetches after this user's first message. */
  async function createUser(username, profile) {
    const user = { id: createNumericId(), username, ...profile };
    await standInApi.post('/instagram/control/profiles', user);
    return user;
  }

  function sendDirectMessage(user, text, options) {
    return sendMessage(user, account, { text, ...options });
  }

  function sendStoryReply(user, text, options) {
    const story = { id: createNumericId(), url: `${workspace.apiUrl}/expired-story.jpg` };
    return sendDirectMessage(user, text, { reply_to: { story }, ...options });
  }

  /** Reports a message that the account sent to `user`, as from Instagram's own app. */
  function sendEcho(user, text, options) {
    return sendMessage(account, user, { text, is_echo: true, ...options });
  }

  /** Resolves to the comment ID. */
  async function sendComment(user, text, { sentAt = new Date() } = {}) {
    const comment = {
      // The stand-in reads the recipient of a private reply from the comment ID.
      id: `${createNumericId()}-${user.id}`,
      from: { id: user.id, username: user.username },
      media: { id: createNumericId(), media_product_type: 'REELS' },
      text,
    };
    // Unlike a message's, a comment's time is in seconds.
    const time = Math.floor(sentAt.getTime() / 1000);
    await sendEntry({ time, changes: [{ field: 'comments', value: comment }] });
    return comment.id;
  }

  /** Resolves to `{ messageId, recipientId, commentId, text }` for each DM, oldest first. */
  async function listSentMessages() {
    const { items } = await standInApi.get('/instagram/control/sent', { accountId: account.id });
    return items;
  }

  /** Makes the stand-in fail or delay this account's calls, as with `{ error: 'window_closed' }`. */
  async function setBehavior(behavior) {
    await standInApi.post('/instagram/control/behavior', { accountId: account.id, ...behavior });
  }

  return {
    createUser,
    listSentMessages,
    sendComment,
    sendDirectMessage,
    sendEcho,
    sendEntry,
    sendStoryReply,
    setBehavior,
  };
}
