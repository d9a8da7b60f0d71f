export const BATCH_INTERVAL_MS = 50;
export const GAP_TIMEOUT_MS = 1_000;

/**
 * Turns socket events into ordered batches of whole revisions. Server processes
 * emit independently, so a revision can arrive before its predecessor. A single
 * revision is delivered at once, and a stream once per `BATCH_INTERVAL_MS`.
 *
 * `onBatch({baseRevision, revision, events})` receives every event after
 * `baseRevision` up to `revision`. `onGap(revision)` reports that events
 * up to `revision` were missed.
 */
export function createEventSequencer({ onBatch, onGap }) {
  const pendingRevisions = new Map();
  let deliveredRevision = null;
  let latestRevision = 0;
  let batchTimer = null;
  let gapTimer = null;

  function cancelGapTimer() {
    clearTimeout(gapTimer);
    gapTimer = null;
  }

  function skipToLatestRevision() {
    cancelGapTimer();
    pendingRevisions.clear();
    deliveredRevision = latestRevision;
    onGap(latestRevision);
  }

  function deliverBatch() {
    batchTimer = null;
    const baseRevision = deliveredRevision;
    const events = [];
    while (pendingRevisions.get(deliveredRevision + 1)?.isComplete) {
      deliveredRevision += 1;
      events.push(...pendingRevisions.get(deliveredRevision).events);
      pendingRevisions.delete(deliveredRevision);
    }
    if (events.length > 0) {
      cancelGapTimer();
      batchTimer = setTimeout(deliverBatch, BATCH_INTERVAL_MS);
      onBatch({ baseRevision, revision: deliveredRevision, events });
    }
    if (deliveredRevision < latestRevision) {
      gapTimer ??= setTimeout(skipToLatestRevision, GAP_TIMEOUT_MS);
    }
  }

  function receiveRevision(revision) {
    latestRevision = Math.max(latestRevision, revision);
    if (deliveredRevision === null) {
      // Anything may have changed between the first requests and the handshake.
      skipToLatestRevision();
    } else {
      batchTimer ??= setTimeout(deliverBatch, 0);
    }
  }

  function receiveEvent(event) {
    receiveRevision(event.revision);
    if (event.revision > deliveredRevision) {
      const { events = [] } = pendingRevisions.get(event.revision) ?? {};
      pendingRevisions.set(event.revision, {
        events: [...events, event],
        isComplete: events.length + 1 === event.eventCount,
      });
    }
  }

  function dispose() {
    clearTimeout(batchTimer);
    cancelGapTimer();
  }

  return { receiveEvent, receiveRevision, dispose };
}
