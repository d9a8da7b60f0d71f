import { memo } from 'react';
import { View } from 'react-native';

import { useNow } from '../../../api/serverClock';
import {
  Badge,
  createThemedStyles,
  Icon,
  IconButton,
  Pressable,
  Text,
} from '../../../design-system';
import { formatTimeAgo } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { useLocalStory } from '../hooks';
import { FrameView } from '../renderer/FrameView';
import { SYNC_STATUS_DISPLAY } from '../syncStatus';
import { CONFLICT_SUFFIX } from '../titles';

export const StoryCard = memo(function StoryCard({ localId, width, onOpen, onShowActions }) {
  const styles = useStyles();
  const now = useNow();
  const { story, syncStatus } = useLocalStory(localId);
  if (!story) {
    return null;
  }

  const status = SYNC_STATUS_DISPLAY[syncStatus];
  const editTime = `Edited ${formatTimeAgo(story.updatedAt, now)}`;
  const frameCount = formatCount(story.frames.length, 'frame');

  return (
    <View style={{ width }}>
      <Pressable
        aria-label={[story.title, frameCount, editTime, status.label].join(', ')}
        onPress={() => onOpen(story.id)}
        onLongPress={() => onShowActions(localId)}
      >
        <View style={styles.thumbnail}>
          <FrameView frame={story.frames[0]} width={width} />
          <View style={styles.outline} />
          <View style={styles.frameCount}>
            <Icon name="cards-outline" size={13} color="onPrimary" />
            <Text variant="badge" color="onPrimary">
              {frameCount}
            </Text>
          </View>
        </View>
        <View style={styles.details}>
          <Text variant="name" numberOfLines={2}>
            {story.title}
          </Text>
          {story.title.endsWith(CONFLICT_SUFFIX) && (
            <Badge label="Conflict copy" tone="warning" icon="source-branch" style={styles.badge} />
          )}
          <Text variant="secondary" color="textSecondary">
            {editTime}
          </Text>
          <View style={styles.status}>
            <Icon name={status.icon} size={14} color={status.color} />
            <Text variant="caption" color={status.color} style={styles.statusLabel}>
              {status.label}
            </Text>
          </View>
        </View>
      </Pressable>
      <IconButton
        variant="overlay"
        icon="dots-horizontal"
        label={`Options for ${story.title}`}
        onPress={() => onShowActions(localId)}
        style={styles.optionsButton}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  thumbnail: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.controlFill },
  // Separates a white or black frame from the page.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  frameCount: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim,
  },
  optionsButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  details: { gap: spacing.xxs, paddingTop: spacing.sm, paddingHorizontal: spacing.xxs },
  badge: { alignSelf: 'flex-start' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusLabel: { flexShrink: 1 },
}));
