import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent', size = 32, style }) {
  const { foreground, tint } = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.32 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: tint }, style]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
