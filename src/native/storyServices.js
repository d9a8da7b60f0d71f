import { fileStorage } from './fileStorage';
import { imageResizer } from './imageResizer';
import { photoLibrary } from './photoLibrary';
import { photoPicker } from './photoPicker';
import { createStorySharing } from './storySharing';

export function createStoryServices({ facebookAppId }) {
  return {
    photoPicker,
    imageResizer,
    photoLibrary,
    fileStorage,
    storySharing: createStorySharing({ facebookAppId }),
  };
}
