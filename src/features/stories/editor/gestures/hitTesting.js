/**
 * Finds the layer under a touch. Points are `{x, y}` in canvas units. A target is
 * `{id, kind, size, strokes, transform}`, whose `transform` is a shared value.
 */
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../../document/format';
import { clampValue, getMidpoint, rotateVector } from './transformMath';

/** About 22 pt on a phone, so that any layer offers a 44 pt touch target. */
const MIN_TOUCH_RADIUS = 66;

function getDistanceToSegment(point, startX, startY, endX, endY) {
  'worklet';
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const projection =
    ((point.x - startX) * deltaX + (point.y - startY) * deltaY) /
    (deltaX * deltaX + deltaY * deltaY || 1);
  const fraction = clampValue(projection, 0, 1);
  return Math.hypot(point.x - startX - fraction * deltaX, point.y - startY - fraction * deltaY);
}

function isNearStroke(point, { points, width }, tolerance) {
  'worklet';
  for (let index = 0; index < points.length; index += 2) {
    const nextIndex = Math.min(index + 2, points.length - 2);
    const distance = getDistanceToSegment(
      point,
      points[index],
      points[index + 1],
      points[nextIndex],
      points[nextIndex + 1],
    );
    if (distance <= Math.max(width / 2, tolerance)) {
      return true;
    }
  }
  return false;
}

function containsPoint({ size, strokes, transform }, point, isSelected) {
  'worklet';
  const { x, y, scale, rotation } = transform.get();
  const offset = rotateVector(
    {
      x: (point.x - x * CANVAS_WIDTH) / scale,
      y: (point.y - y * CANVAS_HEIGHT) / scale,
    },
    -rotation,
  );
  const tolerance = MIN_TOUCH_RADIUS / scale;

  // A drawing's box is mostly empty, and the layers below it must stay reachable.
  if (strokes && !isSelected) {
    const localPoint = {
      x: offset.x + size.width / 2,
      y: offset.y + size.height / 2,
    };
    return strokes.some((stroke) => isNearStroke(localPoint, stroke, tolerance));
  }
  return (
    Math.abs(offset.x) <= Math.max(size.width / 2, tolerance) &&
    Math.abs(offset.y) <= Math.max(size.height / 2, tolerance)
  );
}

/** Returns the index of the frontmost target at `point`, or -1. */
function findTargetIndexAt(targets, point, selectedLayerId) {
  'worklet';
  for (let index = targets.length - 1; index >= 0; index -= 1) {
    const target = targets[index];
    if (containsPoint(target, point, target.id === selectedLayerId)) {
      return index;
    }
  }
  return -1;
}

/**
 * Returns the ID of the layer that one or two `touches` manipulate, or null.
 * A pinch prefers a layer under either finger or between them to the photo
 * behind it, and falls back to the selected layer.
 */
export function findTouchedLayerId(targets, touches, selectedLayerId) {
  'worklet';
  const isPinch = touches.length > 1;
  const points = isPinch ? [...touches, getMidpoint(touches)] : touches;
  const candidates = points
    .map((point) => targets[findTargetIndexAt(targets, point, selectedLayerId)])
    .filter((target) => target !== undefined);
  const target = candidates.find((candidate) => candidate.kind !== 'photo') ?? candidates[0];
  if (target) {
    return target.id;
  }
  return isPinch ? selectedLayerId : null;
}
