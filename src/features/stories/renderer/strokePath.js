/** Returns the path of a stroke's first point, which round caps draw as a dot. */
export function startStrokePath(x, y) {
  'worklet';
  return `M${x} ${y}l0.01 0`;
}

/** Returns the curve that bends around one point and ends midway to the next. */
export function getStrokeSegment(x, y, nextX, nextY) {
  'worklet';
  return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
}

/** Returns smoothed SVG path data for `points`, `[x0, y0, x1, y1, …]`. */
export function getStrokePath(points) {
  let path = startStrokePath(points[0], points[1]);
  for (let index = 0; index + 3 < points.length; index += 2) {
    path += getStrokeSegment(...points.slice(index, index + 4));
  }
  return `${path}L${points.slice(-2).join(' ')}`;
}

export const STROKE_PATH_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};
