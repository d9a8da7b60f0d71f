import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';

/** `value` is a fraction, clamped to 0–1. Without `label` the bar is decorative. */
export function ProgressBar({ value, tone = 'accent', label, style }) {
  const styles = useStyles();
  const { foreground } = useTheme().tones[tone];
  const percent = Math.min(1, Math.max(0, value)) * 100;
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      }
    : { 'aria-hidden': true };

  return (
    <View style={[styles.track, style]} {...accessibilityProps}>
      {percent > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: foreground }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.controlFill },
  fill: { height: '100%', minWidth: 8, borderRadius: radii.full },
}));
