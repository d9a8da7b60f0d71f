import { useEffect } from 'react';
import { StatusBar } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { Screen, showToast, ThemeProvider } from '../../../design-system';
import { StoryEditor } from '../editor/StoryEditor';
import { useStory } from '../hooks';

export function StoryEditorScreen({ navigation, route }) {
  const { story, isLoading, ...storyProps } = useStory(route.params.storyId);
  const isOnline = useIsOnline();
  const isDeleted = !isLoading && !story;

  useEffect(() => {
    if (isDeleted) {
      showToast({ tone: 'warning', message: 'This story was deleted on another device.' });
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  useEffect(() => {
    if (storyProps.syncStatus === 'unsaved') {
      showToast({ tone: 'danger', message: "Couldn't save on this phone. Free up some space." });
    }
  }, [storyProps.syncStatus]);

  return (
    <ThemeProvider scheme="dark">
      {/* Offline, the banner is under the status bar and follows the app's theme. */}
      {isOnline && <StatusBar barStyle="light-content" />}
      {story ? (
        <StoryEditor story={story} onBack={() => navigation.goBack()} {...storyProps} />
      ) : (
        <Screen />
      )}
    </ThemeProvider>
  );
}
