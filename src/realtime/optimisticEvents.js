import { createStore } from 'zustand';

const MAX_CONFIRMED_WRITE_COUNT = 100;

/**
 * Holds the events that local writes are expected to cause. They are layered
 * over cached data at render time and never written to the cache, so a server
 * event or response cannot overwrite them and a rollback cannot undo one.
 *
 * A write applies to a query until that query completes a fetch that started
 * after the server confirmed the write.
 */
export function createOptimisticEvents() {
  const store = createStore(() => ({ writes: [], confirmedCount: 0 }));

  function addWrite(events) {
    const write = { events, confirmationIndex: Infinity };
    store.setState(({ writes }) => ({ writes: [...writes, write] }));
    return write;
  }

  function discardWrite(write) {
    store.setState(({ writes }) => ({
      writes: writes.filter((other) => other !== write),
    }));
  }

  function confirmWrite(write) {
    store.setState(({ writes, confirmedCount }) => ({
      confirmedCount: confirmedCount + 1,
      writes: writes
        .map((other) => (other === write ? { ...write, confirmationIndex: confirmedCount } : other))
        .filter(
          ({ confirmationIndex }) => confirmationIndex > confirmedCount - MAX_CONFIRMED_WRITE_COUNT,
        ),
    }));
  }

  return { store, addWrite, discardWrite, confirmWrite };
}

/** Returns the events of the writes that fetched data does not include yet. */
export function selectOptimisticEvents(writes, includedWriteCount) {
  return writes
    .filter((write) => write.confirmationIndex >= includedWriteCount)
    .flatMap((write) => write.events);
}
