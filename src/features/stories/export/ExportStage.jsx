import { useCallback, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../document/format';
import { FrameView } from '../renderer/FrameView';

const CAPTURE_OPTIONS = {
  format: 'png',
  width: CANVAS_WIDTH,
  height: CANVAS_HEIGHT,
  sizeUnit: 'px',
};

/** The first callback precedes the paint of the latest commit; the second follows it. */
function waitForPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

function FrameCapture({ frame, resolve, reject }) {
  const viewRef = useRef(null);
  const [loadedLayerIds, setLoadedLayerIds] = useState([]);
  const isReady = frame.layers.every(
    (layer) => layer.kind !== 'photo' || loadedLayerIds.includes(layer.id),
  );

  const markLoaded = useCallback((layerId) => setLoadedLayerIds((ids) => [...ids, layerId]), []);
  const rejectCapture = useCallback(
    () => reject(new Error(`A photo of frame ${frame.id} failed to load`)),
    [frame.id, reject],
  );

  useEffect(() => {
    if (isReady) {
      waitForPaint()
        .then(() => captureRef(viewRef, CAPTURE_OPTIONS))
        .then(resolve, reject);
    }
  }, [isReady, resolve, reject]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.stage}>
      <FrameView
        frame={frame}
        width={CANVAS_WIDTH / PixelRatio.get()}
        onPhotoLoad={markLoaded}
        onPhotoError={rejectCapture}
      />
    </View>
  );
}

/**
 * Lays out `request.frame` at exactly 1080 × 1920 physical pixels and resolves
 * the request with the URI of its PNG. Mount it behind an opaque view: iOS
 * captures only views that are in the window.
 */
export function ExportStage({ request }) {
  return request && <FrameCapture key={request.id} {...request} />;
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
