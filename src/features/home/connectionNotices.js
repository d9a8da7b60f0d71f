import { summarizeShopConnection, summarizeSocialConnection } from '../settings/connectionSummary';

const SOCIAL_NOT_CONNECTED = {
  tone: 'accent',
  icon: 'instagram',
  title: 'Connect Instagram',
  message: 'Comments and DMs become leads once you connect it on the web.',
  actionLabel: 'Connect',
};

function createProblemNotice(title, { status, problem }) {
  return (
    status.tone === 'warning' && { tone: 'warning', title, message: problem, actionLabel: 'Fix' }
  );
}

/** Returns the props of a `Notice` per connection that needs attention. */
export function listConnectionNotices({ social, shop }, now) {
  return [
    social.status === 'not_connected' && SOCIAL_NOT_CONNECTED,
    createProblemNotice('Instagram needs attention', summarizeSocialConnection(social, now)),
    createProblemNotice('Your shop needs attention', summarizeShopConnection(shop, now)),
  ].filter(Boolean);
}
