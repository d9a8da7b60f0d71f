import { createStore, del, get, keys, set } from 'idb-keyval';

/** Keeps files as blobs in IndexedDB, so that they survive a reload. */
export class FakeFileStorage {
  #store = createStore('leadlight-files', 'files');

  async copyFile(sourceUri, path) {
    await this.downloadFile({ url: sourceUri }, path);
  }

  async downloadFile({ url, headers }, path) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    await set(path, await response.blob(), this.#store);
  }

  async getFileUri(path) {
    const blob = await get(path, this.#store);
    return blob ? URL.createObjectURL(blob) : null;
  }

  createFormPart(path) {
    return get(path, this.#store);
  }

  async listFileNames(directory) {
    const prefix = `${directory}/`;
    const paths = await keys(this.#store);
    return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
  }

  deleteFile(path) {
    return del(path, this.#store);
  }
}
