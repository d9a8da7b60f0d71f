import { useLayoutEffect, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { MAX_POINTS_PER_STROKE } from '../../document/format';
import { getStrokeSegment, startStrokePath } from '../../renderer/strokePath';

/** In canvas units. Closer samples are mostly finger jitter. */
const MIN_POINT_DISTANCE = 6;

/**
 * Records pen strokes on the UI thread. `path` is the SVG path data of the
 * stroke in progress; `onStroke(points)` receives it when the finger lifts.
 */
export function usePenGesture({ unitSize, feedback, onStroke }) {
  const points = useSharedValue([]);
  const path = useSharedValue('');
  const [strokeCount, setStrokeCount] = useState(0);

  // The finished path stays until React has drawn its replacement, to avoid a flicker.
  useLayoutEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (points.get().length === 0) {
        path.set('');
      }
    });
  }, [strokeCount, path, points]);

  const finishStroke = (strokePoints) => {
    onStroke(strokePoints);
    setStrokeCount((count) => count + 1);
  };

  const startStroke = (x, y) => {
    'worklet';
    points.set([x, y]);
    path.set(startStrokePath(x, y));
  };

  const addPoint = (event) => {
    'worklet';
    const x = Math.round(event.x / unitSize);
    const y = Math.round(event.y / unitSize);
    const strokePoints = points.get();
    if (strokePoints.length === 0) {
      startStroke(x, y);
      return;
    }
    const [lastX, lastY] = strokePoints.slice(-2);
    if (Math.hypot(x - lastX, y - lastY) < MIN_POINT_DISTANCE) {
      return;
    }
    feedback.isInteracting.set(true);
    points.modify((values) => {
      'worklet';
      values.push(x, y);
      return values;
    });
    path.set(path.get() + getStrokeSegment(lastX, lastY, x, y));
    if (points.get().length === MAX_POINTS_PER_STROKE * 2) {
      scheduleOnRN(finishStroke, points.get());
      startStroke(x, y);
    }
  };

  const gesture = usePanGesture({
    testID: 'pen-gesture',
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: () => {
      'worklet';
      const strokePoints = points.get();
      points.set([]);
      feedback.isInteracting.set(false);
      if (strokePoints.length > 0) {
        scheduleOnRN(finishStroke, strokePoints);
      }
    },
  });

  return { gesture, path };
}
