import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../api/connectivity';
import { Banner, useTheme } from '../design-system';

/**
 * Extends under the status bar. Every screen pads itself by the top inset, so the banner overlaps
 * that padding and moves the screen down by its own text line only.
 */
export function OfflineBanner() {
  const isOnline = useIsOnline();
  const { top } = useSafeAreaInsets();
  const { colors } = useTheme();

  if (isOnline) {
    return null;
  }
  const insetStyle = { paddingTop: top, marginBottom: -top, backgroundColor: colors.warningTint };
  return (
    <View style={[styles.container, insetStyle]}>
      <Banner icon="cloud-off-outline" label="Offline" detail="Showing saved data" />
    </View>
  );
}

const styles = StyleSheet.create({ container: { zIndex: 1 } });
