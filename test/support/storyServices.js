import { PhotoAccessDeniedError } from '../../src/utils/PhotoAccessDeniedError';

class FakePhotoPicker {
  nextPhotos = [];
  isDenied = false;

  async pickPhotos({ limit }) {
    if (this.isDenied) {
      throw new PhotoAccessDeniedError();
    }
    return this.nextPhotos.slice(0, limit);
  }
}

class FakeImageResizer {
  /** Reads the size from the end of a `resizeImage` result. */
  async measureImage(uri) {
    const [, width, height] = uri.match(/@(\d+)x(\d+)\.\w+$/);
    return { width: Number(width), height: Number(height) };
  }

  /** The result names its source and its size, as in `photo.heic@960x1280.jpeg`. */
  async resizeImage({ uri }, { width, height }, format) {
    return `${uri}@${width}x${height}.${format}`;
  }
}

class FakePhotoLibrary {
  savedUris = [];
  isDenied = false;

  async savePhoto(uri) {
    if (this.isDenied) {
      throw new PhotoAccessDeniedError();
    }
    this.savedUris.push(uri);
  }
}

class FakeFileStorage {
  /** A file's content is the URI that it was copied or downloaded from. */
  contentByPath = new Map();

  async copyFile(sourceUri, path) {
    this.contentByPath.set(path, sourceUri);
  }

  async downloadFile({ url, headers }, path) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    this.contentByPath.set(path, url);
  }

  async getFileUri(path) {
    return this.contentByPath.get(path) ?? null;
  }

  async createFormPart(path) {
    return this.contentByPath.get(path);
  }

  async listFileNames(directory) {
    return Array.from(this.contentByPath.keys())
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => path.slice(directory.length + 1));
  }

  async deleteFile(path) {
    this.contentByPath.delete(path);
  }
}

class FakeStorySharing {
  sharedUris = [];
  isConfigured = true;
  isInstalled = true;

  async isAppInstalled() {
    return this.isInstalled;
  }

  async shareFrame(uri) {
    this.sharedUris.push(uri);
  }
}

export function createStoryServices() {
  return {
    photoPicker: new FakePhotoPicker(),
    imageResizer: new FakeImageResizer(),
    photoLibrary: new FakePhotoLibrary(),
    fileStorage: new FakeFileStorage(),
    storySharing: new FakeStorySharing(),
  };
}
