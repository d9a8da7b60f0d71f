import { View } from 'react-native';

import {
  createThemedStyles,
  describeChange,
  Gradient,
  Icon,
  Pressable,
  Text,
  TrendBadge,
} from '../../../design-system';
import { useWorkspace } from '../../../stores/session';
import { formatRoundedMoney } from '../../../utils/money';
import { MISSING_VALUE } from '../../../utils/numbers';
import { getWeekBars } from '../week';

const BARS_HEIGHT = 46;
const MAX_FIGURE_LENGTH_BESIDE_BARS = 8;
const COMPARISON_LABEL = 'vs this time last week';
const NOT_CONNECTED_LABEL = 'Connect your shop to see it';

function WeekBars({ days }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.week}>
      {getWeekBars(days).map(({ initial, isToday, offset, length }, index) => (
        <View key={index} style={styles.day}>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                length === 0 && styles.emptyBar,
                isToday && styles.todayBar,
                { bottom: offset * BARS_HEIGHT, height: length * BARS_HEIGHT },
              ]}
            />
          </View>
          <Text
            variant="badge"
            weight={isToday ? 'bold' : 'regular'}
            color="onPrimarySecondary"
            allowFontScaling={false}
          >
            {initial}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function IncomeTile({ income, isShopConnected, onPress }) {
  const styles = useStyles();
  const workspace = useWorkspace();
  const figure = isShopConnected ? formatRoundedMoney(income.netMinor, workspace) : MISSING_VALUE;
  const description = isShopConnected
    ? `${figure}, ${describeChange(income.changeRatio)} ${COMPARISON_LABEL}`
    : NOT_CONNECTED_LABEL;

  return (
    <Pressable aria-label={`Net income, ${description}`} onPress={onPress} style={styles.tile}>
      <Gradient />
      <View style={styles.heading}>
        <Text variant="name" color="onPrimarySecondary">
          Net income
        </Text>
        <Icon name="chevron-right" color="onPrimarySecondary" />
      </View>
      <View style={styles.body}>
        <View style={styles.figures}>
          <Text
            variant={figure.length > MAX_FIGURE_LENGTH_BESIDE_BARS ? 'figureMedium' : 'figure'}
            color="onPrimary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {figure}
          </Text>
          <View style={styles.comparison}>
            {isShopConnected && <TrendBadge change={income.changeRatio} tone="onPrimary" />}
            <Text variant="caption" color="onPrimarySecondary" style={styles.comparisonLabel}>
              {isShopConnected ? COMPARISON_LABEL : NOT_CONNECTED_LABEL}
            </Text>
          </View>
        </View>
        <WeekBars days={income.days} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  body: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  figures: { flex: 1, gap: spacing.sm },
  comparison: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  comparisonLabel: { flex: 1 },
  week: { width: '33%', maxWidth: 120, flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: { width: '70%', height: BARS_HEIGHT },
  bar: {
    position: 'absolute',
    width: '100%',
    minHeight: 4,
    borderRadius: 4,
    backgroundColor: colors.onPrimary,
    opacity: 0.55,
  },
  emptyBar: { opacity: 0.25 },
  todayBar: { opacity: 1 },
}));
