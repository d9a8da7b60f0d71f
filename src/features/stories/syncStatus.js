import { hasPendingChanges, hasUnsyncedData } from './sync/records';

export const SYNC_STATUS_DISPLAY = {
  synced: { label: 'Saved', icon: 'cloud-check-outline', color: 'textTertiary' },
  syncing: { label: 'Syncing', icon: 'cloud-sync-outline', color: 'accent' },
  offline: { label: 'Saved on phone', icon: 'cloud-off-outline', color: 'warning' },
  failed: { label: 'Not synced yet', icon: 'cloud-alert-outline', color: 'warning' },
  photoRejected: { label: 'Photo not synced', icon: 'image-off-outline', color: 'warning' },
  unsaved: { label: 'Not saved', icon: 'alert-circle-outline', color: 'danger' },
};

/** @returns {keyof typeof SYNC_STATUS_DISPLAY} */
export function getSyncStatus({ records, hasSaveFailed, failedLocalIds }, localId, isOnline) {
  const record = records[localId];
  if (!record || !hasUnsyncedData(record)) {
    return 'synced';
  }
  if (!hasPendingChanges(record)) {
    return 'photoRejected';
  }
  if (hasSaveFailed) {
    return 'unsaved';
  }
  if (!isOnline) {
    return 'offline';
  }
  return failedLocalIds.includes(localId) ? 'failed' : 'syncing';
}
