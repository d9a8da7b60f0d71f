import { useState } from 'react';
import { makeMutable } from 'react-native-reanimated';

/** Returns the shared values that gestures write and that guides and controls animate from. */
export function useGestureFeedback() {
  const [feedback] = useState(() => ({
    isInteracting: makeMutable(false),
    isMovingLayer: makeMutable(false),
    isSnappedX: makeMutable(false),
    isSnappedY: makeMutable(false),
    rotationGuide: makeMutable(null),
    layerIdToDelete: makeMutable(null),
  }));
  return feedback;
}
