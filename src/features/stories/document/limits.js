import { MAX_FRAME_COUNT, MAX_LAYERS_PER_FRAME, MAX_STROKE_POINTS_PER_STORY } from './format';
import { countStrokePoints } from './queries';

/** Returns the user's message for the first limit that `frames` exceed, or null. */
export function findLimitViolation(frames) {
  if (frames.length > MAX_FRAME_COUNT) {
    return `A story can have up to ${MAX_FRAME_COUNT} frames.`;
  }
  if (frames.some((frame) => frame.layers.length > MAX_LAYERS_PER_FRAME)) {
    return `A frame can hold up to ${MAX_LAYERS_PER_FRAME} items.`;
  }
  if (countStrokePoints(frames) > MAX_STROKE_POINTS_PER_STORY) {
    return 'This story has no room for more drawing.';
  }
  return null;
}
