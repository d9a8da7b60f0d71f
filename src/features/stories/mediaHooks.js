import { useCallback, useEffect, useMemo, useState } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useServices } from '../../app/services';
import { requestStoryFrames } from './api';
import { listMediaKeys } from './document/queries';
import { useStoriesState, useStoryLibrary } from './storyLibraryContext';

/** Returns `pickPhotos({limit})`, which resolves with `[{mediaKey, aspectRatio}]`. */
export function usePickPhotos() {
  const { media } = useStoryLibrary();
  const { photoPicker } = useServices();
  return useCallback(
    async ({ limit }) => {
      const importedPhotos = [];
      // One at a time, because a decoded 48 MP photo takes about 200 MB.
      for (const photo of await photoPicker.pickPhotos({ limit })) {
        importedPhotos.push(await media.importPhoto(photo));
      }
      return importedPhotos;
    },
    [media, photoPicker],
  );
}

/** A failed download is retried when the connection returns and after each pull. */
export function usePhotoSource(mediaKey) {
  const { media } = useStoryLibrary();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState(null);
  const uri = media.getLoadedUri(mediaKey);
  const pullCount = useStoriesState((state) => (uri ? 0 : state.pullCount));

  useEffect(() => {
    if (uri) {
      return undefined;
    }
    let isCurrent = true;
    const reportOutcome = (isError) => isCurrent && setOutcome({ mediaKey, isError });
    media.loadUri(mediaKey).then(
      () => reportOutcome(false),
      () => reportOutcome(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [media, mediaKey, uri, isOnline, pullCount]);

  const source = useMemo(() => (uri ? { uri } : null), [uri]);
  return { source, isError: !uri && outcome?.mediaKey === mediaKey && outcome.isError };
}

/** Returns a function that resolves once every photo of `frames` is on the device. */
export function useLoadPhotos() {
  const { media } = useStoryLibrary();
  return useCallback(
    (frames) => Promise.all(listMediaKeys(frames).map((mediaKey) => media.loadUri(mediaKey))),
    [media],
  );
}

/** Returns `queueExports(storyId, pngUris)`; the next sync replaces the story's exports. */
export function useQueueExports() {
  const library = useStoryLibrary();
  return useCallback((storyId, pngUris) => library.queueExports(storyId, pngUris), [library]);
}

/** Returns `writeFrames({photos, prompt, signal})`, which resolves with one frame per photo. */
export function useWriteFrames() {
  const { media } = useStoryLibrary();
  return useCallback(
    async ({ photos, prompt, signal }) => {
      const photoKeys = await Promise.all(
        photos.map((photo) => media.uploadAiPhoto(photo.mediaKey, signal)),
      );
      const { frames } = await requestStoryFrames({ photoKeys, prompt }, signal);
      return frames.map((frame, index) => ({ ...frame, photoKey: photos[index].mediaKey }));
    },
    [media],
  );
}
