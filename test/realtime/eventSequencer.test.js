import {
  BATCH_INTERVAL_MS,
  createEventSequencer,
  GAP_TIMEOUT_MS,
} from '../../src/realtime/eventSequencer';

const buildEvent = (revision, eventCount = 1) => ({ name: 'lead.moved', revision, eventCount });

let onBatch;
let onGap;
let sequencer;

beforeEach(() => {
  jest.useFakeTimers();
  onBatch = jest.fn();
  onGap = jest.fn();
  sequencer = createEventSequencer({ onBatch, onGap });
  sequencer.receiveRevision(10);
  onGap.mockClear();
});

afterEach(() => jest.useRealTimers());

test('reports the first heartbeat as a gap', () => {
  createEventSequencer({ onBatch, onGap }).receiveRevision(7);

  expect(onGap).toHaveBeenCalledWith(7);
});

test('delivers a burst of 200 events as one batch', () => {
  const events = Array.from({ length: 200 }, (_, index) => buildEvent(11 + index));

  events.forEach(sequencer.receiveEvent);
  jest.runAllTimers();

  expect(onBatch.mock.calls).toEqual([[{ baseRevision: 10, revision: 210, events }]]);
});

test('delivers a single revision without delay', () => {
  sequencer.receiveEvent(buildEvent(11));
  jest.advanceTimersByTime(0);

  expect(onBatch).toHaveBeenCalledTimes(1);
});

test('delivers 200 events per second in one batch per interval', () => {
  for (let index = 0; index < 200; index += 1) {
    sequencer.receiveEvent(buildEvent(11 + index));
    jest.advanceTimersByTime(5);
  }

  expect(onBatch).toHaveBeenCalledTimes(1 + 1_000 / BATCH_INTERVAL_MS);
});

test('reorders a revision that arrives before its predecessor', () => {
  sequencer.receiveEvent(buildEvent(12));
  jest.advanceTimersByTime(BATCH_INTERVAL_MS);
  sequencer.receiveEvent(buildEvent(11));
  jest.runAllTimers();

  expect(onBatch.mock.calls[0][0].events).toEqual([buildEvent(11), buildEvent(12)]);
  expect(onGap).not.toHaveBeenCalled();
});

test('holds a revision until all of its events have arrived', () => {
  sequencer.receiveEvent(buildEvent(11, 2));
  jest.advanceTimersByTime(BATCH_INTERVAL_MS);

  expect(onBatch).not.toHaveBeenCalled();
});

test('reports a gap when a revision never arrives', () => {
  sequencer.receiveEvent(buildEvent(12));
  jest.advanceTimersByTime(BATCH_INTERVAL_MS + GAP_TIMEOUT_MS);

  expect(onGap).toHaveBeenCalledWith(12);
});

test('resumes delivery after a gap', () => {
  sequencer.receiveRevision(15);
  jest.runAllTimers();

  sequencer.receiveEvent(buildEvent(16));
  jest.runAllTimers();

  expect(onBatch).toHaveBeenCalledWith(expect.objectContaining({ baseRevision: 15, revision: 16 }));
});

test('ignores an event and a heartbeat that are not newer', () => {
  sequencer.receiveEvent(buildEvent(10));
  sequencer.receiveRevision(10);
  jest.runAllTimers();

  expect(onBatch).not.toHaveBeenCalled();
  expect(onGap).not.toHaveBeenCalled();
});
