import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme';
import { useSvgId } from './useSvgId';

const END_POINTS = {
  diagonal: { x2: '1', y2: '1' },
  vertical: { x2: '0', y2: '1' },
};

/** Fills its parent with two or more opaque `colors`, by default the brand's. */
export function Gradient({ colors, direction = 'diagonal' }) {
  const theme = useTheme();
  const gradientId = useSvgId();
  const stopColors = colors ?? [theme.colors.gradientStart, theme.colors.gradientEnd];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" {...END_POINTS[direction]}>
            {stopColors.map((color, index) => (
              <Stop key={index} offset={index / (stopColors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
});
