import { PhotoAccessDeniedError } from '../../src/utils/PhotoAccessDeniedError';
import { isSettingEnabled, PHOTO_ACCESS_DENIED_KEY } from './deviceSettings';
import { createImageLog } from './imageLog';

export class FakePhotoLibrary {
  savedPhotos = createImageLog('photo-library');

  async savePhoto(uri) {
    if (isSettingEnabled(PHOTO_ACCESS_DENIED_KEY)) {
      throw new PhotoAccessDeniedError();
    }
    await this.savedPhotos.append(uri);
  }
}
