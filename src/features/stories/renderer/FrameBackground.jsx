import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../../../design-system';
import { parseBackground } from '../document/queries';

/** Fills its parent with a frame's `background`. */
export const FrameBackground = memo(function FrameBackground({ background }) {
  const colors = parseBackground(background);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[0] }]}>
      {colors.length > 1 && <Gradient colors={colors} direction="vertical" />}
    </View>
  );
});
