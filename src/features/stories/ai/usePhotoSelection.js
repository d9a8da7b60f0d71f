import { useState } from 'react';

import { listPhotos } from '../document/queries';
import { usePhotoImport } from '../editor/usePhotoImport';

/**
 * Selects at most `limit` photos from `frames` and from the library. Until the
 * user changes the selection, it is the first photos of `frames`.
 */
export function usePhotoSelection(frames, limit) {
  const [libraryPhotos, setLibraryPhotos] = useState([]);
  const [chosenKeys, setChosenKeys] = useState(null);
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  const photos = [...listPhotos(frames), ...libraryPhotos];
  const selectedPhotos = (chosenKeys ?? photos.map((photo) => photo.mediaKey))
    .map((mediaKey) => photos.find((photo) => photo.mediaKey === mediaKey))
    .filter(Boolean)
    .slice(0, limit);
  const selectedKeys = selectedPhotos.map((photo) => photo.mediaKey);

  const { importPhotos, isImporting } = usePhotoImport({
    onAccessDenied: () => setIsAccessDenied(true),
    onImport(importedPhotos) {
      setLibraryPhotos((current) => [...current, ...importedPhotos]);
      setChosenKeys([...selectedKeys, ...importedPhotos.map((photo) => photo.mediaKey)]);
    },
  });

  return {
    photos,
    selectedPhotos,
    selectedKeys,
    isFull: selectedKeys.length >= limit,
    isImporting,
    isAccessDenied,

    addFromLibrary() {
      setIsAccessDenied(false);
      importPhotos(limit - selectedKeys.length);
    },

    togglePhoto(mediaKey) {
      setChosenKeys(
        selectedKeys.includes(mediaKey)
          ? selectedKeys.filter((selectedKey) => selectedKey !== mediaKey)
          : [...selectedKeys, mediaKey],
      );
    },

    reset() {
      setLibraryPhotos([]);
      setChosenKeys(null);
    },
  };
}
