import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../tokens/layout';
import { Button } from './Button';
import { Illustration } from './illustrations/Illustration';
import { Text } from './Text';

// In a shorter window, the large illustration would move the action off screen.
const MIN_TALL_WINDOW_HEIGHT = 640;

/** Fills its parent, or with `isCompact` fits inside a card or sheet. */
export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isActionLoading,
  isCompact = false,
  style,
  children,
}) {
  const isShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;

  return (
    <View style={[styles.state, !isCompact && styles.fullSize, style]}>
      <Illustration name={illustration} width={isCompact || isShort ? 128 : 208} />
      <Text role="heading" variant={isCompact ? 'section' : 'heading'} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text
          variant={isCompact ? 'secondary' : 'body'}
          color="textSecondary"
          align="center"
          style={styles.message}
        >
          {message}
        </Text>
      )}
      {Boolean(actionLabel) && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          variant={isCompact ? 'tinted' : 'primary'}
          size={isCompact ? 'small' : 'large'}
          isLoading={isActionLoading}
          onPress={onAction}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const ERROR_CONTENT = {
  illustration: 'error',
  title: "Couldn't load this",
  message: 'Something went wrong. Please try again.',
};

const OFFLINE_CONTENT = {
  illustration: 'offline',
  title: "You're offline",
  message: "This isn't saved on your phone yet. It will load when you're back online.",
};

/** A failed load. With `isOffline`, the offline text replaces `title` and `message`. */
export function ErrorState({
  title = ERROR_CONTENT.title,
  message = ERROR_CONTENT.message,
  isOffline = false,
  isRetrying = false,
  onRetry,
  ...stateProps
}) {
  const content = isOffline ? OFFLINE_CONTENT : { ...ERROR_CONTENT, title, message };

  return (
    <EmptyState
      {...content}
      actionLabel={onRetry && 'Retry'}
      actionIcon="refresh"
      isActionLoading={isRetrying}
      onAction={() => onRetry()}
      {...stateProps}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  fullSize: { flexGrow: 1, paddingBottom: 48 },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, minWidth: 132 },
});
