import { memo } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../api/serverClock';
import { createThemedStyles, IconTile, Pressable, Text } from '../../../design-system';
import { formatAge } from '../../../utils/dates';
import { getEventAppearance } from '../timelineEvents';

export const TIMELINE_ICON_SIZE = 36;

export const TimelineRow = memo(function TimelineRow({ event, isLast, onOpenConversation }) {
  const styles = useStyles();
  const now = useNow();
  const isMessage = event.type === 'dm';
  const onPress = isMessage ? onOpenConversation : undefined;
  const Container = onPress ? Pressable : View;

  return (
    <Container accessible onPress={onPress} style={styles.row}>
      <View style={styles.rail}>
        <IconTile {...getEventAppearance(event)} size={TIMELINE_ICON_SIZE} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="name" style={styles.title}>
            {event.summary}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatAge(event.at, now)}
          </Text>
        </View>
        {Boolean(event.detail) && (
          <Text variant="secondary" color="textSecondary" numberOfLines={3}>
            {isMessage && !event.isOutbound ? `“${event.detail}”` : event.detail}
          </Text>
        )}
      </View>
    </Container>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, minHeight: 60 },
  rail: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  texts: { flex: 1, justifyContent: 'center', paddingBottom: spacing.xxl - spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
}));
