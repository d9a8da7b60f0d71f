import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  anchorManipulation,
  cancelManipulation,
  findTarget,
  hasReachedSnap,
  IDLE_MANIPULATION,
  moveManipulation,
} from './manipulation';

function getCanvasTouches(event, unitSize) {
  'worklet';
  return event.allTouches
    .map(({ id, x, y }) => ({ id, x: x / unitSize, y: y / unitSize }))
    .sort((first, second) => first.id - second.id)
    .slice(0, 2);
}

/**
 * Drags, pinches and rotates layers on the UI thread. One gesture covers the
 * whole canvas, so a second finger counts wherever it lands. React learns of a
 * movement only once, through `onTransform`, when the last finger lifts.
 *
 * `feedback` holds the shared values that guides and controls animate from.
 */
export function useLayerGesture({
  targets,
  selectedLayerId,
  unitSize,
  feedback,
  onTap,
  onSnap,
  onTransform,
  onDelete,
}) {
  const manipulation = useSharedValue(IDLE_MANIPULATION);

  const publishState = (state) => {
    'worklet';
    manipulation.set(state);
    const isMoving = state.transform !== null;
    feedback.isInteracting.set(isMoving);
    feedback.isMovingLayer.set(isMoving);
    feedback.isSnappedX.set(state.snaps.x);
    feedback.isSnappedY.set(state.snaps.y);
    feedback.rotationGuide.set(state.snaps.rotation ? state.transform : null);
    feedback.layerIdToDelete.set(state.isOverDeleteTarget ? state.layerId : null);
  };

  // The pan recogniser only delimits the gesture; the raw touches drive it.
  return usePanGesture({
    testID: 'layer-gesture',
    minDistance: 0,
    onTouchesDown: (event) => {
      'worklet';
      const touches = getCanvasTouches(event, unitSize);
      publishState(anchorManipulation(manipulation.get(), touches, targets, selectedLayerId));
    },
    onTouchesMove: (event) => {
      'worklet';
      const previousState = manipulation.get();
      const touches = getCanvasTouches(event, unitSize);
      const state = moveManipulation(previousState, touches, targets, selectedLayerId);
      publishState(state);
      if (state.transform !== null) {
        findTarget(targets, state.layerId)?.transform.set(state.transform);
      }
      if (hasReachedSnap(previousState, state)) {
        scheduleOnRN(onSnap);
      }
    },
    onTouchesCancel: () => {
      'worklet';
      // iOS can report the cancellation after `onFinalize`, when there is nothing left to cancel.
      if (manipulation.get().startTouches.length > 0) {
        publishState(cancelManipulation(manipulation.get()));
      }
    },
    onFinalize: () => {
      'worklet';
      const state = manipulation.get();
      publishState(IDLE_MANIPULATION);
      if (state.isOverDeleteTarget) {
        scheduleOnRN(onDelete, state.layerId);
      } else if (state.transform !== null) {
        scheduleOnRN(onTransform, state.layerId, state.transform);
      } else if (!state.hasMoved && state.startTouches.length > 0) {
        scheduleOnRN(onTap, state.layerId);
      }
    },
  });
}
