import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { MediaStore } from './MediaStore';
import { applyEdit, createLocalRecord, listReferencedKeys, markDeleted } from './records';
import { StoryStore } from './StoryStore';
import { SyncQueue } from './SyncQueue';

/** Everything that one user's stories need on the device, for one session. */
export class StoryLibrary {
  #loading = null;
  #workspaceId;

  constructor({ userId, workspaceId, services, onConflict }) {
    this.#workspaceId = workspaceId;
    const storageName = `stories-${userId}`;
    this.store = new StoryStore(createAsyncStorage(storageName));
    this.media = new MediaStore(storageName, services);
    this.queue = new SyncQueue({
      store: this.store,
      media: this.media,
      onConflict,
    });
  }

  /** Loads the stored stories if they are not loaded yet, then syncs. */
  async refresh() {
    if (!this.store.state.getState().isLoaded) {
      this.#loading ??= this.#load();
      await this.#loading;
      this.#loading = null;
    }
    await this.queue.syncNow();
  }

  addStory(story) {
    this.store.putRecords(createLocalRecord(story));
    this.queue.schedulePush();
  }

  editStory(localId, changes) {
    this.#changeRecord(localId, (record) => applyEdit(record, changes));
  }

  deleteStory(localId) {
    this.#changeRecord(localId, markDeleted);
  }

  async queueExports(storyId, pngUris) {
    const localId = this.store.findRecord(storyId)?.localId;
    const exportKeys = await Promise.all(pngUris.map((uri) => this.media.importFile(uri)));
    this.#changeRecord(localId, (record) => ({ ...record, exportKeys }));
  }

  async clear() {
    await this.queue.stop();
    await this.store.clear();
    await this.media.clear();
  }

  /** Unused files are deleted only here, where no undo history refers to them. */
  async #load() {
    const { store, media } = this;
    try {
      await store.assignWorkspace(this.#workspaceId);
      await store.readRecords();
      await media.deleteFilesExcept(store.listRecords().flatMap(listReferencedKeys));
      store.state.setState({ isLoaded: true, hasLoadFailed: false });
    } catch {
      store.state.setState({ hasLoadFailed: true });
    }
  }

  #changeRecord(localId, update) {
    this.store.updateRecord(localId, update);
    this.queue.schedulePush();
  }
}
