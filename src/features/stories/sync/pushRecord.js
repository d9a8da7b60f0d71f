import { deleteStory, fetchStory, putExports, putStory } from '../api';
import { listMediaKeys } from '../document/queries';
import { acknowledgeWrite, convertToConflictCopy, createSyncedRecord } from './records';
import { uploadFile, uploadPhotos } from './transferMedia';

/**
 * @typedef {object} SyncContext
 * @property {import('./StoryStore').StoryStore} store
 * @property {import('./MediaStore').MediaStore} media
 * @property {AbortSignal} signal
 * @property {(conflict: {kind: 'edit' | 'delete', title: string}) => void} onConflict
 */

function omitUploadedKeys({ uploadedKeys }, mediaKeys) {
  return mediaKeys.filter((key) => !uploadedKeys.includes(key));
}

async function keepBothCopies(context, { localId, story }) {
  const { store, signal, onConflict } = context;
  const remoteStory = await fetchStory(story.id, signal);
  const copy = convertToConflictCopy(store.getRecord(localId));
  store.putRecords(copy, createSyncedRecord(remoteStory));
  // After a restart, an unsaved copy would get a second ID and be duplicated.
  await store.waitForSave();
  onConflict({ kind: 'edit', title: story.title });
}

async function pushEdit(context, record) {
  const { store, signal } = context;
  const { localId, story, pendingWrite } = record;
  await uploadPhotos(context, localId, omitUploadedKeys(record, listMediaKeys(story.frames)));
  try {
    const savedStory = await putStory(story, pendingWrite, signal);
    // The server purges media that no story has referenced for 30 days.
    await uploadPhotos(context, localId, savedStory.missingMediaKeys);
    store.updateRecord(localId, (current) => acknowledgeWrite(current, pendingWrite, savedStory));
  } catch (error) {
    if (error.code !== 'version_conflict') {
      throw error;
    }
    await keepBothCopies(context, record);
  }
}

async function pushDelete(context, { localId, story, pendingWrite }) {
  const { store, signal, onConflict } = context;
  try {
    await deleteStory(story, pendingWrite, signal);
  } catch (error) {
    if (error.code === 'version_conflict') {
      const remoteStory = await fetchStory(story.id, signal);
      store.putRecords({ ...createSyncedRecord(remoteStory), localId });
      onConflict({ kind: 'delete', title: remoteStory.title });
      return;
    }
    if (error.status !== 404) {
      throw error;
    }
  }
  store.removeRecord(localId);
}

async function pushExports(context, { localId, story, exportKeys }) {
  const { store, signal } = context;
  for (const mediaKey of omitUploadedKeys(store.getRecord(localId), exportKeys)) {
    await uploadFile(context, localId, mediaKey);
  }
  try {
    await putExports(story.id, exportKeys, signal);
  } catch (error) {
    // 404: another device has deleted the story, and the next pull removes it.
    if (error.status !== 404) {
      throw error;
    }
  }
  store.updateRecord(localId, (record) => ({
    ...record,
    exportKeys: record.exportKeys.filter((key) => !exportKeys.includes(key)),
    uploadedKeys: record.uploadedKeys.filter((key) => !exportKeys.includes(key)),
  }));
}

/**
 * Sends the next pending change of `record`: a delete, an edit or its exports.
 *
 * @param {SyncContext} context
 * @param {import('./records').StoryRecord} record
 */
export function pushRecord(context, record) {
  if (record.isDeleted) {
    return pushDelete(context, record);
  }
  return record.pendingWrite ? pushEdit(context, record) : pushExports(context, record);
}
