import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 60_000;
// Smaller differences are response latency rather than clock drift.
const OFFSET_TOLERANCE_MS = 2_000;

const listeners = new Set();
let offsetMs = 0;
let lastTickTime = null;
let stopTicking = null;

/** Returns the current time on the server's clock, as a Date. */
export function getServerNow() {
  return new Date(Date.now() + offsetMs);
}

function emitTick() {
  lastTickTime = null;
  listeners.forEach((listener) => listener());
}

export function recordServerTime(serverTimeMs) {
  const measuredOffsetMs = serverTimeMs - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
    offsetMs = measuredOffsetMs;
    emitTick();
  }
}

function startTicking() {
  const intervalId = setInterval(emitTick, TICK_INTERVAL_MS);
  // Timers are suspended while the app is in the background.
  const unsubscribeFromFocus = focusManager.subscribe(emitTick);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromFocus();
    lastTickTime = null;
  };
}

function subscribeToTicks(listener) {
  if (listeners.size === 0) {
    stopTicking = startTicking();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopTicking();
    }
  };
}

function getLastTickTime() {
  lastTickTime ??= getServerNow();
  return lastTickTime;
}

/**
 * Returns the server's time as a Date, updated each minute by one shared timer.
 * A timestamp that has just arrived can therefore be up to a minute after it.
 */
export function useNow() {
  return useSyncExternalStore(subscribeToTicks, getLastTickTime);
}
