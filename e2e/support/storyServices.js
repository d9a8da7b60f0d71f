import { PNG } from 'pngjs';

import {
  PHOTO_ACCESS_DENIED_KEY,
  STORIES_APP_MISSING_KEY,
} from '../../dev/stand-ins/deviceSettings';

/** Returns a PNG file of one `#RRGGBB` colour, for `choosePhotos`. */
export function createPhoto({ width = 900, height = 1600, color = '#0EA5E9' } = {}) {
  const image = new PNG({ width, height });
  image.data.fill(Buffer.from(`${color.slice(1)}FF`, 'hex'));
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(image),
  };
}

/** Runs `openPicker`, then selects `files` in the picker that it opens. */
export async function choosePhotos(page, openPicker, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await openPicker();
  const chooser = await chooserPromise;
  await chooser.setFiles(files);
}

function setDeviceSetting(page, key, isEnabled) {
  return page.evaluate((entry) => localStorage.setItem(...entry), [key, String(isEnabled)]);
}

export function denyPhotoAccess(page) {
  return setDeviceSetting(page, PHOTO_ACCESS_DENIED_KEY, true);
}

export function setStoriesAppInstalled(page, isInstalled) {
  return setDeviceSetting(page, STORIES_APP_MISSING_KEY, !isInstalled);
}

function decodeDataUri(uri) {
  return Buffer.from(uri.split(',')[1], 'base64');
}

export async function readSavedPhotos(page) {
  const uris = await page.evaluate(() => window.leadlightDev.photoLibrary.savedPhotos.list());
  return uris.map(decodeDataUri);
}

export async function readSharedFrames(page) {
  const uris = await page.evaluate(() => window.leadlightDev.storySharing.sharedFrames.list());
  return uris.map(decodeDataUri);
}
