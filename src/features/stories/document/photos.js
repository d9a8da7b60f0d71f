import { createPhotoLayer, getCoverScale } from './factories';
import { insertLayers } from './operations';

/** Covering the canvas would crop too much of a wider photo. */
const MAX_COVER_ASPECT_RATIO = 0.8;

const COLLAGE_TRANSFORMS = [
  { x: 0.38, y: 0.36, scale: 0.55, rotation: -4 },
  { x: 0.62, y: 0.6, scale: 0.55, rotation: 5 },
  { x: 0.66, y: 0.3, scale: 0.45, rotation: 7 },
  { x: 0.33, y: 0.68, scale: 0.45, rotation: -6 },
  { x: 0.5, y: 0.5, scale: 0.45, rotation: 0 },
];

function getPhotoTransform({ aspectRatio }, photoIndex) {
  if (photoIndex > 0) {
    return COLLAGE_TRANSFORMS[(photoIndex - 1) % COLLAGE_TRANSFORMS.length];
  }
  return { scale: aspectRatio <= MAX_COVER_ASPECT_RATIO ? getCoverScale(aspectRatio) : 1 };
}

/**
 * Adds `photos` above the frame's photos and below its other layers. The first
 * photo fills the frame, and later ones form a collage on top of it.
 */
export function addPhotos(frame, photos) {
  const existingPhotos = frame.layers.filter((layer) => layer.kind === 'photo');
  const photoLayers = photos.map((photo, index) =>
    createPhotoLayer(photo, getPhotoTransform(photo, existingPhotos.length + index)),
  );
  const topPhotoIndex = frame.layers.indexOf(existingPhotos[existingPhotos.length - 1]);
  return insertLayers(frame, photoLayers, topPhotoIndex + 1);
}
