import { setTimeout as sleep } from 'node:timers/promises';

const MOVE_STEP_COUNT = 12;
const FRAME_INTERVAL_MS = 16;
const LONG_PRESS_DURATION_MS = 700;

/** Resolves a locator to its centre. A point is returned unchanged. */
async function resolvePoint(target) {
  if ('x' in target) {
    return target;
  }
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touch gestures through the DevTools protocol. A target is a locator or `{x, y}`. */
export function createTouch(cdpSession) {
  function dispatchTouchEvent(type, points) {
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    return cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** `getPoints` maps the gesture's progress, from 0 to 1, to the position of each finger. */
  async function performGesture(getPoints, { holdMs = 0, onBeforeRelease } = {}) {
    await dispatchTouchEvent('touchStart', getPoints(0));
    await sleep(holdMs);
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      await dispatchTouchEvent('touchMove', getPoints(step / MOVE_STEP_COUNT));
      await sleep(FRAME_INTERVAL_MS);
    }
    await onBeforeRelease?.();
    await dispatchTouchEvent('touchEnd', []);
  }

  async function drag(target, { dx = 0, dy = 0, ...options }) {
    const { x, y } = await resolvePoint(target);
    await performGesture((progress) => [{ x: x + dx * progress, y: y + dy * progress }], options);
  }

  async function longPress(target, { onBeforeRelease } = {}) {
    await dispatchTouchEvent('touchStart', [await resolvePoint(target)]);
    await sleep(LONG_PRESS_DURATION_MS);
    await onBeforeRelease?.();
    await dispatchTouchEvent('touchEnd', []);
  }

  /** Two fingers start `radius` points to each side of the target and turn clockwise. */
  async function pinchAndRotate(target, { scale = 1, degrees = 0, radius = 30, ...options }) {
    const { x, y } = await resolvePoint(target);
    await performGesture((progress) => {
      const distance = radius * (1 + (scale - 1) * progress);
      const angle = (degrees * progress * Math.PI) / 180;
      return [-1, 1].map((side) => ({
        x: x + side * distance * Math.cos(angle),
        y: y + side * distance * Math.sin(angle),
      }));
    }, options);
  }

  return { drag, longPress, pinchAndRotate };
}
