import { differenceInMinutes, isSameDay } from 'date-fns';

import { compareOldestFirst } from '../../realtime/listRows';

const MAX_GROUP_GAP_MINUTES = 10;

const compareRows = compareOldestFirst('at');

function isSameGroup(previousRow, row) {
  const [first, second] = [previousRow?.message, row?.message];
  return Boolean(
    first &&
    second &&
    first.status !== 'failed' &&
    first.direction === second.direction &&
    first.automated === second.automated &&
    first.authorId === second.authorId &&
    isSameDay(first.sentAt, second.sentAt) &&
    differenceInMinutes(second.sentAt, first.sentAt) < MAX_GROUP_GAP_MINUTES,
  );
}

/**
 * Merges messages and timeline events into rows, oldest first. Each row has a `message` or an
 * `event`. `loadedSince` is the time of the oldest loaded message while older pages exist, and
 * otherwise null: earlier rows are omitted, so that a later page only ever prepends.
 */
export function buildTranscriptRows({ messages, events, loadedSince }) {
  const rows = [
    ...messages.map((message) => ({ id: message.id, at: message.sentAt, message })),
    ...events.map((event) => ({ id: event.id, at: event.at, event })),
  ]
    .filter(({ at }) => !loadedSince || Date.parse(at) >= Date.parse(loadedSince))
    .sort(compareRows);

  return rows.map((row, index) => ({
    ...row,
    isFirstOfDay: index === 0 ? !loadedSince : !isSameDay(rows[index - 1].at, row.at),
    isFirstOfGroup: !isSameGroup(rows[index - 1], row),
    isLastOfGroup: !isSameGroup(row, rows[index + 1]),
  }));
}
