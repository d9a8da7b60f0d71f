import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';

import { PhotoAccessDeniedError } from '../utils/PhotoAccessDeniedError';

const SCOPED_STORAGE_API_LEVEL = 29;
const IOS_DENIAL_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

/** iOS prompts during the save, and scoped storage needs no permission. */
async function requestWritePermission() {
  if (Platform.OS === 'ios' || Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return;
  }
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  if (result !== PermissionsAndroid.RESULTS.GRANTED) {
    throw new PhotoAccessDeniedError();
  }
}

/**
 * Under add-only access on iOS, camera-roll saves the photo, fails to read it
 * back and rejects without an `NSError`, which React Native reports in its own
 * domain. A failed save has the domain of the Photos error.
 */
function isReadBackError(error) {
  return error.code === 'E_UNABLE_TO_SAVE' && error.domain === 'RCTErrorDomain';
}

export const photoLibrary = {
  async savePhoto(uri) {
    await requestWritePermission();
    try {
      await CameraRoll.saveAsset(uri, { type: 'photo' });
    } catch (error) {
      if (IOS_DENIAL_CODES.includes(error.code)) {
        throw new PhotoAccessDeniedError();
      }
      if (!isReadBackError(error)) {
        throw error;
      }
    }
  },
};
