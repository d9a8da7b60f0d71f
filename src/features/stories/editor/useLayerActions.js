import { useMemo } from 'react';

import { addStroke } from '../document/drawing';
import { createStickerLayer } from '../document/factories';
import {
  bringLayerToFront,
  createOffsetCopy,
  putLayer,
  putTextLayer,
  removeLayer,
  sendLayerToBack,
  setBackground,
  transformLayer,
  updateFrame,
} from '../document/operations';
import { addPhotos } from '../document/photos';

/** Returns the edits of the active frame. Their identity is stable, for memoised layers. */
export function useLayerActions(editFrames, selectLayer) {
  return useMemo(() => {
    const editFrame = (edit, coalescingKey) =>
      editFrames((frames, frameId) => updateFrame(frames, frameId, edit), coalescingKey);

    function addAndSelect(layer) {
      editFrame((frame) => putLayer(frame, layer));
      selectLayer(layer.id);
    }

    return {
      addSticker: (stickerId, position) => addAndSelect(createStickerLayer(stickerId, position)),
      duplicateLayer: (layer) => addAndSelect(createOffsetCopy(layer)),
      /** An import takes seconds, during which another frame can become the active one. */
      addPhotos(frameId, photos) {
        editFrames((frames, activeFrameId) => {
          const hasFrame = frames.some((frame) => frame.id === frameId);
          const targetId = hasFrame ? frameId : activeFrameId;
          return updateFrame(frames, targetId, (frame) => addPhotos(frame, photos));
        });
      },
      addStroke: (layerId, stroke) => editFrame((frame) => addStroke(frame, layerId, stroke)),
      saveText: (layer, sessionId) => editFrame((frame) => putTextLayer(frame, layer), sessionId),
      setBackground: (background) => editFrame((frame) => setBackground(frame, background)),
      bringToFront: (layerId) => editFrame((frame) => bringLayerToFront(frame, layerId)),
      sendToBack: (layerId) => editFrame((frame) => sendLayerToBack(frame, layerId)),
      deleteLayer: (layerId) => editFrame((frame) => removeLayer(frame, layerId)),
      transformLayer(layerId, transform) {
        editFrame((frame) => transformLayer(frame, layerId, transform));
        selectLayer(layerId);
      },
    };
  }, [editFrames, selectLayer]);
}
