import { useState } from 'react';
import { Image, View } from 'react-native';

import { openLink } from '../../../components/openLink';
import { createThemedStyles, Icon, IconTile, Pressable, Text } from '../../../design-system';
import { describeAttachmentKind, STORY_CONTEXT_LABELS } from '../attachments';

/** Instagram's media URLs expire, so a missing or failed image shows `children` instead. */
function ExpiringImage({ url, label, style, children }) {
  const styles = useStyles();
  // Keyed by URL because the list reuses this instance for other rows.
  const [failedUrl, setFailedUrl] = useState(null);

  if (!url || url === failedUrl) {
    // The placeholder keeps the image's size, so the failure does not shift the list.
    return <View style={[styles.frame, styles.placeholder, style]}>{children}</View>;
  }
  return (
    <Pressable
      role="link"
      aria-label={`Open ${label}`}
      onPress={() => openLink(url)}
      style={[styles.frame, style]}
    >
      <Image
        key={url}
        source={{ uri: url }}
        onError={() => setFailedUrl(url)}
        style={styles.image}
      />
    </Pressable>
  );
}

function PlaceholderContent({ icon, label }) {
  return (
    <>
      <Icon name={icon} size={22} color="textTertiary" />
      <Text variant="caption" color="textTertiary" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </>
  );
}

export function StoryContext({ kind, url }) {
  const styles = useStyles();

  return (
    <View style={styles.storyContext}>
      <Text variant="caption" color="textTertiary">
        {STORY_CONTEXT_LABELS[kind]}
      </Text>
      <View style={styles.storyQuote}>
        <ExpiringImage url={url} label="story" style={styles.story}>
          <PlaceholderContent icon="history" label="No preview" />
        </ExpiringImage>
      </View>
    </View>
  );
}

export function Attachment({ attachment: { kind, url, title } }) {
  const styles = useStyles();
  const { label, icon } = describeAttachmentKind(kind);

  if (kind === 'image') {
    return (
      <ExpiringImage url={url} label="photo" style={styles.photo}>
        <PlaceholderContent icon="image-off-outline" label="Photo no longer available" />
      </ExpiringImage>
    );
  }
  const Container = url ? Pressable : View;
  const linkProps = url ? { role: 'link', onPress: () => openLink(url) } : {};
  return (
    <Container {...linkProps} style={styles.card}>
      <IconTile icon={icon} tone={url ? 'accent' : 'neutral'} size={36} />
      <View style={styles.cardTexts}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {title || (url ? 'Tap to open' : 'View it in Instagram')}
        </Text>
      </View>
      {Boolean(url) && <Icon name="open-in-new" size={16} color="textTertiary" />}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.controlFill },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  image: { width: '100%', height: '100%' },
  photo: { width: 180, height: 200, borderRadius: radii.card },
  story: { width: 72, height: 120, borderRadius: radii.control },
  storyContext: { gap: spacing.xs, marginBottom: spacing.xxs },
  storyQuote: { paddingLeft: spacing.sm, borderLeftWidth: 3, borderLeftColor: colors.borderStrong },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: 230,
    maxWidth: '100%',
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  cardTexts: { flex: 1 },
}));
