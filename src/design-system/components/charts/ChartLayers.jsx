import { memo } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';

import { formatDayMonth } from '../../../utils/dates';
import { useTheme } from '../../theme';
import { useSvgId } from '../useSvgId';
import { getAreaPath, getBars, getIsolatedIndexes, getLinePath } from './chartGeometry';

export const COMPARISON_DASHES = '3 4';

const LABEL_FONT_SIZE = 11;
// Narrower bars are lighter, so that the dashed comparison stays legible over them.
const MIN_OPAQUE_BAR_WIDTH = 4;

function getDateLabelPosition(index, pointCount, { getX, plotWidth, slotWidth }) {
  const fitsInSlot = slotWidth >= 36;
  if (!fitsInSlot && index === 0) {
    return { x: 0, textAnchor: 'start' };
  }
  if (!fitsInSlot && index === pointCount - 1) {
    return { x: plotWidth, textAnchor: 'end' };
  }
  return { x: getX(index), textAnchor: 'middle' };
}

export const Axes = memo(function Axes({ points, geometry }) {
  const { colors, fonts } = useTheme();
  const labelProps = {
    fill: colors.textTertiary,
    fontFamily: fonts.regular,
    fontSize: LABEL_FONT_SIZE,
  };

  return (
    <G>
      {geometry.ticks.map(({ value, label, y }) => (
        <G key={value}>
          <Line
            x1={0}
            x2={geometry.plotWidth}
            y1={y}
            y2={y}
            stroke={value === 0 ? colors.borderStrong : colors.border}
          />
          <Text x={geometry.width} y={y + 4} textAnchor="end" {...labelProps}>
            {label}
          </Text>
        </G>
      ))}
      {geometry.dateLabelIndexes.map((index) => (
        <Text
          key={index}
          y={geometry.height - 4}
          {...getDateLabelPosition(index, points.length, geometry)}
          {...labelProps}
        >
          {formatDayMonth(points[index].date)}
        </Text>
      ))}
    </G>
  );
});

export const BarSeries = memo(function BarSeries({ points, geometry }) {
  const { colors } = useTheme();
  const values = points.map((point) => point.value);

  return getBars(values, geometry).map(({ index, isNegative, ...rectangle }) => (
    <Rect
      key={index}
      {...rectangle}
      rx={Math.min(5, rectangle.width / 2.5, rectangle.height / 2)}
      opacity={rectangle.width < MIN_OPAQUE_BAR_WIDTH ? 0.6 : 1}
      fill={isNegative ? colors.danger : colors.accent}
    />
  ));
});

export const LineSeries = memo(function LineSeries({ points, geometry }) {
  const { colors } = useTheme();
  const gradientId = useSvgId();
  const values = points.map((point) => point.value);

  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={getAreaPath(values, geometry)} fill={`url(#${gradientId})`} />
      <SeriesLine values={values} geometry={geometry} color={colors.accent} strokeWidth={2.25} />
    </G>
  );
});

export const ComparisonSeries = memo(function ComparisonSeries({ points, geometry }) {
  const { colors } = useTheme();

  return (
    <SeriesLine
      values={points.map((point) => point.previousValue)}
      geometry={geometry}
      color={colors.warning}
      strokeWidth={1.5}
      strokeDasharray={COMPARISON_DASHES}
    />
  );
});

function SeriesLine({ values, geometry, color, ...strokeProps }) {
  return (
    <G>
      <Path
        d={getLinePath(values, geometry)}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...strokeProps}
      />
      {getIsolatedIndexes(values).map((index) => (
        <Circle
          key={index}
          cx={geometry.getX(index)}
          cy={geometry.getY(values[index])}
          r={3}
          fill={color}
        />
      ))}
    </G>
  );
}

export function ScrubCursor({ point, index, geometry }) {
  const { colors } = useTheme();
  const x = geometry.getX(index);
  const markers = [
    { value: point.previousValue, color: colors.warning, radius: 4 },
    { value: point.value, color: point.value < 0 ? colors.danger : colors.accent, radius: 5.5 },
  ].filter((marker) => typeof marker.value === 'number');

  return (
    <G>
      <Line x1={x} x2={x} y1={0} y2={geometry.plotBottom} stroke={colors.textTertiary} />
      {markers.map(({ value, color, radius }) => (
        <Circle
          key={color}
          cx={x}
          cy={geometry.getY(value)}
          r={radius}
          fill={color}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}
