/**
 * The state of one drag, pinch and rotation, from the first finger down to the
 * last finger up. Touches are `{id, x, y}` in canvas units.
 */
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../../document/format';
import { findTouchedLayerId } from './hitTesting';
import { constrainTransform, followTouches, snapTransform } from './transformMath';

/** A touch that travels less than this is a tap. */
const TAP_SLOP = 18;
const DELETE_RADIUS = 130;

export const DELETE_TARGET = { x: CANVAS_WIDTH / 2, y: CANVAS_HEIGHT - 170 };

export const IDLE_MANIPULATION = {
  layerId: null,
  startTouches: [],
  startTransform: null,
  transform: null,
  hasMoved: false,
  isOverDeleteTarget: false,
  snaps: { x: false, y: false, rotation: false },
};

function getDistance(first, second) {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function findTarget(targets, layerId) {
  'worklet';
  return targets.find((target) => target.id === layerId);
}

/**
 * Measures later movement from `touches`, so that adding or lifting a finger
 * does not make the layer jump. The layer is fixed once it has moved.
 */
export function anchorManipulation(state, touches, targets, selectedLayerId) {
  'worklet';
  const layerId =
    state.transform === null
      ? findTouchedLayerId(targets, touches, selectedLayerId)
      : state.layerId;
  const target = findTarget(targets, layerId);
  return {
    ...state,
    layerId,
    startTouches: touches,
    startTransform: target ? target.transform.get() : null,
    hasMoved: state.hasMoved || touches.length > 1,
  };
}

export function moveManipulation(state, touches, targets, selectedLayerId) {
  'worklet';
  const { startTouches, startTransform } = state;
  const hasSameFingers =
    touches.length === startTouches.length &&
    touches.every((touch, index) => touch.id === startTouches[index].id);
  if (!hasSameFingers) {
    return anchorManipulation(state, touches, targets, selectedLayerId);
  }
  if (!state.hasMoved && getDistance(touches[0], startTouches[0]) < TAP_SLOP) {
    return state;
  }
  const target = findTarget(targets, state.layerId);
  if (!target) {
    return { ...state, hasMoved: true };
  }

  const isPinch = touches.length > 1;
  const { snaps, transform } = snapTransform(
    followTouches(startTransform, startTouches, touches),
    isPinch,
  );
  // The finger that remains after a pinch, or starts there, has not been dragged to the target.
  const isOverDeleteTarget =
    !isPinch &&
    getDistance(touches[0], DELETE_TARGET) <= DELETE_RADIUS &&
    getDistance(touches[0], startTouches[0]) > DELETE_RADIUS;
  return {
    ...state,
    hasMoved: true,
    isOverDeleteTarget,
    snaps: isOverDeleteTarget ? IDLE_MANIPULATION.snaps : snaps,
    transform: constrainTransform(transform, target.size),
  };
}

/** Touches that the system took, for its back gesture or a call, neither tap nor delete. */
export function cancelManipulation(state) {
  'worklet';
  return { ...state, hasMoved: true, isOverDeleteTarget: false };
}

/** Whether `state` reached a guide or the delete target that `previousState` had not. */
export function hasReachedSnap(previousState, state) {
  'worklet';
  if (previousState.transform === null) {
    return false;
  }
  return (
    (state.isOverDeleteTarget && !previousState.isOverDeleteTarget) ||
    (state.snaps.x && !previousState.snaps.x) ||
    (state.snaps.y && !previousState.snaps.y) ||
    (state.snaps.rotation && !previousState.snaps.rotation)
  );
}
