import {
  getCountdown,
  isAwaitingReply,
  isReplyWindowOpen,
} from '../../../src/features/inbox/replyWindow';

const NOW = new Date('2027-01-11T12:00:00Z');

test.each([
  ['2027-01-10T12:00:00.001Z', true],
  ['2027-01-10T12:00:00.000Z', false],
  [null, false],
])('a last inbound message at %s gives an open window: %s', (lastInboundAt, expected) => {
  expect(isReplyWindowOpen(lastInboundAt, NOW)).toBe(expected);
});

test.each([
  ['2027-01-11T12:00:40Z', '23h', 'neutral'],
  ['2027-01-10T18:00:00Z', '6h', 'neutral'],
  ['2027-01-10T17:59:00Z', '5h', 'warning'],
  ['2027-01-10T13:00:00Z', '1h', 'warning'],
  ['2027-01-10T12:59:30Z', '59m', 'danger'],
  ['2027-01-10T12:00:30Z', '<1m', 'danger'],
])('a last inbound message at %s counts down from %s', (lastInboundAt, label, tone) => {
  expect(getCountdown(lastInboundAt, NOW)).toEqual({ label, tone });
});

test.each([
  [{}, true],
  [{ awaitingReply: false }, false],
  [{ archived: true }, false],
  [{ lastInboundAt: '2027-01-10T11:00:00Z' }, false],
])('a waiting conversation with %j awaits a reply: %s', (overrides, expected) => {
  const conversation = { awaitingReply: true, lastInboundAt: '2027-01-11T11:00:00Z', ...overrides };

  expect(isAwaitingReply(conversation, NOW)).toBe(expected);
});
