import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useIsOnline } from '../../../api/connectivity';
import {
  EmptyState,
  ErrorState,
  IconButton,
  LargeTitleHeader,
  Notice,
  Screen,
  ScreenScrollView,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { StoryActionSheets } from '../components/StoryActionSheets';
import { StoryGrid, StoryGridSkeleton } from '../components/StoryGrid';
import { useCreateStory, useStoryList } from '../hooks';

export function StoriesListScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const list = useStoryList();
  const createStory = useCreateStory();
  const [selection, setSelection] = useState(null);

  const openStory = useCallback(
    (storyId) => navigation.navigate(ROUTES.STORY_EDITOR, { storyId }),
    [navigation],
  );
  const showActions = useCallback((localId) => setSelection({ localId, sheet: 'actions' }), []);
  const openNewStory = () => openStory(createStory());

  function renderContent() {
    const isUnknown = !list.isLoaded || (!list.hasPulled && list.localIds.length === 0);
    if (list.hasLoadFailed || (isUnknown && isOnline && list.hasPullFailed)) {
      return (
        <ScreenScrollView>
          <ErrorState
            title="Couldn't load your stories"
            isRetrying={list.isRefreshing}
            onRetry={list.refresh}
          />
        </ScreenScrollView>
      );
    }
    if (!list.isLoaded || (isUnknown && isOnline)) {
      return <StoryGridSkeleton />;
    }
    if (list.localIds.length === 0) {
      return <NoStories isOffline={isUnknown} onCreate={openNewStory} />;
    }
    return (
      <StoryGrid
        localIds={list.localIds}
        header={isOnline && list.hasSyncFailed ? <SyncFailedNotice onRetry={list.refresh} /> : null}
        onRefresh={list.refresh}
        onOpen={openStory}
        onShowActions={showActions}
      />
    );
  }

  return (
    <Screen hasBottomInset={false}>
      <LargeTitleHeader
        title="Stories"
        actions={
          <IconButton
            variant="primary"
            icon="plus"
            label="New story"
            disabled={!list.isLoaded}
            onPress={openNewStory}
          />
        }
      />
      {renderContent()}
      <StoryActionSheets selection={selection} onChange={setSelection} />
    </Screen>
  );
}

function NoStories({ isOffline, onCreate }) {
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="stories"
        title="No stories yet — create one"
        message={
          isOffline
            ? 'You can design offline. Stories from other devices appear once you reconnect.'
            : 'Design frames with text, photos and stickers, or let AI write them in your voice.'
        }
        actionLabel="Create a story"
        actionIcon="plus"
        onAction={onCreate}
      />
    </ScreenScrollView>
  );
}

function SyncFailedNotice({ onRetry }) {
  return (
    <Notice
      tone="warning"
      icon="cloud-alert-outline"
      title="Couldn't sync"
      message="Your changes are safe on this phone."
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
