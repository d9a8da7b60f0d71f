import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../document/format';

const MAX_JPEG_EDGE = 2560;
const MAX_AI_PHOTO_EDGE = 1280;
/** At 4 bytes a pixel, such a PNG is always below the 10 MB upload limit. */
const MAX_PNG_PIXEL_COUNT = CANVAS_WIDTH * CANVAS_HEIGHT;

function scaleDown({ width, height }, factor) {
  const scale = Math.min(factor, 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

function fitLongEdge(size, maxEdge) {
  return scaleDown(size, maxEdge / Math.max(size.width, size.height));
}

/** A PNG stays a PNG, because logos and cut-outs need their transparency. */
export function getImportTarget(photo) {
  if (photo.type !== 'image/png') {
    return { format: 'jpeg', size: fitLongEdge(photo, MAX_JPEG_EDGE) };
  }
  const factor = Math.sqrt(MAX_PNG_PIXEL_COUNT / (photo.width * photo.height));
  return { format: 'png', size: scaleDown(photo, factor) };
}

export function getAiPhotoSize(size) {
  return fitLongEdge(size, MAX_AI_PHOTO_EDGE);
}
