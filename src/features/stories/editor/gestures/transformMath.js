/**
 * Layer transform arithmetic, run on the UI thread. A transform is a layer's
 * `{x, y, scale, rotation}`; a touch is `{x, y}` in canvas units.
 */
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  MAX_LAYER_OVERHANG,
  MAX_LAYER_SCALE,
  MIN_LAYER_SCALE,
} from '../../document/format';

const SNAP_DISTANCE = 16;
const SNAP_DEGREES = 2.5;
/** The length of a layer that must stay on the canvas, in canvas units. */
const MIN_VISIBLE_LENGTH = 160;

export function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

function roundValue(value) {
  'worklet';
  return Math.round(value * 10000) / 10000;
}

function normalizeDegrees(degrees) {
  'worklet';
  return degrees - 360 * Math.round(degrees / 360);
}

function getSpan([first, second]) {
  'worklet';
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return {
    length: Math.max(Math.hypot(deltaX, deltaY), 1),
    degrees: (Math.atan2(deltaY, deltaX) * 180) / Math.PI,
  };
}

export function getLayerTransform({ x, y, scale, rotation }) {
  return { x, y, scale, rotation };
}

export function rotateVector({ x, y }, degrees) {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function getMidpoint(touches) {
  'worklet';
  const first = touches[0];
  const last = touches[touches.length - 1];
  return { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 };
}

/**
 * Returns the transform that keeps the points of a layer that were under
 * `startTouches` under `touches`. Both arrays have one touch, or both have two.
 */
export function followTouches(startTransform, startTouches, touches) {
  'worklet';
  let scale = startTransform.scale;
  let rotationChange = 0;
  if (touches.length > 1) {
    const startSpan = getSpan(startTouches);
    const span = getSpan(touches);
    scale = clampValue((scale * span.length) / startSpan.length, MIN_LAYER_SCALE, MAX_LAYER_SCALE);
    rotationChange = span.degrees - startSpan.degrees;
  }

  const startPivot = getMidpoint(startTouches);
  const pivot = getMidpoint(touches);
  const scaleChange = scale / startTransform.scale;
  const offset = rotateVector(
    {
      x: (startTransform.x * CANVAS_WIDTH - startPivot.x) * scaleChange,
      y: (startTransform.y * CANVAS_HEIGHT - startPivot.y) * scaleChange,
    },
    rotationChange,
  );
  return {
    x: (pivot.x + offset.x) / CANVAS_WIDTH,
    y: (pivot.y + offset.y) / CANVAS_HEIGHT,
    scale,
    rotation: normalizeDegrees(startTransform.rotation + rotationChange),
  };
}

/** Snaps to the canvas's centre lines and, if `isRotating`, to right angles. */
export function snapTransform(transform, isRotating) {
  'worklet';
  const rightAngle = Math.round(transform.rotation / 90) * 90;
  const snaps = {
    x: Math.abs(transform.x - 0.5) * CANVAS_WIDTH <= SNAP_DISTANCE,
    y: Math.abs(transform.y - 0.5) * CANVAS_HEIGHT <= SNAP_DISTANCE,
    rotation: isRotating && Math.abs(transform.rotation - rightAngle) <= SNAP_DEGREES,
  };
  return {
    snaps,
    transform: {
      x: snaps.x ? 0.5 : transform.x,
      y: snaps.y ? 0.5 : transform.y,
      scale: transform.scale,
      rotation: snaps.rotation ? rightAngle : transform.rotation,
    },
  };
}

/** Applies the document's ranges, and keeps part of a layer of `size` on the canvas. */
export function constrainTransform(transform, size) {
  'worklet';
  const scale = clampValue(transform.scale, MIN_LAYER_SCALE, MAX_LAYER_SCALE);
  const radius = (Math.min(size.width, size.height) * scale) / 2;
  const overhang = Math.max(radius - MIN_VISIBLE_LENGTH, 0);
  const overhangX = Math.min(overhang / CANVAS_WIDTH, MAX_LAYER_OVERHANG);
  const overhangY = Math.min(overhang / CANVAS_HEIGHT, MAX_LAYER_OVERHANG);
  return {
    x: roundValue(clampValue(transform.x, -overhangX, 1 + overhangX)),
    y: roundValue(clampValue(transform.y, -overhangY, 1 + overhangY)),
    scale: roundValue(scale),
    rotation: roundValue(normalizeDegrees(transform.rotation)),
  };
}
