import { createLayer } from './factories';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './format';
import { findLayer, putLayer } from './operations';

function translateStroke(stroke, offsetX, offsetY) {
  return {
    ...stroke,
    points: stroke.points.map((value, index) => value + (index % 2 === 0 ? offsetX : offsetY)),
  };
}

function getStrokeBounds(strokes) {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const { points, width } of strokes) {
    const margin = Math.ceil(width / 2) + 1;
    for (let index = 0; index < points.length; index += 2) {
      bounds.left = Math.min(bounds.left, points[index] - margin);
      bounds.right = Math.max(bounds.right, points[index] + margin);
      bounds.top = Math.min(bounds.top, points[index + 1] - margin);
      bounds.bottom = Math.max(bounds.bottom, points[index + 1] + margin);
    }
  }
  return bounds;
}

function getCanvasStrokes({ x, y, payload }) {
  const left = Math.round(x * CANVAS_WIDTH - payload.width / 2);
  const top = Math.round(y * CANVAS_HEIGHT - payload.height / 2);
  return payload.strokes.map((stroke) => translateStroke(stroke, left, top));
}

/** Creates the smallest layer that contains `strokes`, given in canvas coordinates. */
function createDrawingLayer(strokes) {
  const { left, top, right, bottom } = getStrokeBounds(strokes);
  return createLayer(
    'drawing',
    {
      width: right - left,
      height: bottom - top,
      strokes: strokes.map((stroke) => translateStroke(stroke, -left, -top)),
    },
    {
      x: (left + right) / 2 / CANVAS_WIDTH,
      y: (top + bottom) / 2 / CANVAS_HEIGHT,
    },
  );
}

/**
 * Adds `stroke`, given in canvas coordinates, to the drawing `layerId`, which
 * is created if absent. An existing drawing must have `scale` 1 and `rotation` 0.
 */
export function addStroke(frame, layerId, stroke) {
  const drawing = findLayer(frame, layerId);
  const strokes = drawing ? [...getCanvasStrokes(drawing), stroke] : [stroke];
  return putLayer(frame, { ...createDrawingLayer(strokes), id: layerId });
}
