/**
 * `localStorage` keys that simulate the phone's settings in the preview. The value
 * `'true'` turns a setting on.
 */
export const PHOTO_ACCESS_DENIED_KEY = 'device.photoAccessDenied';
export const STORIES_APP_MISSING_KEY = 'device.storiesAppMissing';

export function isSettingEnabled(key) {
  return localStorage.getItem(key) === 'true';
}
