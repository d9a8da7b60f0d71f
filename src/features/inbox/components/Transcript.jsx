import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { NextPageStatus } from '../../../components/PagedList';
import { QueryStates } from '../../../components/QueryStates';
import { createThemedStyles, EmptyState, IconButton } from '../../../design-system';
import { useTranscript } from '../hooks/transcript';
import { TranscriptRow } from './TranscriptRow';
import { TranscriptSkeleton } from './TranscriptSkeleton';

// A fraction of the list's height. Within it of the end, the list follows new messages.
const FOLLOW_THRESHOLD = 0.2;
const SCROLL_POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
};

const getRowId = (row) => row.id;
const getRowType = (row) => row.message?.direction ?? 'event';

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }) {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

function MessageList({ listRef, transcript, canSend, ...rowProps }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  // The time of the newest row when the user scrolled back, or null at the end of the list.
  const [seenUntil, setSeenUntil] = useState(null);
  const rows = transcript.data;
  const unseenCount = rows.filter(
    ({ at, message }) => seenUntil && message?.direction === 'in' && Date.parse(at) > seenUntil,
  ).length;

  function handleScroll({ nativeEvent }) {
    setSeenUntil(isNearEnd(nativeEvent) ? null : (seenUntil ?? Date.parse(rows.at(-1).at)));
  }

  function handleStartReached() {
    if (isOnline && !transcript.nextPageError) {
      transcript.fetchNextPage();
    }
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowType}
        renderItem={({ item: { id: _id, ...row } }) => (
          <TranscriptRow
            {...row}
            {...rowProps}
            // A private reply to a comment needs no open window.
            canRetry={row.message?.automated ? isOnline : canSend}
          />
        )}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        onStartReached={handleStartReached}
        onStartReachedThreshold={1.5}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {/* An overlay, because a list header that changes height would shift the rows. */}
      <View style={styles.pageStatus}>
        <NextPageStatus list={transcript} />
      </View>
      {seenUntil !== null && (
        <IconButton
          icon="arrow-down"
          label={unseenCount > 0 ? `Go to latest, ${unseenCount} new` : 'Go to latest'}
          badgeCount={unseenCount}
          onPress={() => listRef.current.scrollToEnd()}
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
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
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
