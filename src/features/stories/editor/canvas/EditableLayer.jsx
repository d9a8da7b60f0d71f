import { memo, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations, radii } from '../../../../design-system';
import {
  getIntrinsicSize,
  getTransformStyle,
  LAYER_CONTAINER_STYLE,
} from '../../renderer/geometry';
import { LayerContent } from '../../renderer/LayerContent';
import { editorColors } from '../editorColors';
import { constrainTransform, getLayerTransform } from '../gestures/transformMath';
import {
  getLayerLabel,
  LAYER_ACCESSIBILITY_ACTIONS,
  TRANSFORM_ACTIONS,
} from './layerAccessibility';

const UNMEASURED_SIZE = { width: 0, height: 0 };
const OUTLINE_MARGIN = 5;
const OUTLINE_WIDTH = 1.25;

/** Divides by `scale`, so that the outline looks the same on any layer. */
function getOutlineStyle(size, scale, unitSize) {
  const margin = OUTLINE_MARGIN / scale;
  return {
    width: size.width * unitSize + 2 * margin,
    height: size.height * unitSize + 2 * margin,
    borderWidth: OUTLINE_WIDTH / scale,
    borderRadius: radii.control / scale,
  };
}

/** A layer whose transform is a shared value, which it passes to `onTargetChange` for gestures. */
export const EditableLayer = memo(function EditableLayer({
  layer,
  unitSize,
  isSelected,
  layerIdToDelete,
  onTargetChange,
  onActivate,
  onTransform,
}) {
  const { id, kind, x, y, scale, rotation } = layer;
  const { strokes } = layer.payload;
  const [textSize, setTextSize] = useState(UNMEASURED_SIZE);
  const size = getIntrinsicSize(layer) ?? textSize;
  const { width, height } = size;
  const transform = useSharedValue(getLayerTransform(layer));

  useLayoutEffect(() => {
    transform.set({ x, y, scale, rotation });
  }, [transform, x, y, scale, rotation]);

  useLayoutEffect(() => {
    onTargetChange({ id, kind, size: { width, height }, strokes, transform });
  }, [onTargetChange, id, kind, width, height, strokes, transform]);

  const opacity = useDerivedValue(() =>
    withTiming(layerIdToDelete.get() === id ? 0.5 : 1, { duration: durations.fast }),
  );
  const animatedStyle = useAnimatedStyle(() => ({
    ...getTransformStyle(transform.get(), unitSize),
    opacity: opacity.get(),
  }));

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') {
      onActivate(layer);
      return;
    }
    const change = TRANSFORM_ACTIONS[actionName].getChange(layer);
    onTransform(id, constrainTransform({ ...getLayerTransform(layer), ...change }, size));
  }

  return (
    <Animated.View style={[LAYER_CONTAINER_STYLE, animatedStyle]}>
      <LayerContent layer={layer} unitSize={unitSize} onTextMeasure={setTextSize} />
      <View
        accessible
        role="button"
        aria-label={getLayerLabel(layer)}
        aria-selected={isSelected}
        accessibilityActions={LAYER_ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[
          styles.outline,
          getOutlineStyle(size, scale, unitSize),
          isSelected && styles.selectedOutline,
        ]}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderStyle: 'dashed', borderColor: 'transparent' },
  selectedOutline: {
    borderColor: editorColors.foreground,
    boxShadow: `0 0 0 1px ${editorColors.outlineShadow}`,
  },
});
