import { useEffect } from 'react';
import { StatusBar } from 'react-native';

import { Screen, ThemeProvider } from '../../../design-system';
import { StoryEditor } from '../editor/StoryEditor';
import { useStory } from '../hooks';

export function StoryEditorScreen({ navigation, route }) {
  const { story, isLoading, ...storyProps } = useStory(route.params.storyId);
  const isDeleted = !isLoading && !story;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  return (
    <ThemeProvider scheme="dark">
      <StatusBar barStyle="light-content" />
      {story ? (
        <StoryEditor story={story} onBack={() => navigation.goBack()} {...storyProps} />
      ) : (
        <Screen />
      )}
    </ThemeProvider>
  );
}
