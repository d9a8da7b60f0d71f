import { formatTimeAgo } from '../../utils/dates';

const CONNECTED = { label: 'Connected', tone: 'success' };
const NOT_CONNECTED = { label: 'Not connected', tone: 'neutral' };
const NEEDS_ATTENTION = { label: 'Needs attention', tone: 'warning' };

const SOCIAL_PROBLEMS = {
  token_expired: 'The connection has expired. Reconnect on the web to send replies.',
  access_denied: 'Instagram denied access. Reconnect on the web to send replies.',
};

function describeActivity(lastEventAt, now) {
  return lastEventAt ? `Last activity ${formatTimeAgo(lastEventAt, now)}` : 'No activity yet';
}

/** @returns {{status: {label: string, tone: string}, details: string[], problem?: string}} */
export function summarizeSocialConnection({ status, username, lastEventAt }, now) {
  if (status === 'not_connected') {
    return { status: NOT_CONNECTED, details: ['Connect it on the web to get leads and DMs'] };
  }
  const problem = SOCIAL_PROBLEMS[status];
  return {
    status: problem ? NEEDS_ATTENTION : CONNECTED,
    details: [username && `@${username}`, describeActivity(lastEventAt, now)].filter(Boolean),
    problem,
  };
}

/** A refused event stays visible, since later accepted events do not make up for it. */
export function summarizeShopConnection({ status, lastEventAt, lastError, lastErrorAt }, now) {
  const problem =
    lastError && `An event was refused ${formatTimeAgo(lastErrorAt, now)}: ${lastError}`;
  if (status === 'not_connected') {
    return { status: NOT_CONNECTED, details: ['Connect it on the web to see income'], problem };
  }
  const isFailing = problem && (!lastEventAt || Date.parse(lastErrorAt) >= Date.parse(lastEventAt));
  return {
    status: isFailing ? NEEDS_ATTENTION : CONNECTED,
    details: [describeActivity(lastEventAt, now)],
    problem,
  };
}
