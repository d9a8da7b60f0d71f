import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const EDGES_WITHOUT_BOTTOM = ['top', 'left', 'right'];
const ALL_EDGES = [...EDGES_WITHOUT_BOTTOM, 'bottom'];

/** The page inside the safe area. Omit the bottom inset where a tab bar, list or footer covers it. */
export function Screen({
  hasBottomInset = true,
  edges = hasBottomInset ? ALL_EDGES : EDGES_WITHOUT_BOTTOM,
  style,
  ...viewProps
}) {
  const styles = useStyles();

  return <SafeAreaView edges={edges} style={[styles.screen, style]} {...viewProps} />;
}

/** A vertical scroll view with the page gutters. */
export function ScreenScrollView(scrollProps) {
  const styles = useStyles();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
      {...scrollProps}
    />
  );
}

export function LargeTitleHeader({ title, overline, actions }) {
  const styles = useStyles();

  return (
    <View style={[styles.header, styles.largeHeader]}>
      <View style={styles.titles}>
        {Boolean(overline) && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

/** The header of a pushed screen. `children` replace the title and subtitle. */
export function BackHeader({
  title,
  subtitle,
  onBack,
  backIcon = 'chevron-left',
  backLabel = 'Back',
  actions,
  hasBorder = false,
  children,
}) {
  const styles = useStyles();

  return (
    <View style={[styles.header, styles.backHeader, hasBorder && styles.border]}>
      <IconButton
        variant="plain"
        icon={backIcon}
        iconSize={28}
        label={backLabel}
        onPress={onBack}
      />
      <View style={styles.titles}>
        {children}
        {Boolean(title) && (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.gutter - spacing.xxs,
  },
  largeHeader: { minHeight: 64, paddingLeft: spacing.gutter },
  backHeader: { paddingLeft: spacing.xs },
  border: { borderBottomWidth: 1, borderBottomColor: colors.border },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
