import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { NextPageStatus } from '../../../components/PagedList';
import { QueryStates } from '../../../components/QueryStates';
import { createThemedStyles, EmptyState, IconButton } from '../../../design-system';
import { useFollowLatest } from '../hooks/followLatest';
import { useTranscript } from '../hooks/transcript';
import { TranscriptRow } from './TranscriptRow';
import { TranscriptSkeleton } from './TranscriptSkeleton';

const SCROLL_POSITION_OPTIONS = { startRenderingFromBottom: true };

const getRowId = (row) => row.id;
const getRowType = (row) => row.message?.direction ?? 'event';

function MessageList({ transcript, canSend, onRetry, ...rowProps }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isFollowing, unseenCount, scrollToLatest, listProps } = useFollowLatest(transcript.data);

  // An automated private reply to a comment needs no open window.
  const canRetry = (message) =>
    message?.status === 'failed' && (message.automated ? isOnline : canSend);

  function handleStartReached() {
    if (isOnline && !transcript.nextPageError) {
      transcript.fetchNextPage();
    }
  }

  return (
    <>
      <FlashList
        {...listProps}
        data={transcript.data}
        keyExtractor={getRowId}
        getItemType={getRowType}
        renderItem={({ item, index }) => (
          <TranscriptRow
            {...item}
            {...rowProps}
            isLast={index === transcript.data.length - 1}
            onRetry={canRetry(item.message) ? onRetry : null}
          />
        )}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        onStartReached={handleStartReached}
        onStartReachedThreshold={1.5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {/* An overlay, because a list header that changes height would shift the rows. */}
      <View style={styles.pageStatus}>
        <NextPageStatus list={transcript} />
      </View>
      {!isFollowing && (
        <IconButton
          icon="arrow-down"
          label={unseenCount > 0 ? `Go to latest, ${unseenCount} new` : 'Go to latest'}
          badgeCount={unseenCount}
          onPress={scrollToLatest}
          style={styles.latestButton}
        />
      )}
    </>
  );
}

export function Transcript({ conversation, ...listProps }) {
  const styles = useStyles();
  const transcript = useTranscript(conversation);

  return (
    <View style={styles.transcript}>
      <QueryStates
        query={transcript}
        skeleton={<TranscriptSkeleton />}
        errorTitle="Couldn't load messages"
        empty={<EmptyState illustration="inbox" title="No messages yet" />}
      >
        {() => (
          <MessageList transcript={transcript} contact={conversation.contact} {...listProps} />
        )}
      </QueryStates>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, shadows, spacing }) => ({
  transcript: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.gutter },
  pageStatus: {
    position: 'absolute',
    top: 0,
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  latestButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
}));
