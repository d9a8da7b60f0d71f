import { buildTranscriptRows } from '../../../src/features/inbox/transcript';
import { createId } from '../../support';
import { buildMessage } from './builders';

const getLocalTime = (day, minute) => new Date(2027, 0, day, 12, minute).toJSON();

function buildRows({ messages, events = [], loadedSince = null }) {
  return buildTranscriptRows({ messages, events, loadedSince });
}

test('orders events between the messages, oldest first', () => {
  const first = buildMessage({ sentAt: getLocalTime(5, 0) });
  const event = { id: createId(), at: getLocalTime(5, 1) };
  const last = buildMessage({ sentAt: getLocalTime(5, 2) });

  const rows = buildRows({ messages: [last, first], events: [event] });

  expect(rows.map(({ id }) => id)).toEqual([first.id, event.id, last.id]);
});

test('marks the first row of each day', () => {
  const times = [getLocalTime(5, 0), getLocalTime(5, 1), getLocalTime(6, 0)];

  const rows = buildRows({ messages: times.map((sentAt) => buildMessage({ sentAt })) });

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('omits events from before the loaded messages', () => {
  const message = buildMessage({ sentAt: getLocalTime(5, 0) });
  const events = [{ id: createId(), at: getLocalTime(4, 0) }];

  const rows = buildRows({ messages: [message], events, loadedSince: message.sentAt });

  expect(rows).toMatchObject([{ id: message.id, isFirstOfDay: false }]);
});

test.each([
  [{}, false],
  [{ direction: 'in' }, true],
  [{ automated: true }, true],
  [{ authorId: createId() }, true],
  [{ sentAt: getLocalTime(5, 10) }, true],
])('a following message with %j starts a group: %s', (overrides, expected) => {
  const messages = [
    buildMessage({ direction: 'out', sentAt: getLocalTime(5, 0) }),
    buildMessage({ direction: 'out', sentAt: getLocalTime(5, 9), ...overrides }),
  ];

  expect(buildRows({ messages })).toMatchObject([
    { isLastOfGroup: expected },
    { isFirstOfGroup: expected },
  ]);
});
