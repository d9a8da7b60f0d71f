import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { StoriesListScreen } from '../features/stories/screens/StoriesListScreen';
import { StoryEditorScreen } from '../features/stories/screens/StoryEditorScreen';
import { ROUTES, TABS } from './routes';

/** The tabs in order, each `{name, component, useBadgeCount?}`. */
export const TAB_SCREENS = [{ name: TABS.STORIES, component: StoriesListScreen }];

/** The props of each `Stack.Screen` above the tabs. */
export const STACK_SCREENS = [
  { name: ROUTES.SETTINGS, component: SettingsScreen },
  // The swipe to go back would compete with dragging a layer.
  { name: ROUTES.STORY_EDITOR, component: StoryEditorScreen, options: { gestureEnabled: false } },
];
