import { PhotoAccessDeniedError } from '../../src/utils/PhotoAccessDeniedError';
import { isSettingEnabled, PHOTO_ACCESS_DENIED_KEY } from './deviceSettings';

function chooseFiles({ multiple }) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple });
    input.addEventListener('change', () => resolve(Array.from(input.files)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function describeFile(file) {
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), width, height, type: file.type };
}

/** Opens the browser's file chooser. */
export class FakePhotoPicker {
  async pickPhotos({ limit }) {
    if (isSettingEnabled(PHOTO_ACCESS_DENIED_KEY)) {
      throw new PhotoAccessDeniedError();
    }
    const files = await chooseFiles({ multiple: limit > 1 });
    return Promise.all(files.slice(0, limit).map(describeFile));
  }
}
