import { useState } from 'react';

import { showToast } from '../../../design-system';
import { PhotoAccessDeniedError } from '../../../utils/PhotoAccessDeniedError';
import { usePickPhotos } from '../hooks';

/** `importPhotos(limit)` opens the picker and passes at least one photo to `onImport`. */
export function usePhotoImport({ onImport, onAccessDenied }) {
  const pickPhotos = usePickPhotos();
  const [isImporting, setIsImporting] = useState(false);

  async function importPhotos(limit) {
    setIsImporting(true);
    try {
      const photos = await pickPhotos({ limit });
      if (photos.length > 0) {
        onImport(photos);
      }
    } catch (error) {
      if (error instanceof PhotoAccessDeniedError) {
        onAccessDenied();
      } else {
        showToast({ message: "Couldn't add that photo. Try another one.", tone: 'danger' });
      }
    } finally {
      setIsImporting(false);
    }
  }

  return { importPhotos, isImporting };
}
