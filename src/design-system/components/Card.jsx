import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Pressable } from './Pressable';

/** A bordered surface, which is a button when it has `onPress`. */
export function Card({ isPadded = true, style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Pressable : View;

  return (
    <Container
      style={[styles.card, isPadded ? styles.padded : styles.clipped, style]}
      {...containerProps}
    />
  );
}

/**
 * One slice of a card. Adjacent slices look like a single card with dividers,
 * so a virtualized list can render them as independent items.
 */
export function GroupedRow({ isFirst, isLast, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

export function Divider({ isInset = false }) {
  const styles = useStyles();

  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  row: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.lg },
}));
