import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../../../app/services';
import { CANVAS_WIDTH } from '../../document/format';
import { findLayer } from '../../document/operations';
import { FrameView } from '../../renderer/FrameView';
import { useLayerGesture } from '../gestures/useLayerGesture';
import { DragGuides } from './DragGuides';
import { EditableLayer } from './EditableLayer';

/** A tap can open the text tool under the finger, which must not receive the same tap. */
function consumeTouch(event) {
  if (event.cancelable) {
    event.preventDefault();
  }
}

/** A frame whose layers can be tapped, dragged, pinched and rotated. */
export function LayerCanvas({
  frame,
  width,
  selectedLayerId,
  hiddenLayerId,
  feedback,
  onLayerPress,
  onBackgroundPress,
  onTransform,
  onDelete,
}) {
  const { haptics } = useServices();
  const unitSize = width / CANVAS_WIDTH;
  const [targetsById, setTargetsById] = useState({});
  const registerTarget = useCallback(
    (target) => setTargetsById((current) => ({ ...current, [target.id]: target })),
    [],
  );
  const targets = useMemo(
    () => frame.layers.map((layer) => targetsById[layer.id]).filter(Boolean),
    [frame.layers, targetsById],
  );

  const gesture = useLayerGesture({
    targets,
    selectedLayerId,
    unitSize,
    feedback,
    onTransform,
    onDelete,
    onSnap: () => haptics.playSelection(),
    onTap: (layerId) => (layerId ? onLayerPress(findLayer(frame, layerId)) : onBackgroundPress()),
  });

  const renderLayer = (layer) =>
    layer.id !== hiddenLayerId && (
      <EditableLayer
        key={layer.id}
        layer={layer}
        unitSize={unitSize}
        isSelected={layer.id === selectedLayerId}
        layerIdToDelete={feedback.layerIdToDelete}
        onTargetChange={registerTarget}
        onActivate={onLayerPress}
        onTransform={onTransform}
      />
    );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="story-canvas" collapsable={false} onTouchEnd={consumeTouch}>
        <FrameView frame={frame} width={width} renderLayer={renderLayer} />
        <DragGuides feedback={feedback} unitSize={unitSize} />
      </View>
    </GestureDetector>
  );
}
