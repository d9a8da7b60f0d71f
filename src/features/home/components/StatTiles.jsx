import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, IconTile, spacing, Text } from '../../../design-system';
import { formatCompactNumber, formatNumber, MISSING_VALUE } from '../../../utils/numbers';

const MIN_COMPACT_COUNT = 10_000;
const MIN_TILE_WIDTH = 80;
const MIN_WIDTH_FOR_LARGE_FIGURES = 360;

function formatTileCount(count) {
  return Math.abs(count) >= MIN_COMPACT_COUNT ? formatCompactNumber(count) : formatNumber(count);
}

function getFollowerTile({ change, changeDayCount }) {
  if (change === null) {
    return {
      icon: 'trending-neutral',
      tone: 'neutral',
      figure: MISSING_VALUE,
      label: 'Followers, 7d',
    };
  }
  return {
    icon: change < 0 ? 'trending-down' : 'trending-up',
    tone: change < 0 ? 'danger' : 'success',
    figure: `${change > 0 ? '+' : ''}${formatTileCount(change)}`,
    label: `Followers, ${changeDayCount}d`,
  };
}

/** Its minimum width grows with the font scale, so the tiles wrap under large text. */
function StatTile({ icon, tone, figure, label, onPress }) {
  const { width, fontScale } = useWindowDimensions();

  return (
    <Card
      aria-label={`${label}: ${figure}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <IconTile icon={icon} tone={tone} style={styles.icon} />
      <Text
        variant={width < MIN_WIDTH_FOR_LARGE_FIGURES ? 'heading' : 'figureMedium'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {figure}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

export function StatTiles({ home, onOpenLeads, onOpenInbox, onOpenAudience }) {
  return (
    <View style={styles.tiles}>
      <StatTile
        icon="account-plus-outline"
        tone="info"
        figure={formatTileCount(home.newLeadCount)}
        label="New leads"
        onPress={onOpenLeads}
      />
      <StatTile
        icon="message-reply-text-outline"
        tone="warning"
        figure={formatTileCount(home.awaitingReplyCount)}
        label="Awaiting reply"
        onPress={onOpenInbox}
      />
      <StatTile {...getFollowerTile(home.followers)} onPress={onOpenAudience} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 10 },
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs },
  icon: { marginBottom: spacing.sm },
});
