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
