import { useState } from 'react';
import { Image, Linking, View } from 'react-native';

import { createThemedStyles, Icon, Pressable, showToast, Text } from '../../../design-system';
import { formatDate } from '../../../utils/dates';
import { formatMetric } from '../metrics';

const POST_TYPES = {
  post: { label: 'Post', icon: 'image-outline' },
  reel: { label: 'Reel', icon: 'play-box-outline' },
};

function openPost(permalink) {
  Linking.openURL(permalink).catch(() =>
    showToast({ tone: 'danger', message: "Couldn't open this post." }),
  );
}

/** Instagram's image URLs expire, so the icon behind the image is the fallback. */
function PostThumbnail({ url, icon }) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState(null);

  return (
    <View aria-hidden style={styles.thumbnail}>
      <Icon name={icon} size={22} color="accent" />
      {Boolean(url) && url !== failedUrl && (
        <Image source={{ uri: url }} onError={() => setFailedUrl(url)} style={styles.image} />
      )}
    </View>
  );
}

/** Shows the metric named by `sort`, and opens the post on Instagram. */
export function PostRow({ post, rank, sort }) {
  const styles = useStyles();
  const { label, icon } = POST_TYPES[post.type];
  const title = post.caption.trim().split('\n')[0] || `${label} without a caption`;
  const detail = `${label} · ${formatDate(post.postedAt)}`;
  const figure = formatMetric(post[sort]);

  return (
    <Pressable
      role="link"
      aria-label={`${rank}. ${title}, ${detail}, ${figure} ${sort}`}
      disabled={!post.permalink}
      disabledStyle={null}
      onPress={() => openPost(post.permalink)}
      style={styles.row}
    >
      <Text variant="label" color="textTertiary" align="center" style={styles.rank}>
        {rank}
      </Text>
      <PostThumbnail url={post.thumbUrl} icon={icon} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {detail}
        </Text>
      </View>
      <View style={styles.metric}>
        <Text variant="figureSmall">{figure}</Text>
        <Text variant="caption" color="textTertiary">
          {sort}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: spacing.lg,
  },
  rank: { minWidth: 18 },
  thumbnail: {
    width: 44,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.accentTint,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
  texts: { flex: 1, gap: spacing.xxs, marginLeft: spacing.xs },
  metric: { alignItems: 'flex-end' },
}));
