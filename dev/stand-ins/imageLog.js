import { createStore, get, update } from 'idb-keyval';

/** An append-only list of image data URIs in IndexedDB. */
export function createImageLog(name) {
  const store = createStore(`leadlight-${name}`, 'images');
  return {
    append: (uri) => update('uris', (uris = []) => [...uris, uri], store),
    list: async () => (await get('uris', store)) ?? [],
  };
}
