import { useState } from 'react';

import { showToast } from '../../../design-system';
import { PhotoAccessDeniedError } from '../../../utils/PhotoAccessDeniedError';
import { usePickPhotos } from '../mediaHooks';
import { useAbortableTask } from './useAbortableTask';

/**
 * `importPhotos(limit)` opens the picker and passes at least one photo to `onImport`.
 * An import that outlasts the editor is discarded: a closed editor holds stale
 * frames, and saving them would overwrite later edits.
 */
export function usePhotoImport({ onImport, onAccessDenied }) {
  const pickPhotos = usePickPhotos();
  const task = useAbortableTask();
  const [isImporting, setIsImporting] = useState(false);

  async function importPhotos(limit) {
    const signal = task.start();
    setIsImporting(true);
    try {
      const photos = await pickPhotos({ limit });
      if (photos.length > 0 && !signal.aborted) {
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
