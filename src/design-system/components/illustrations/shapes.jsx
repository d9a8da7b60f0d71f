import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

/** Each `color` in this module is a key of `theme.colors`. */
export function Panel({ color = 'surfaceRaised', rx = 12, ...rectProps }) {
  const { colors } = useTheme();

  return (
    <Rect
      rx={rx}
      fill={colors[color]}
      stroke={colors.borderStrong}
      strokeWidth={1.25}
      {...rectProps}
    />
  );
}

export function Bar({ color = 'accent', height = 5, ...rectProps }) {
  const { colors } = useTheme();

  return <Rect height={height} rx={Math.min(4, height / 2)} fill={colors[color]} {...rectProps} />;
}

export function TextLines({ x, y, width }) {
  return (
    <>
      <Bar x={x} y={y} width={width * 0.6} color="textTertiary" opacity={0.6} />
      <Bar x={x} y={y + 10} width={width} color="textTertiary" opacity={0.28} />
    </>
  );
}

export function Dot({ color, ...circleProps }) {
  const { colors } = useTheme();

  return <Circle fill={colors[color]} {...circleProps} />;
}

export function Shape({ color, ...pathProps }) {
  const { colors } = useTheme();

  return <Path fill={colors[color]} {...pathProps} />;
}

export function Stroke({ color = 'accent', width = 2.5, ...pathProps }) {
  const { colors } = useTheme();

  return (
    <Path
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}

/** A solid disc at (`x`, `y`) with the path `glyph`, drawn around the origin. */
export function Emblem({ x, y, glyph, color = 'primary' }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Dot r={18} color="accentTint" />
      <Dot r={15} color={color} />
      <Stroke d={glyph} color="onPrimary" />
    </G>
  );
}

export function Sparkle({ x, y, scale = 1, color = 'accent' }) {
  return (
    <Shape
      d="M0-7Q1-1 7 0 1 1 0 7-1 1-7 0-1-1 0-7z"
      color={color}
      transform={`translate(${x} ${y}) scale(${scale})`}
    />
  );
}

export function Person({ x, y, tone }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Dot r={12} color={`${tone}Tint`} />
      <Dot cy={-3} r={3.6} color={tone} />
      <Shape d="M-6.5 7a6.5 5.2 0 0 1 13 0z" color={tone} />
    </G>
  );
}
