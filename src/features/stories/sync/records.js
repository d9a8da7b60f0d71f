import { replaceEqualDeep } from '@tanstack/react-query';
import uuid from 'react-native-uuid';

import { getServerNow } from '../../../api/serverClock';
import { listMediaKeys } from '../document/queries';
import { appendTitleSuffix, CONFLICT_SUFFIX } from '../titles';

/**
 * A story with its sync state, as stored on the device.
 *
 * @typedef {object} StoryRecord
 * @property {number} recordVersion
 * @property {string} localId Stays the same when a conflict changes `story.id`,
 *   so that an open editor keeps writing to its own copy.
 * @property {import('../document/format').Story} story
 * @property {PendingWrite | null} pendingWrite Null once the server has every edit.
 * @property {boolean} isDeleted The pending write is a delete.
 * @property {string[]} uploadedKeys Media that the server already has.
 * @property {string[]} rejectedKeys Photos whose upload the server has refused.
 * @property {string[]} exportKeys Exported frames that await upload, in order.
 * @property {number} remoteUpdateCount How often another device replaced the frames.
 *
 * @typedef {object} PendingWrite One run of edits, coalesced. The server accepts
 *   a stale version from the write that it stored last, so a lost response
 *   causes no conflict.
 * @property {string} id
 * @property {number} sequence Increments with each edit.
 * @property {number} queuedAt Epoch milliseconds of the first edit.
 */

const RECORD_VERSION = 1;

function advanceWrite(pendingWrite) {
  return pendingWrite
    ? { ...pendingWrite, sequence: pendingWrite.sequence + 1 }
    : { id: uuid.v4(), sequence: 1, queuedAt: Date.now() };
}

/** @returns {StoryRecord} */
export function createSyncedRecord(story) {
  return {
    recordVersion: RECORD_VERSION,
    localId: uuid.v4(),
    story,
    pendingWrite: null,
    isDeleted: false,
    uploadedKeys: listMediaKeys(story.frames),
    rejectedKeys: [],
    exportKeys: [],
    remoteUpdateCount: 0,
  };
}

export function createLocalRecord(story) {
  return {
    ...createSyncedRecord(story),
    pendingWrite: advanceWrite(null),
    uploadedKeys: [],
  };
}

export function applyEdit(record, changes) {
  return {
    ...record,
    story: { ...record.story, ...changes, updatedAt: getServerNow().toISOString() },
    pendingWrite: advanceWrite(record.pendingWrite),
  };
}

export function markDeleted(record) {
  return { ...applyEdit(record, {}), isDeleted: true, exportKeys: [] };
}

export function markUploaded(record, mediaKey) {
  return {
    ...record,
    uploadedKeys: [...new Set([...record.uploadedKeys, mediaKey])],
    rejectedKeys: record.rejectedKeys.filter((key) => key !== mediaKey),
  };
}

export function markRejected(record, mediaKey) {
  return { ...record, rejectedKeys: [...new Set([...record.rejectedKeys, mediaKey])] };
}

/** An edit that was made while `sentWrite` was in flight stays pending. */
export function acknowledgeWrite(record, sentWrite, { version }) {
  const isLatest = record.pendingWrite.sequence === sentWrite.sequence;
  return {
    ...record,
    story: { ...record.story, version },
    pendingWrite: isLatest ? null : record.pendingWrite,
  };
}

export function convertToConflictCopy(record) {
  return {
    ...record,
    story: {
      ...record.story,
      id: uuid.v4(),
      version: 0,
      title: appendTitleSuffix(record.story.title, CONFLICT_SUFFIX),
    },
    pendingWrite: advanceWrite(null),
  };
}

/** A record with a pending write is left alone: its PUT detects the conflict. */
export function applyRemoteStory(record, story) {
  if (record.pendingWrite || record.story.version === story.version) {
    return record;
  }
  const frames = replaceEqualDeep(record.story.frames, story.frames);
  const haveFramesChanged = frames !== record.story.frames;
  return {
    ...record,
    story: { ...story, frames },
    uploadedKeys: listMediaKeys(story.frames),
    remoteUpdateCount: record.remoteUpdateCount + (haveFramesChanged ? 1 : 0),
  };
}

export function hasPendingChanges(record) {
  return record.pendingWrite !== null || record.exportKeys.length > 0;
}

/** Returns the keys of the story's photos that exist only on this device. */
export function listRejectedPhotoKeys({ story, rejectedKeys }) {
  return rejectedKeys.filter((key) => listMediaKeys(story.frames).includes(key));
}

/** Whether erasing the device's copy of `record` would lose anything. */
export function hasUnsyncedData(record) {
  return hasPendingChanges(record) || listRejectedPhotoKeys(record).length > 0;
}

/** Returns the records that are not deleted, in order of last edit, newest first. */
export function sortByLastEdit(records) {
  return records
    .filter((record) => !record.isDeleted)
    .sort(
      (first, second) => Date.parse(second.story.updatedAt) - Date.parse(first.story.updatedAt),
    );
}

export function listReferencedKeys(record) {
  return [...listMediaKeys(record.story.frames), ...record.exportKeys];
}
