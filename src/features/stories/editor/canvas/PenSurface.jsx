import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../../document/format';
import { getFrameSize } from '../../renderer/geometry';
import { STROKE_PATH_PROPS } from '../../renderer/strokePath';
import { usePenGesture } from '../gestures/usePenGesture';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Covers the canvas and draws the stroke in progress with `pen`, `{color, width}`. */
export function PenSurface({ width, pen, feedback, onStroke }) {
  const { gesture, path } = usePenGesture({
    unitSize: width / CANVAS_WIDTH,
    feedback,
    onStroke: (points) => onStroke({ ...pen, points }),
  });
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View accessible aria-label="Drawing area" collapsable={false}>
          <Svg {...getFrameSize(width)} viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
            <AnimatedPath
              animatedProps={animatedProps}
              stroke={pen.color}
              strokeWidth={pen.width}
              {...STROKE_PATH_PROPS}
            />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}
