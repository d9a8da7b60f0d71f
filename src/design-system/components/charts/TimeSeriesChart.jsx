import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';

import { formatWeekdayDate } from '../../../utils/dates';
import { Text } from '../Text';
import { createChartGeometry } from './chartGeometry';
import { Axes, BarSeries, ComparisonSeries, LineSeries, ScrubCursor } from './ChartLayers';
import { describeRange } from './describeRange';

const CHART_HEIGHT = 168;
const HOLD_DELAY_MS = 140;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A hold or a horizontal drag scrubs; a vertical drag still scrolls the page. */
function useScrubGesture(onScrub, onRelease) {
  const handleScrub = (event) => onScrub(event.x);
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: handleScrub,
    onUpdate: handleScrub,
    onDeactivate: onRelease,
  });
  const hold = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: HOLD_DELAY_MS,
    onActivate: handleScrub,
    onUpdate: handleScrub,
    onDeactivate: onRelease,
  });

  return useCompetingGestures(drag, hold);
}

function describePoint({ date, value }, formatValue) {
  return `${formatWeekdayDate(date)}: ${value === null ? 'no data' : formatValue(value)}`;
}

/**
 * A daily chart of `points`, each `{ date, value, previousValue? }` with integer
 * or null values. `kind` is 'bar' or 'line'. Scrubbing calls `onSelectIndex`,
 * with null on release. A screen reader speaks `summary` and the extremes, and
 * steps by day. `emptyLabel` shows over a plot with nothing but zeros and gaps.
 */
export function TimeSeriesChart({
  points,
  kind,
  includesZero = true,
  summary,
  emptyLabel,
  formatTick,
  formatValue,
  selectedIndex,
  onSelectIndex,
}) {
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () =>
      createChartGeometry({
        points,
        width,
        height: CHART_HEIGHT,
        includesZero,
        formatTick,
        formatValue,
      }),
    [points, width, includesZero, formatTick, formatValue],
  );
  const gesture = useScrubGesture(
    (x) => onSelectIndex(geometry.getIndexAt(x)),
    () => onSelectIndex(null),
  );
  const selectedPoint = points[selectedIndex];
  const isEmpty = points.every((point) => !point.value && !point.previousValue);
  const Series = kind === 'bar' ? BarSeries : LineSeries;

  // Stepping past either end clears the selection.
  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const nextIndex =
      actionName === 'increment' ? (selectedIndex ?? -1) + 1 : (selectedIndex ?? points.length) - 1;
    onSelectIndex(points[nextIndex] ? nextIndex : null);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // On iOS, `role="slider"` does not set the trait that enables the step gestures.
        accessibilityRole="adjustable"
        aria-label={`${summary} ${describeRange(points, formatValue)}`}
        aria-valuetext={selectedPoint ? describePoint(selectedPoint, formatValue) : 'Whole period'}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg aria-hidden width={width} height={CHART_HEIGHT}>
            <Axes points={points} geometry={geometry} />
            <G opacity={selectedPoint && kind === 'bar' ? 0.45 : 1}>
              <Series points={points} geometry={geometry} />
            </G>
            <ComparisonSeries points={points} geometry={geometry} />
            {selectedPoint && (
              <ScrubCursor point={selectedPoint} index={selectedIndex} geometry={geometry} />
            )}
          </Svg>
        )}
        {isEmpty && (
          <Text variant="secondary" color="textTertiary" align="center" style={styles.emptyLabel}>
            {emptyLabel}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  emptyLabel: { position: 'absolute', top: '32%', left: 0, right: 0 },
});
