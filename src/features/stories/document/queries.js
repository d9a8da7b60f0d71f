function listLayers(frames, kind) {
  return frames.flatMap((frame) => frame.layers).filter((layer) => layer.kind === kind);
}

/** Returns each distinct photo payload, in order of first use. */
export function listPhotos(frames) {
  const entries = listLayers(frames, 'photo').map(({ payload }) => [payload.mediaKey, payload]);
  return Array.from(new Map(entries).values());
}

export function listMediaKeys(frames) {
  return listPhotos(frames).map((photo) => photo.mediaKey);
}

export function countStrokePoints(frames) {
  return listLayers(frames, 'drawing')
    .flatMap((layer) => layer.payload.strokes)
    .reduce((total, stroke) => total + stroke.points.length / 2, 0);
}

export function parseBackground(background) {
  return background.split(',');
}

/** Fractions of the canvas height, in order of preference. */
const NEW_LAYER_ROWS = [0.5, 0.34, 0.66, 0.2, 0.78];
const MIN_ROW_DISTANCE = 0.08;

/** Returns the `{y}` at which a new layer does not hide the frame's text or stickers. */
export function findFreePosition(frame) {
  const layers = [...listLayers([frame], 'text'), ...listLayers([frame], 'sticker')];
  const isFree = (y) => layers.every((layer) => Math.abs(layer.y - y) >= MIN_ROW_DISTANCE);
  return { y: NEW_LAYER_ROWS.find(isFree) ?? NEW_LAYER_ROWS[0] };
}
