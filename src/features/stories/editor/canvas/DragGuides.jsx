import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, Icon, radii, useTheme } from '../../../../design-system';
import { CANVAS_HEIGHT, SAFE_AREA_BOTTOM, SAFE_AREA_TOP } from '../../document/format';
import { getTransformStyle } from '../../renderer/geometry';
import { editorColors } from '../editorColors';
import { DELETE_TARGET } from '../gestures/manipulation';
import { useFadeStyle } from './useFadeStyle';

const DELETE_TARGET_SIZE = 48;
const GUIDE_WIDTH = 1.5;

function RotationGuide({ rotationGuide, unitSize }) {
  const style = useAnimatedStyle(() => {
    const transform = rotationGuide.get();
    return transform
      ? { ...getTransformStyle({ ...transform, scale: 1 }, unitSize), opacity: 1 }
      : { opacity: 0 };
  });
  return <Animated.View style={[styles.rotationGuide, style]} />;
}

function DeleteTarget({ layerIdToDelete, unitSize }) {
  const { dangerFill, mediaScrim } = useTheme().colors;
  const style = useAnimatedStyle(() => {
    const isActive = layerIdToDelete.get() !== null;
    return {
      backgroundColor: isActive ? dangerFill : mediaScrim,
      transform: [{ scale: withTiming(isActive ? 1.35 : 1, { duration: durations.fast }) }],
    };
  });
  const top = DELETE_TARGET.y * unitSize - DELETE_TARGET_SIZE / 2;

  return (
    <Animated.View style={[styles.deleteTarget, { top }, style]}>
      <Icon name="trash-can-outline" size={24} color="onPrimary" />
    </Animated.View>
  );
}

/** Shown while a layer moves: the areas that the network covers, snap lines, the delete target. */
export const DragGuides = memo(function DragGuides({ feedback, unitSize }) {
  const guidesStyle = useFadeStyle(feedback.isMovingLayer);
  const verticalGuideStyle = useFadeStyle(feedback.isSnappedX);
  const horizontalGuideStyle = useFadeStyle(feedback.isSnappedY);
  const bottomAreaHeight = (CANVAS_HEIGHT - SAFE_AREA_BOTTOM) * unitSize;

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.guides, guidesStyle]}>
      <View style={[styles.unsafeArea, styles.topArea, { height: SAFE_AREA_TOP * unitSize }]} />
      <View style={[styles.unsafeArea, styles.bottomArea, { height: bottomAreaHeight }]} />
      <Animated.View style={[styles.centerGuide, styles.verticalGuide, verticalGuideStyle]} />
      <Animated.View style={[styles.centerGuide, styles.horizontalGuide, horizontalGuideStyle]} />
      <RotationGuide rotationGuide={feedback.rotationGuide} unitSize={unitSize} />
      <DeleteTarget layerIdToDelete={feedback.layerIdToDelete} unitSize={unitSize} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  guides: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  unsafeArea: {
    position: 'absolute',
    width: '100%',
    borderColor: editorColors.sliderTrack,
    backgroundColor: editorColors.unsafeArea,
  },
  topArea: { top: 0, borderBottomWidth: 1 },
  bottomArea: { bottom: 0, borderTopWidth: 1 },
  centerGuide: { position: 'absolute', backgroundColor: editorColors.centerGuide },
  verticalGuide: { width: GUIDE_WIDTH, height: '100%' },
  horizontalGuide: { width: '100%', height: GUIDE_WIDTH },
  rotationGuide: {
    position: 'absolute',
    width: '400%',
    height: GUIDE_WIDTH,
    backgroundColor: editorColors.rotationGuide,
  },
  deleteTarget: {
    position: 'absolute',
    width: DELETE_TARGET_SIZE,
    height: DELETE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: GUIDE_WIDTH,
    borderColor: editorColors.foreground,
    borderRadius: radii.full,
  },
});
