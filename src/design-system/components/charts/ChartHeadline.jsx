import { StyleSheet, View } from 'react-native';

import { spacing } from '../../tokens/layout';
import { Text } from '../Text';

/** The figure above a chart, with a `badge` and a `caption` that put it in context. */
export function ChartHeadline({ figure, badge, caption }) {
  return (
    <View style={styles.headline}>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {figure}
      </Text>
      <View style={styles.context}>
        {badge}
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { marginBottom: spacing.sm },
  // Two caption lines fit, so the chart does not move when scrubbing changes the text.
  context: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 32 },
  caption: { flex: 1 },
});
