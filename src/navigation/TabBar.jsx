import { View } from 'react-native';

import { createThemedStyles, Icon, Pressable, spacing, Text } from '../design-system';
import { TABS } from './routes';

const MAX_BADGE_COUNT = 99;
const MAX_LABEL_FONT_SCALE = 1.2;

// Each icon also has an `-outline` variant, which an inactive tab shows.
const TAB_ICONS = {
  [TABS.HOME]: 'home-variant',
  [TABS.LEADS]: 'account-multiple',
  [TABS.INBOX]: 'message-text',
  [TABS.STORIES]: 'image-multiple',
  [TABS.INSIGHTS]: 'chart-box',
};

const useNoBadgeCount = () => 0;

function TabButton({ name, isSelected, useBadgeCount = useNoBadgeCount, onPress }) {
  const styles = useStyles();
  const badgeCount = useBadgeCount();
  const color = isSelected ? 'accent' : 'textTertiary';

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} awaiting reply` : name}
      onPress={onPress}
      style={styles.tab}
    >
      <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={`${TAB_ICONS[name]}${isSelected ? '' : '-outline'}`} size={22} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {name}
      </Text>
    </Pressable>
  );
}

export function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route, isSelected) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          useBadgeCount={tabs[index].useBadgeCount}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedPill: { backgroundColor: colors.accentTint },
  badge: {
    position: 'absolute',
    top: -4,
    left: 30,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.dangerFill,
  },
}));
