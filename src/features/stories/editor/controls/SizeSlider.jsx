import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { MIN_TOUCH_TARGET, radii, useTheme } from '../../../../design-system';
import { editorColors } from '../editorColors';
import { clampValue } from '../gestures/transformMath';

const MAX_TRACK_HEIGHT = 160;
const TRACK_WIDTH = 14;
const TRACK_PATH = `M0 4Q0 0 4 0H10Q14 0 14 4L8 ${MAX_TRACK_HEIGHT}H6Z`;
const THUMB_SIZE = 24;
const ACCESSIBILITY_STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A vertical slider for an integer `value`, with `maximum` at the top. It is no
 * taller than `maxHeight`, so that it fits above the keyboard of a small phone.
 */
export function SizeSlider({ label, value, minimum, maximum, maxHeight = Infinity, onChange }) {
  const { shadows } = useTheme();
  const trackHeight = clampValue(maxHeight - THUMB_SIZE, THUMB_SIZE, MAX_TRACK_HEIGHT);
  const range = maximum - minimum;

  function changeValue(unclampedValue) {
    const newValue = Math.round(clampValue(unclampedValue, minimum, maximum));
    if (newValue !== value) {
      onChange(newValue);
    }
  }

  const followFinger = ({ y }) =>
    changeValue(maximum - ((y - THUMB_SIZE / 2) / trackHeight) * range);
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onBegin: followFinger,
    onUpdate: followFinger,
  });

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const direction = actionName === 'increment' ? 1 : -1;
    changeValue(value + (direction * range) / ACCESSIBILITY_STEP_COUNT);
  }

  const thumbTop = ((maximum - value) / range) * trackHeight;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        style={[styles.slider, { height: trackHeight + THUMB_SIZE }]}
      >
        <Svg
          width={TRACK_WIDTH}
          height={trackHeight}
          viewBox={`0 0 ${TRACK_WIDTH} ${MAX_TRACK_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path
            d={TRACK_PATH}
            fill={editorColors.sliderTrack}
            stroke={editorColors.sliderOutline}
          />
        </Svg>
        <View style={[styles.thumb, { top: thumbTop, boxShadow: shadows.raised }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    width: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 1,
    borderColor: editorColors.sliderOutline,
    borderRadius: radii.full,
    backgroundColor: editorColors.foreground,
  },
});
