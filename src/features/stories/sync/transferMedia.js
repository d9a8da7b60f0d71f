import { listMediaKeys } from '../document/queries';
import { listRejectedPhotoKeys, markRejected, markUploaded, sortByLastEdit } from './records';

/** @typedef {import('./pushRecord').SyncContext} SyncContext */

/** The server refuses the file itself, so an immediate retry would fail too. */
const REJECTION_STATUSES = [413, 422];
/** Bounds the data and storage that background downloads use. */
const PREFETCHED_STORY_COUNT = 30;

/** Records the upload, so that a pass interrupted by a restart resumes. */
export async function uploadFile({ store, media, signal }, localId, mediaKey) {
  await media.uploadFile(mediaKey, signal);
  store.updateRecord(localId, (record) => markUploaded(record, mediaKey));
}

async function uploadPhoto(context, localId, mediaKey) {
  try {
    await uploadFile(context, localId, mediaKey);
  } catch (error) {
    if (!REJECTION_STATUSES.includes(error.status)) {
      throw error;
    }
    context.store.updateRecord(localId, (record) => markRejected(record, mediaKey));
  }
}

/** A rejected photo stays on the device and does not block its story's PUT. */
export async function uploadPhotos(context, localId, mediaKeys) {
  const { rejectedKeys } = context.store.getRecord(localId);
  for (const mediaKey of mediaKeys.filter((key) => !rejectedKeys.includes(key))) {
    await uploadPhoto(context, localId, mediaKey);
  }
}

/**
 * Uploads each rejected photo again, since the cause can be a proxy's size limit. Never rejects.
 *
 * @param {SyncContext} context
 */
export async function retryRejectedPhotos(context) {
  await Promise.allSettled(
    context.store
      .listRecords()
      .flatMap((record) =>
        listRejectedPhotoKeys(record).map((key) => uploadPhoto(context, record.localId, key)),
      ),
  );
}

/**
 * Downloads the photos of the latest stories, one at a time, so that they open and export offline.
 * Never rejects: the next pull repeats a failed download.
 *
 * @param {SyncContext} context
 */
export async function prefetchPhotos({ store, media, signal }) {
  const mediaKeys = sortByLastEdit(store.listRecords())
    .slice(0, PREFETCHED_STORY_COUNT)
    .flatMap(({ story }) => listMediaKeys(story.frames));
  for (const mediaKey of mediaKeys) {
    if (signal.aborted) {
      return;
    }
    await Promise.allSettled([media.loadUri(mediaKey)]);
  }
}
