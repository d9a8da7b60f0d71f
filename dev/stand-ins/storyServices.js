import { FakeFileStorage } from './FakeFileStorage';
import { FakeImageResizer } from './FakeImageResizer';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeStorySharing } from './FakeStorySharing';

export const storyServices = {
  photoPicker: new FakePhotoPicker(),
  imageResizer: new FakeImageResizer(),
  photoLibrary: new FakePhotoLibrary(),
  fileStorage: new FakeFileStorage(),
  storySharing: new FakeStorySharing(),
};

// view-shot loads this chunk on its first capture, which would fail while the preview is offline.
import('html2canvas-pro');
