import { createStore } from 'zustand';

import { applyRemoteStory, createSyncedRecord } from './records';

const RECORD_KEY_PREFIX = 'story/';
const REVISION_KEY = 'revision';
const WORKSPACE_KEY = 'workspaceId';

const INITIAL_STATE = {
  /** @type {Record<string, import('./records').StoryRecord>} By `localId`. */
  records: {},
  /** The `since` cursor; null until the first complete pull. */
  revision: null,
  pullCount: 0,
  isLoaded: false,
  hasLoadFailed: false,
  hasSaveFailed: false,
  hasPullFailed: false,
  failedLocalIds: [],
};

function formatRecordKey(localId) {
  return RECORD_KEY_PREFIX + localId;
}

function indexRecords(records) {
  return Object.fromEntries(records.map((record) => [record.localId, record]));
}

/**
 * One user's stories. Changes apply in memory at once and are then written to
 * `storage`, each story under its own key.
 */
export class StoryStore {
  state = createStore(() => INITIAL_STATE);
  #storage;
  #savedState = INITIAL_STATE;
  #lastSave = Promise.resolve();

  constructor(storage) {
    this.#storage = storage;
  }

  /** Erases the stories of a previous workspace, which must not be shown or sent to this one. */
  async assignWorkspace(workspaceId) {
    const storedWorkspaceId = await this.#storage.getItem(WORKSPACE_KEY);
    if (storedWorkspaceId === workspaceId) {
      return;
    }
    if (storedWorkspaceId !== null) {
      await this.#storage.clear();
    }
    await this.#storage.setItem(WORKSPACE_KEY, workspaceId);
  }

  async readRecords() {
    const entries = await this.#storage.getMany(await this.#storage.getAllKeys());
    const records = Object.entries(entries)
      .filter(([key]) => key.startsWith(RECORD_KEY_PREFIX))
      .map(([, json]) => JSON.parse(json));
    this.#savedState = {
      records: indexRecords(records),
      revision: JSON.parse(entries[REVISION_KEY] ?? 'null'),
    };
    this.state.setState(this.#savedState);
  }

  listRecords() {
    return Object.values(this.state.getState().records);
  }

  getRecord(localId) {
    return this.state.getState().records[localId];
  }

  findRecord(storyId) {
    return this.listRecords().find((record) => record.story.id === storyId);
  }

  /** Saves `records` in one storage transaction. */
  putRecords(...records) {
    this.#commit({ records: indexRecords([...this.listRecords(), ...records]) });
  }

  updateRecord(localId, update) {
    const record = this.getRecord(localId);
    if (record) {
      this.putRecords(update(record));
    }
  }

  removeRecord(localId) {
    const records = this.listRecords().filter((record) => record.localId !== localId);
    this.#commit({ records: indexRecords(records) });
  }

  /** A pending edit survives a remote delete, and its PUT restores the story. */
  applyRemoteChanges({ items, removedIds, revision }) {
    const recordsByStoryId = new Map(
      this.listRecords()
        .filter(({ pendingWrite, story }) => pendingWrite || !removedIds.includes(story.id))
        .map((record) => [record.story.id, record]),
    );
    for (const story of items) {
      const record = recordsByStoryId.get(story.id);
      recordsByStoryId.set(
        story.id,
        record ? applyRemoteStory(record, story) : createSyncedRecord(story),
      );
    }
    const records = indexRecords(Array.from(recordsByStoryId.values()));
    const pullCount = this.state.getState().pullCount + 1;
    this.#commit({ records, revision, pullCount });
  }

  /** Resolves when every change so far has been written, or has failed. */
  waitForSave() {
    return this.#lastSave;
  }

  async clear() {
    this.state.setState({ records: {}, revision: null });
    await this.#lastSave;
    await this.#storage.clear();
  }

  #commit(changes) {
    this.state.setState(changes);
    this.#lastSave = this.#lastSave.then(() => this.#saveChanges());
  }

  /** Compares with the last successful save, so the next one repeats a failed write. */
  async #saveChanges() {
    const { records, revision } = this.state.getState();
    const savedRecords = this.#savedState.records;
    const removedKeys = Object.keys(savedRecords)
      .filter((localId) => !records[localId])
      .map(formatRecordKey);
    const changedEntries = Object.values(records)
      .filter((record) => record !== savedRecords[record.localId])
      .map((record) => [formatRecordKey(record.localId), JSON.stringify(record)]);
    try {
      if (removedKeys.length > 0) {
        await this.#storage.removeMany(removedKeys);
      }
      await this.#storage.setMany({
        ...Object.fromEntries(changedEntries),
        [REVISION_KEY]: JSON.stringify(revision),
      });
      this.#savedState = { records, revision };
      this.state.setState({ hasSaveFailed: false });
    } catch {
      this.state.setState({ hasSaveFailed: true });
    }
  }
}
