import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { formatNumber } from '../../utils/numbers';
import { createThemedStyles } from '../theme';
import { Badge } from './Badge';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** Scrolling `tabs` of `{ value, label, count? }` that keep the selected one centred. */
export function UnderlineTabs({ tabs, value, onChange, label }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centersByValue, setCentersByValue] = useState({});
  const selectedCenter = centersByValue[value];

  useEffect(() => {
    if (selectedCenter !== undefined && viewportWidth > 0) {
      scrollRef.current.scrollTo({
        x: Math.max(0, selectedCenter - viewportWidth / 2),
        animated: !isMotionReduced,
      });
    }
  }, [selectedCenter, viewportWidth, isMotionReduced]);

  function recordCenter(tabValue, { x, width }) {
    setCentersByValue((centers) => ({ ...centers, [tabValue]: x + width / 2 }));
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        contentContainerStyle={styles.content}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          const countLabel = tab.count === undefined ? null : formatNumber(tab.count);
          return (
            <Pressable
              key={tab.value}
              role="tab"
              aria-label={countLabel ? `${tab.label}, ${countLabel}` : tab.label}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              onLayout={(event) => recordCenter(tab.value, event.nativeEvent.layout)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant="name"
                color={isSelected ? 'accent' : 'textSecondary'}
                style={styles.label}
              >
                {tab.label}
              </Text>
              {countLabel && <Badge label={countLabel} tone={isSelected ? 'accent' : 'neutral'} />}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.xl },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 2.5,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.accent },
  label: { fontSize: 14 },
}));
