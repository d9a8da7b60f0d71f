import uuid from 'react-native-uuid';

import { createMediaRequest, uploadMedia } from '../api';
import { getAiPhotoSize, getImportTarget } from './imageSizes';

/** iOS appends `.png` to a file URI with no extension; decoders read the content. */
function formatFileName(mediaKey) {
  return `${mediaKey}.image`;
}

/** One user's photos and exports in durable storage, by media key. */
export class MediaStore {
  #directory;
  #fileStorage;
  #imageResizer;
  #uriByKey = new Map();
  #loadByKey = new Map();
  #isCleared = false;

  constructor(directory, { fileStorage, imageResizer }) {
    this.#directory = directory;
    this.#fileStorage = fileStorage;
    this.#imageResizer = imageResizer;
  }

  /** Copies the temporary file `uri` and resolves with its new media key. */
  async importFile(uri) {
    const mediaKey = uuid.v4();
    await this.#fileStorage.copyFile(uri, this.#getPath(mediaKey));
    return mediaKey;
  }

  async importPhoto(photo) {
    const { size, format } = getImportTarget(photo);
    const mediaKey = await this.importFile(
      await this.#imageResizer.resizeImage(photo, size, format),
    );
    await this.loadUri(mediaKey);
    return { mediaKey, aspectRatio: size.width / size.height };
  }

  getLoadedUri(mediaKey) {
    return this.#uriByKey.get(mediaKey);
  }

  /** Resolves with the local URI, after a download if the file is absent. */
  loadUri(mediaKey) {
    if (!this.#loadByKey.has(mediaKey)) {
      const load = this.#findOrDownload(mediaKey);
      this.#loadByKey.set(mediaKey, load);
      load.catch(() => this.#loadByKey.delete(mediaKey));
    }
    return this.#loadByKey.get(mediaKey);
  }

  /** Does nothing for media from another device that was never downloaded. */
  async uploadFile(mediaKey, signal) {
    const path = this.#getPath(mediaKey);
    if (await this.#fileStorage.getFileUri(path)) {
      const file = await this.#fileStorage.createFormPart(path);
      await uploadMedia({ key: mediaKey, file }, signal);
    }
  }

  /** Uploads a reduced copy for the vision model and resolves with its key. */
  async uploadAiPhoto(mediaKey, signal) {
    const uri = await this.loadUri(mediaKey);
    const size = await this.#imageResizer.measureImage(uri);
    const copyKey = await this.importFile(
      await this.#imageResizer.resizeImage({ uri, ...size }, getAiPhotoSize(size), 'jpeg'),
    );
    await this.uploadFile(copyKey, signal);
    return copyKey;
  }

  async deleteFilesExcept(mediaKeys) {
    const retainedNames = new Set(mediaKeys.map(formatFileName));
    const names = await this.#fileStorage.listFileNames(this.#directory);
    await Promise.allSettled(
      names
        .filter((name) => !retainedNames.has(name))
        .map((name) => this.#fileStorage.deleteFile(`${this.#directory}/${name}`)),
    );
  }

  /** Deletes every file, including those of downloads that finish later. */
  clear() {
    this.#isCleared = true;
    return this.deleteFilesExcept([]);
  }

  #getPath(mediaKey) {
    return `${this.#directory}/${formatFileName(mediaKey)}`;
  }

  async #findOrDownload(mediaKey) {
    const path = this.#getPath(mediaKey);
    let uri = await this.#fileStorage.getFileUri(path);
    if (!uri) {
      await this.#fileStorage.downloadFile(createMediaRequest(mediaKey), path);
      if (this.#isCleared) {
        await this.#fileStorage.deleteFile(path);
      }
      uri = await this.#fileStorage.getFileUri(path);
    }
    this.#uriByKey.set(mediaKey, uri);
    return uri;
  }
}
