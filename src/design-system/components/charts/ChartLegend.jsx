import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createThemedStyles, useTheme } from '../../theme';
import { Text } from '../Text';
import { COMPARISON_DASHES } from './ChartLayers';

/** Names the solid series and the dashed comparison of a `TimeSeriesChart`. */
export function ChartLegend({ label, comparisonLabel }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.entry}>
        <View style={styles.swatch} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
      <View style={styles.entry}>
        <Svg width={20} height={4}>
          <Line
            x1={0}
            x2={20}
            y1={2}
            y2={2}
            stroke={colors.warning}
            strokeWidth={2}
            strokeDasharray={COMPARISON_DASHES}
          />
        </Svg>
        <Text variant="caption" color="textSecondary">
          {comparisonLabel}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.accent },
}));
