import { onlineManager } from '@tanstack/react-query';

import { pullStories } from './pullStories';
import { pushRecord } from './pushRecord';
import { hasPendingChanges } from './records';
import { prefetchPhotos, retryRejectedPhotos } from './transferMedia';

const EDIT_DEBOUNCE_MS = 1000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60000;

/** Exports have no pending write and go after every edit. */
function getQueueTime({ pendingWrite }) {
  return pendingWrite?.queuedAt ?? Number.MAX_SAFE_INTEGER;
}

/**
 * Runs sync passes one at a time. A pass pushes pending changes in the order
 * of their first edit and then pulls, so a pull never races with a push.
 */
export class SyncQueue {
  #context;
  #abortController;
  #lastPass = Promise.resolve();
  #timer;
  #retryDelayMs = MIN_RETRY_DELAY_MS;
  #isPullRequested = false;
  #remoteEvents = [];

  /** @param {Omit<import('./pushRecord').SyncContext, 'signal'>} context */
  constructor(context) {
    this.#context = context;
  }

  start() {
    this.#abortController = new AbortController();
    this.#context = { ...this.#context, signal: this.#abortController.signal };
  }

  /** Pushes and pulls now. Failures go to the store's state; it never rejects. */
  syncNow() {
    this.#isPullRequested = true;
    return this.#enqueuePass();
  }

  schedulePush() {
    this.#schedulePass(EDIT_DEBOUNCE_MS);
  }

  /** Pulls, unless `event` is the echo of this device's own write. */
  handleRemoteEvent(event) {
    this.#remoteEvents.push(event);
    return this.#enqueuePass();
  }

  /** Aborts the running pass and resolves when it has ended. */
  stop() {
    this.#abortController.abort();
    clearTimeout(this.#timer);
    return this.#lastPass;
  }

  #schedulePass(delayMs) {
    clearTimeout(this.#timer);
    if (!this.#context.signal?.aborted) {
      this.#timer = setTimeout(() => this.#enqueuePass(), delayMs);
    }
  }

  #enqueuePass() {
    this.#lastPass = this.#lastPass.then(() => this.#runPass());
    return this.#lastPass;
  }

  async #runPass() {
    const { store, signal } = this.#context;
    const { isLoaded } = store.state.getState();
    if (!isLoaded || signal.aborted || !onlineManager.isOnline()) {
      return;
    }
    if (this.#isPullRequested) {
      await retryRejectedPhotos(this.#context);
    }
    const failedLocalIds = await this.#pushRecords();
    store.state.setState({ failedLocalIds });
    const hasPullFailed = !(await this.#pullIfOutdated());
    store.state.setState({ hasPullFailed });

    if (hasPullFailed || failedLocalIds.length > 0) {
      this.#schedulePass(this.#retryDelayMs);
      this.#retryDelayMs = Math.min(this.#retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      return;
    }
    this.#retryDelayMs = MIN_RETRY_DELAY_MS;
    if (store.listRecords().some(hasPendingChanges)) {
      this.schedulePush();
    }
  }

  /** Resolves with the IDs that failed. One failing story blocks no other. */
  async #pushRecords() {
    const { store } = this.#context;
    const queuedRecords = store
      .listRecords()
      .filter(hasPendingChanges)
      .sort((first, second) => getQueueTime(first) - getQueueTime(second));
    const failedLocalIds = [];
    for (const { localId } of queuedRecords) {
      try {
        await pushRecord(this.#context, store.getRecord(localId));
      } catch {
        failedLocalIds.push(localId);
      }
    }
    return failedLocalIds;
  }

  /** Resolves with false if a pull was needed and failed. */
  async #pullIfOutdated() {
    const events = this.#remoteEvents.splice(0);
    if (!this.#isPullRequested && events.every((event) => this.#isApplied(event))) {
      return true;
    }
    this.#isPullRequested = false;
    try {
      await pullStories(this.#context);
      // Not awaited, so that a slow download delays no later pass.
      prefetchPhotos(this.#context);
      return true;
    } catch {
      this.#isPullRequested = true;
      return false;
    }
  }

  #isApplied({ item }) {
    const record = item && this.#context.store.findRecord(item.id);
    return Boolean(record) && record.story.version >= item.version;
  }
}
